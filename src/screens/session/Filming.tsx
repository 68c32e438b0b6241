import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../shell/services';
import { Button } from '../../ui/Button';
import { SCRIM } from '../../ui/palettes';
import { Column } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { radius, space, TARGET } from '../../ui/tokens';
import { useLandscape } from '../../ui/useLandscape';
import { Centerpiece } from './Centerpiece';
import { FilmingControls } from './FilmingControls';
import { FilmingPrompt } from './FilmingPrompt';
import { filmingStep } from './filmingStep';
import { useSend, useSession } from './sessionActor';
import { SessionNotices } from './SessionNotices';
import { type SessionViewProps, Stage } from './Stage';

/** Recap prep, the count-in and the take: one view, so that the camera stays mounted throughout. */
export function Filming({ onEnd }: SessionViewProps): ReactNode {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().device.capture;
  const send = useSend();
  const step = useSession(filmingStep);
  const { recapName, bpm } = useSession(({ context }) => context.run.config);
  const hasPicture = useSession(({ context }) => !context.audioOnly);
  const landscape = useLandscape();

  // Android fixes a video's orientation when the camera opens. Only prep heeds this event.
  useEffect(() => send({ type: 'REOPEN_CAMERA' }), [send, landscape]);

  const header = (
    <>
      <Column gap="none" centered fill style={styles.title}>
        <Heading level={1} variant="label" numberOfLines={1}>
          {recapName}
        </Heading>
        <Text variant="caption">{t('unit.bpm', { bpm })}</Text>
      </Column>
      {hasPicture && (
        <Button
          label={t('recap.flip')}
          icon="flip"
          iconOnly
          disabled={step !== 'waiting' && step !== 'getReady'}
          onPress={() => send({ type: 'FLIP_CAMERA' })}
        />
      )}
    </>
  );
  const picture = (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Viewfinder />
    </View>
  );

  return (
    <Stage
      kind="recap"
      backdrop={picture}
      header={header}
      controls={<FilmingControls step={step} />}
      onEnd={onEnd}
    >
      <Centerpiece>
        <SessionNotices />
        <FilmingPrompt step={step} />
      </Centerpiece>
    </Stage>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    backgroundColor: SCRIM,
  },
});
