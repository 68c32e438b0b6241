import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AudioRef } from '../../domain/audioRef';
import type { PieceSetup } from '../../domain/config';
import { useServices } from '../../shell/services';
import { useToast } from '../../shell/ToastHost';
import { useAction } from '../../shell/useAction';
import { useDialogs } from '../../shell/useDialogs';
import { readTracks } from '../../store/library';
import { supplyAudio } from '../../store/tracks';
import { Button } from '../../ui/Button';
import type { Choice } from '../../ui/Dialog';
import { useImportTrack } from './useImportTrack';

interface SupplyAudioButtonProps {
  label: string;
  about?: string;
  piece: PieceSetup;
  /** Null for a piece of the active setup. */
  planId: string | null;
}

/** Offered beside a piece that has no audio. */
export function SupplyAudioButton({
  label,
  about,
  piece,
  planId,
}: SupplyAudioButtonProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  const importTrack = useImportTrack();

  async function chooseTrack(): Promise<AudioRef | null> {
    const tracks = await store.read(readTracks);
    if (tracks.length === 0) return importTrack();
    const message =
      piece.audioFileName === null ? undefined : t('audio.wanted', { name: piece.audioFileName });
    const choice = await dialogs.choose<AudioRef | 'import'>({ title: label, message }, [
      { label: t('audio.import'), value: 'import', kind: 'primary', icon: 'receive' },
      ...tracks.map((track): Choice<AudioRef> => ({
        label: track.fileName,
        value: track,
        icon: 'track',
      })),
    ]);
    return choice === 'import' ? importTrack() : choice;
  }

  const supply = useAction(async () => {
    const track = await chooseTrack();
    const attached = track && (await supplyAudio(store, { planId, piece }, track));
    if (attached?.passageFitted) toast(t('audio.passageFitted', { name: piece.phaseName }));
  });

  return <Button label={label} about={about} icon="plus" kind="link" onPress={supply} />;
}
