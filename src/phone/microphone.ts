import { AudioModule, RecordingPresets } from 'expo-audio';
import { Platform } from 'react-native';

import type { Recorder } from '../device/capture';
import type { TempFile } from '../device/files';
import { giveUpAfter } from './patience';
import { recordedFile, temp } from './tempFiles';

const FINISH_WITHIN_SEC = 5;

export async function openMicrophone(): Promise<Recorder | null> {
  // The native constructor takes one platform's options, flattened.
  const { ios, android, web, ...common } = RecordingPresets.HIGH_QUALITY;
  const native = new AudioModule.AudioRecorder({
    ...common,
    ...(Platform.OS === 'ios' ? ios : android),
  });
  try {
    await native.prepareToRecordAsync();
  } catch {
    native.release();
    return null;
  }
  // Preparing creates the file, which must go again unless it becomes a take.
  let unusedUri = native.uri;

  return {
    medium: 'audio',

    record({ maxSec, onStart }) {
      let stopWaiting: (() => void) | undefined;
      let over = false;
      let resolveFile: (file: TempFile | null) => void;
      const file = new Promise<TempFile | null>((resolve) => (resolveFile = resolve));

      const events = native.addListener(
        'recordingStatusUpdate',
        ({ isFinished, hasError, url }) => {
          if (isFinished || hasError) settle(url);
        },
      );

      function settle(uri?: string | null): void {
        if (over) return;
        over = true;
        stopWaiting?.();
        events.remove();
        const recorded = recordedFile(uri);
        if (recorded) unusedUri = null;
        resolveFile(recorded);
      }

      try {
        native.record({ forDuration: maxSec });
        onStart();
      } catch {
        settle();
      }

      return {
        file,
        stop() {
          if (over || stopWaiting) return;
          stopWaiting = giveUpAfter(FINISH_WITHIN_SEC, settle);
          native.stop().catch(() => settle());
        },
      };
    },

    async close() {
      native.release();
      if (unusedUri) temp.remove({ uri: unusedUri, name: '' });
    },
  };
}
