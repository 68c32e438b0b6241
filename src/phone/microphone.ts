import { AudioModule, RecordingPresets } from 'expo-audio';
import { Platform } from 'react-native';

import type { Recorder } from '../device/capture';
import type { TempFile } from '../device/files';
import { setForegroundTimeout } from './foregroundTimeout';
import { recordedFile, temp } from './tempFiles';

const STOP_TIMEOUT_SEC = 5;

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
      let cancelTimeout: (() => void) | undefined;
      let isResolved = false;
      let resolveFile: (file: TempFile | null) => void;
      const file = new Promise<TempFile | null>((resolve) => (resolveFile = resolve));

      const events = native.addListener(
        'recordingStatusUpdate',
        ({ isFinished, hasError, url }) => {
          if (isFinished || hasError) resolveTake(url);
        },
      );

      function resolveTake(uri?: string | null): void {
        if (isResolved) return;
        isResolved = true;
        cancelTimeout?.();
        events.remove();
        const recorded = recordedFile(uri);
        if (recorded) unusedUri = null;
        resolveFile(recorded);
      }

      try {
        native.record({ forDuration: maxSec });
        onStart();
      } catch {
        resolveTake();
      }

      return {
        file,
        stop() {
          if (isResolved || cancelTimeout) return;
          cancelTimeout = setForegroundTimeout(STOP_TIMEOUT_SEC, resolveTake);
          native.stop().catch(() => resolveTake());
        },
      };
    },

    async close() {
      native.release();
      if (unusedUri) temp.remove({ uri: unusedUri, name: '' });
    },
  };
}
