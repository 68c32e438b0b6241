import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Facing, Recorder } from '../device/capture';
import { audio } from './audio';
import { setForegroundTimeout } from './foregroundTimeout';
import { recordVideo, type VideoTake } from './videoTake';
import { createViewSlot } from './viewSlot';

const READY_TIMEOUT_SEC = 8;
/** `recordAsync` has been reported to hang when called immediately after `onCameraReady`. */
const WARM_UP_MS = 500;
/** iOS reconfigures the audio session when the camera attaches the microphone. */
const REASSERT_AUDIO_MODE = true;

export const viewfinder = createViewSlot();

/** Resolves to the mounted view once it is ready, or to null on an error, timeout or abort. */
function mountCamera(
  facing: Facing,
  signal: AbortSignal,
  onRecordingProgress: () => void,
): Promise<CameraView | null> {
  return new Promise((resolve) => {
    const cameraRef = createRef<CameraView>();
    const cancelTimeout = setForegroundTimeout(READY_TIMEOUT_SEC, () => resolve(null));
    function resolveCamera(camera: CameraView | null): void {
      cancelTimeout();
      resolve(camera);
    }
    signal.addEventListener('abort', () => resolveCamera(null));

    // The props never change, because a change makes Android rebind the camera.
    viewfinder.show(
      <CameraView
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        facing={facing}
        mode="video"
        videoQuality="720p"
        videoBitrate={2_000_000}
        videoStabilizationMode="off"
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => resolveCamera(cameraRef.current)}
        onMountError={() => resolveCamera(null)}
        onRecordingProgress={onRecordingProgress}
      />,
    );
  });
}

/** React commits this update in a microtask, which runs before the caller's `await` resumes. */
async function unmountCamera(): Promise<void> {
  viewfinder.show(null);
}

/** Returns false if there is no lens. iOS reports such a camera as ready, and recording crashes. */
async function prepareIosCamera(camera: CameraView): Promise<boolean> {
  try {
    if ((await camera.getAvailableLensesAsync()).length === 0) return false;
    if (REASSERT_AUDIO_MODE) await audio.setMode('recap');
    return true;
  } catch {
    return false;
  }
}

export async function openCamera(facing: Facing, signal: AbortSignal): Promise<Recorder | null> {
  let take: VideoTake | undefined;
  const camera = await mountCamera(facing, signal, () => take?.onProgress());
  if (!camera || (Platform.OS === 'ios' && !(await prepareIosCamera(camera)))) {
    await unmountCamera();
    return null;
  }
  await new Promise((resolve) => setTimeout(resolve, WARM_UP_MS));
  return {
    medium: 'video',
    record(options) {
      take = recordVideo(camera, options);
      return take;
    },
    close: unmountCamera,
  };
}
