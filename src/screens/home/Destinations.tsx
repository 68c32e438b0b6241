import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const DESTINATIONS = ['plans', 'reports', 'recordings'] as const;

export function Destinations(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="navigation" gap="none">
      {DESTINATIONS.map((name) => (
        <Touchable
          key={name}
          label={t(`${name}.title`)}
          style={styles.destination}
          onPress={() => router.navigate(`/${name}`)}
        >
          <Icon name={name} />
          <Text variant="tag" centered>
            {t(`${name}.title`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  destination: { flex: 1, minHeight: 52, alignItems: 'center', gap: 2 },
});
