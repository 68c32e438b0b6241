import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStored } from '../../shell/queries';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Body, Footer, Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useLandscape } from '../../ui/useLandscape';
import { useStartSession } from '../session/launch';
import { useToday } from '../shared/useTimed';
import { ContinueOffer } from './ContinueOffer';
import { Destinations } from './Destinations';
import { loadHome } from './homeData';
import { RoutineCard } from './RoutineCard';
import { Today } from './Today';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const today = useToday();
  const home = useStored(['home', today], (store) => loadHome(store, today));
  const startSession = useStartSession();
  const landscape = useLandscape();
  const Actions = landscape ? Row : Column;

  if (!home) return <Screen />;
  return (
    <Screen>
      <Body>
        <Row style={styles.header}>
          <Column gap="none" fill>
            <Heading level={1}>{t('home.today')}</Heading>
            <Text variant="caption" tone="muted">
              {format.date(today, 'full')}
            </Text>
          </Column>
          <Button
            label={t('settings.title')}
            icon="settings"
            iconOnly
            onPress={() => router.navigate('/settings')}
          />
        </Row>
        {home.unfinished && <ContinueOffer session={home.unfinished} onContinue={startSession} />}
        <Today today={today} home={home} />
        {home.note !== null && <Notice icon="note" title={t('home.note')} text={home.note} />}
        <RoutineCard setup={home.setup} tracks={home.tracks} />
      </Body>
      <Footer>
        <Actions gap="sm">
          <Button
            label={t('common.start')}
            icon="play"
            kind="primary"
            large
            grow={landscape}
            onPress={startSession}
          />
          <Column fill={landscape}>
            <Destinations />
          </Column>
        </Actions>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md },
});
