import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { currentSec } from '../../domain/progress';
import { clockText } from '../../domain/typing';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { RECORDING_LIGHT } from '../../ui/palettes';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/tokens';
import { BeatDots } from './BeatDots';
import type { FilmingStep } from './filmingStep';
import { useSend, useSession } from './sessionActor';

function TakeStatus(): ReactNode {
  const { t } = useTranslation();
  const { recapMaxSec, beatsPerBar } = useSession(({ context }) => context.run.config);
  const sec = useSession(({ context }) => currentSec(context.progress));
  return (
    <Card>
      <Row gap="sm" wrap centered>
        <View style={styles.light} />
        <Text variant="lead">{t('recap.recording')}</Text>
        <Text variant="lead" role="timer">
          {clockText(sec)} / {clockText(recapMaxSec)}
        </Text>
      </Row>
      <BeatDots beatsPerBar={beatsPerBar} />
    </Card>
  );
}

export function FilmingControls({ step }: { step: FilmingStep }): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const discard = <Button label={t('recap.discard')} onPress={() => send({ type: 'DISCARD' })} />;

  switch (step) {
    case 'denied':
    case 'failed':
      return discard;
    case 'countIn':
      return (
        <Button
          label={t('common.pause')}
          icon="pause"
          large
          onPress={() => send({ type: 'PAUSE' })}
        />
      );
    case 'recording':
      return (
        <>
          <TakeStatus />
          <Button
            label={t('recap.stop')}
            icon="stop"
            kind="primary"
            large
            onPress={() => send({ type: 'STOP' })}
          />
        </>
      );
    case 'saving':
      return null;
    default:
      return (
        <>
          {step === 'waiting' && (
            <Card style={styles.advice}>
              <Text variant="caption" centered>
                {t('recap.headphones')}
              </Text>
            </Card>
          )}
          <Button
            label={t('common.start')}
            icon="recap"
            kind="primary"
            large
            disabled={step === 'preparing'}
            onPress={() => send({ type: 'START' })}
          />
          {discard}
        </>
      );
  }
}

const styles = StyleSheet.create({
  light: { width: 14, height: 14, borderRadius: radius.round, backgroundColor: RECORDING_LIGHT },
  advice: { paddingVertical: space.sm },
});
