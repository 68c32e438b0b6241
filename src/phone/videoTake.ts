import type { CameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Take, TakeOptions } from '../device/capture';
import type { TempFile } from '../device/files';
import { giveUpAfter } from './patience';
import { deleteQuietly, recordedFile } from './tempFiles';

const START_WITHIN_SEC = 5;
const FINISH_WITHIN_SEC = 10;

export interface VideoTake extends Take {
  /** For the camera's progress events, the first of which is the only sign of a real start. */
  onProgress: () => void;
}

export function recordVideo(camera: CameraView, { maxSec, onStart }: TakeOptions): VideoTake {
  let stage: 'starting' | 'recording' | 'stopping' | 'over' = 'starting';
  let stopWanted = false;
  let resolveFile: (file: TempFile | null) => void;
  const file = new Promise<TempFile | null>((resolve) => (resolveFile = resolve));

  let stopWaiting = giveUpAfter(START_WITHIN_SEC, () => {
    camera.stopRecording();
    settle();
  });

  function settle(uri?: string): void {
    if (stage === 'over') return;
    stage = 'over';
    stopWaiting();
    const recorded = recordedFile(uri);
    // A full disk can leave part of a take behind, under a name that nobody is told.
    if (!recorded) deleteQuietly(new Directory(Paths.cache, 'Camera'));
    resolveFile(recorded);
  }

  // A stop before the real start is lost on iOS and fails on Android, so it is held until then.
  function stop(): void {
    stopWanted = true;
    if (stage !== 'recording') return;
    stage = 'stopping';
    stopWaiting = giveUpAfter(FINISH_WITHIN_SEC, settle);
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
      (result) => settle(result?.uri),
      () => settle(),
    );

  return {
    file,
    stop,
    onProgress() {
      if (stage !== 'starting') return;
      stage = 'recording';
      stopWaiting();
      onStart();
      if (stopWanted) stop();
    },
  };
}
