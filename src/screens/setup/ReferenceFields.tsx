import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { attachTrack, type AudioRef, trackOf } from '../../domain/audioRef';
import { WHOLE_TRACK } from '../../domain/passage';
import { useToast } from '../../shell/ToastHost';
import { useAction } from '../../shell/useAction';
import { Button } from '../../ui/Button';
import { Fold } from '../../ui/Fold';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useImportTrack } from '../common/useImportTrack';
import { Preview } from './Preview';
import { TrackLine, TrackList } from './TrackList';
import type { PieceForm } from './usePiece';

export function ReferenceFields({
  form,
  tracks,
}: {
  form: PieceForm;
  tracks: readonly AudioRef[];
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const importTrack = useImportTrack();
  const { piece, change } = form;
  const track = trackOf(piece, tracks);

  function attach(chosen: AudioRef | null): void {
    if (!chosen) return;
    const attached = attachTrack({ ...piece, audioFileName: chosen.fileName }, chosen);
    const { audioId, audioFileName, passageStartSec, passageEndSec } = attached.piece;
    change({ audioId, audioFileName, passageStartSec, passageEndSec });
    if (attached.passageFitted) toast(t('audio.passageFitted', { name: piece.phaseName }));
  }

  const importAndAttach = useAction(async () => attach(await importTrack()));

  return (
    <Column gap="xs">
      <Text variant="caption" tone="muted">
        {t('field.audioFileName')}
      </Text>
      {track ? (
        <>
          <TrackLine track={track}>
            <Button
              label={t('audio.import')}
              icon="receive"
              iconOnly
              kind="quiet"
              onPress={importAndAttach}
            />
            <Button
              label={t('audio.remove')}
              icon="close"
              iconOnly
              kind="quiet"
              onPress={() => change({ audioId: null, audioFileName: null, ...WHOLE_TRACK })}
            />
          </TrackLine>
          <Preview key={track.id} form={form} track={track} />
        </>
      ) : (
        <Column gap="sm" style={tracks.length > 0 && styles.aboveFold}>
          {piece.audioFileName !== null && (
            <Text>{t('audio.wanted', { name: piece.audioFileName })}</Text>
          )}
          <Button label={t('audio.import')} icon="receive" onPress={importAndAttach} />
        </Column>
      )}
      {tracks.length > 0 && (
        <Fold label={t('audio.library', { total: tracks.length })}>
          <TrackList tracks={tracks} attachedId={track?.id} onUse={attach} />
        </Fold>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  aboveFold: { marginBottom: space.md },
});
