import type { CameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Take, TakeOptions } from '../device/capture';
import type { TempFile } from '../device/files';
import { setForegroundTimeout } from './foregroundTimeout';
import { deleteQuietly, recordedFile } from './tempFiles';

const START_TIMEOUT_SEC = 5;
const STOP_TIMEOUT_SEC = 10;

export interface VideoTake extends Take {
  /** For the camera's progress events, the first of which is the only sign of a real start. */
  onProgress: () => void;
}

export function recordVideo(camera: CameraView, { maxSec, onStart }: TakeOptions): VideoTake {
  let state: 'starting' | 'recording' | 'stopping' | 'finished' = 'starting';
  let isStopRequested = false;
  let resolveFile: (file: TempFile | null) => void;
  const file = new Promise<TempFile | null>((resolve) => (resolveFile = resolve));

  let cancelTimeout = setForegroundTimeout(START_TIMEOUT_SEC, () => {
    camera.stopRecording();
    resolveTake();
  });

  function resolveTake(uri?: string): void {
    if (state === 'finished') return;
    state = 'finished';
    cancelTimeout();
    const recorded = recordedFile(uri);
    // A full disk can leave part of a take behind, under a name that nobody is told.
    if (!recorded) deleteQuietly(new Directory(Paths.cache, 'Camera'));
    resolveFile(recorded);
  }

  // A stop before the real start is lost on iOS and fails on Android, so it is held until then.
  function stop(): void {
    isStopRequested = true;
    if (state !== 'recording') return;
    state = 'stopping';
    cancelTimeout = setForegroundTimeout(STOP_TIMEOUT_SEC, resolveTake);
    camera.stopRecording();
  }

  camera
    .recordAsync({
      maxDuration: maxSec,
      progressUpdateInterval: 0.1,
      // iOS ignores the bitrate unless it is given a codec.
      ...(Platform.OS === 'ios' && { codec: 'avc1' }),
    })
    .then(
      (result) => resolveTake(result?.uri),
      () => resolveTake(),
    );

  return {
    file,
    stop,
    onProgress() {
      if (state !== 'starting') return;
      state = 'recording';
      cancelTimeout();
      onStart();
      if (isStopRequested) stop();
    },
  };
}
