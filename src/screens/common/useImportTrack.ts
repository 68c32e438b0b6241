import { useTranslation } from 'react-i18next';

import type { AudioRef } from '../../domain/audioRef';
import { useServices } from '../../shell/services';
import { useDialogs } from '../../shell/useDialogs';
import { importTrack } from '../../store/tracks';

/** Lets the learner pick an audio file. Null if they cancel, or once told that it cannot be played. */
export function useImportTrack(): () => Promise<AudioRef | null> {
  const { t } = useTranslation();
  const { device, store } = useServices();
  const dialogs = useDialogs();

  return async () => {
    const file = await device.exchange.pick('audio');
    if (!file) return null;
    const track = await importTrack(store, file);
    if (!track)
      await dialogs.tell({
        title: t('audio.unplayableTitle'),
        message: t('audio.unplayable', { name: file.name }),
      });
    return track;
  };
}
