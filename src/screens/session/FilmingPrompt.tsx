import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../shell/services';
import { useAction } from '../../shell/useAction';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useTimed } from '../common/useTimed';
import { BeatDots, useBeatInBar } from './BeatDots';
import { BigDigits } from './Centerpiece';
import type { FilmingStep } from './filmingStep';
import { useSend, useSession } from './sessionActor';

function GetReady(): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const { now } = useServices().device;
  const untilMs = useSession(({ context }) => context.getReadyUntilMs);
  const seconds = useTimed(
    useCallback(() => {
      const leftMs = Math.max(1, untilMs - now());
      return { value: Math.ceil(leftMs / 1000), validForMs: leftMs % 1000 };
    }, [untilMs, now]),
  );
  return (
    <Card gap="none" centered style={styles.count}>
      <Text variant="lead">{t('recap.getReady')}</Text>
      <BigDigits>{seconds}</BigDigits>
      <Button label={t('recap.wait')} onPress={() => send({ type: 'WAIT' })} />
    </Card>
  );
}

function CountIn(): ReactNode {
  const { t } = useTranslation();
  const beatsPerBar = useSession(({ context }) => context.run.config.beatsPerBar);
  return (
    <Card gap="none" centered style={styles.count}>
      <Text variant="lead">{t('recap.countIn')}</Text>
      <BigDigits>{useBeatInBar() ?? '·'}</BigDigits>
      <BeatDots beatsPerBar={beatsPerBar} />
    </Card>
  );
}

function Denied(): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const openSettings = useAction(useServices().device.capture.openSettings);
  const access = useSession(({ context }) => context.access);
  const missing = access?.microphone ? 'camera' : access?.camera ? 'microphone' : 'both';
  return (
    <Notice icon="noCamera" title={t(`recap.denied.${missing}`)} text={t('recap.deniedAdvice')}>
      <Button label={t('recap.openSettings')} kind="primary" grow onPress={openSettings} />
      {access?.microphone && (
        <Button
          label={t('recap.audioOnly')}
          icon="microphone"
          grow
          onPress={() => send({ type: 'AUDIO_ONLY' })}
        />
      )}
    </Notice>
  );
}

/** What stands over the picture. Nothing does while the learner plays. */
export function FilmingPrompt({ step }: { step: FilmingStep }): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const storageLow = useSession(({ context }) => context.storageLow);
  const soundOnly = useSession(({ context }) => context.medium === 'audio');

  switch (step) {
    case 'preparing':
    case 'saving':
      return (
        <Card role="status">
          <Text centered>{t(`recap.${step}`)}</Text>
        </Card>
      );
    case 'denied':
      return <Denied />;
    case 'failed':
      return (
        <Notice icon="warning" title={t('recap.failed')} text={t('recap.failedAdvice')}>
          <Button
            label={t('common.tryAgain')}
            kind="primary"
            grow
            onPress={() => send({ type: 'REOPEN_CAMERA' })}
          />
        </Notice>
      );
    default:
      return (
        <>
          {storageLow && step === 'waiting' && (
            <Notice icon="warning" title={t('recap.storageLow')} text={t('recap.storageAdvice')} />
          )}
          {soundOnly && <Notice icon="microphone" text={t('recap.noPicture')} />}
          {step === 'getReady' && <GetReady />}
          {step === 'countIn' && <CountIn />}
        </>
      );
  }
}

const styles = StyleSheet.create({
  count: { minWidth: 220 },
});
