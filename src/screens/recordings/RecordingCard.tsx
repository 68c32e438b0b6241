import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { factLine } from '../../i18n/format';
import { useServices } from '../../shell/services';
import type { ListedRecording } from '../../store/recordings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/tokens';
import { useTakeUri } from '../common/TakePlayer';
import { useDeleteTake } from '../common/useDeleteTake';
import { TakeFacts } from './TakeFacts';

function GoneNote({ take }: { take: ListedRecording }): ReactNode {
  const { t } = useTranslation();
  if (useTakeUri(take) !== null) return null;
  return (
    <Text variant="caption" tone="danger">
      {t('takes.gone')}
    </Text>
  );
}

export const RecordingCard = memo(function RecordingCard({
  take,
}: {
  take: ListedRecording;
}): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const deleteTake = useDeleteTake();
  const when = factLine(format.date(take.localDate, 'withYear'), format.time(take.localTime));
  return (
    <Card role="group" aria-label={when} style={styles.card}>
      <Button
        label={t('common.play')}
        about={when}
        icon="play"
        iconOnly
        kind="primary"
        style={styles.play}
        onPress={() => router.navigate({ pathname: '/recordings/[id]', params: { id: take.id } })}
      />
      <Column gap="none" fill>
        <Text variant="label">{when}</Text>
        <TakeFacts take={take} />
        <GoneNote take={take} />
      </Column>
      <Button
        label={t('common.delete')}
        about={when}
        icon="delete"
        iconOnly
        kind="quiet"
        onPress={() => deleteTake(take.id)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md, paddingEnd: 0 },
  play: { borderRadius: radius.round },
});
