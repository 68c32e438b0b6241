import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AudioRef } from '../../domain/audioRef';
import { markEnd, markStart, passageOf, WHOLE_TRACK } from '../../domain/passage';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/Button';
import { Fold } from '../../ui/Fold';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AudioBar } from '../common/AudioBar';
import { usePlayback } from '../common/usePlayback';
import type { PieceForm } from './usePiece';

const NUDGE_SEC = 0.5;

/** Plays the attached track, and lets a passage be marked in it by ear. */
export function Preview({
  form: { piece, change },
  track,
}: {
  form: PieceForm;
  track: AudioRef;
}): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const playback = usePlayback(track);
  const passage = passageOf(piece, track.durationSec);
  const isMarked = piece.passageStartSec !== null || piece.passageEndSec !== null;
  const marks = [
    {
      name: t('field.passageStartSec'),
      setLabel: t('passage.setStart'),
      sec: passage.startSec,
      move: markStart,
    },
    {
      name: t('field.passageEndSec'),
      setLabel: t('passage.setEnd'),
      sec: passage.endSec,
      move: markEnd,
    },
  ];

  return (
    <>
      <AudioBar playback={playback} playLabel={t('audio.preview')} passage={passage} />
      <Fold
        label={t('passage.title')}
        summary={isMarked ? marks.map(({ sec }) => format.mark(sec)).join(' – ') : undefined}
      >
        {marks.map(({ name, setLabel, sec, move }) => {
          const moveTo = (toSec: number): void => change(move(piece, toSec, track.durationSec));
          return (
            <Row key={name} role="group" aria-label={name} gap="xs" wrap>
              <Button label={setLabel} grow onPress={() => moveTo(playback.exactPositionSec())} />
              <Row gap="xs">
                <Button
                  label={t('passage.earlier')}
                  about={name}
                  icon="minus"
                  iconOnly
                  onPress={() => moveTo(sec - NUDGE_SEC)}
                />
                <Text variant="label" centered style={styles.mark}>
                  {format.mark(sec)}
                </Text>
                <Button
                  label={t('passage.later')}
                  about={name}
                  icon="plus"
                  iconOnly
                  onPress={() => moveTo(sec + NUDGE_SEC)}
                />
              </Row>
            </Row>
          );
        })}
        {isMarked ? (
          <Row gap="xs" wrap>
            <Button
              label={t('passage.play')}
              icon="play"
              grow
              onPress={() => playback.play(passage)}
            />
            <Button label={t('passage.clear')} kind="quiet" onPress={() => change(WHOLE_TRACK)} />
          </Row>
        ) : (
          <Text variant="caption" tone="muted">
            {t('passage.hint')}
          </Text>
        )}
      </Fold>
    </>
  );
}

const styles = StyleSheet.create({
  mark: { minWidth: 68 },
});
