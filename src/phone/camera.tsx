import { CameraView } from 'expo-camera';
import { Platform, StyleSheet } from 'react-native';

import type { Facing, Recorder } from '../device/capture';
import { audio } from './audio';
import { giveUpAfter } from './patience';
import { recordVideo, type VideoTake } from './videoTake';
import { createViewSlot } from './viewSlot';

const READY_WITHIN_SEC = 8;
/** Recording straight after the ready event has been known to hang. */
const SETTLE_MS = 500;
/** iOS rearranges the audio session when the camera takes the microphone; this puts it back. */
const REASSERT_AUDIO_MODE = true;

export const viewfinder = createViewSlot();

/** iOS reports a camera as ready even where there is none, and recording would then crash. */
async function confirmOnIos(camera: CameraView): Promise<boolean> {
  if ((await camera.getAvailableLensesAsync()).length === 0) return false;
  if (REASSERT_AUDIO_MODE) await audio.setMode('recap');
  return true;
}

export async function openCamera(facing: Facing, signal: AbortSignal): Promise<Recorder | null> {
  let mounted: CameraView | null = null;
  let onUnmounted: (() => void) | undefined;
  let take: VideoTake | undefined;

  function close(): Promise<void> {
    return new Promise((resolve) => {
      if (mounted) onUnmounted = resolve;
      else resolve();
      viewfinder.show(null);
    });
  }

  // The element is made once and never changed, since new props make Android reopen the camera.
  const camera = await new Promise<CameraView | null>((resolve) => {
    const stopWaiting = giveUpAfter(READY_WITHIN_SEC, () => resolve(null));
    function answer(ready: boolean): void {
      stopWaiting();
      resolve(ready ? mounted : null);
    }
    signal.addEventListener('abort', () => answer(false));
    viewfinder.show(
      <CameraView
        ref={(view) => {
          mounted = view;
          if (!view) onUnmounted?.();
        }}
        style={StyleSheet.absoluteFill}
        facing={facing}
        mode="video"
        videoQuality="720p"
        videoBitrate={2_000_000}
        videoStabilizationMode="off"
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => answer(true)}
        onMountError={() => answer(false)}
        onRecordingProgress={() => take?.onProgress()}
      />,
    );
  });

  if (!camera || (Platform.OS === 'ios' && !(await confirmOnIos(camera).catch(() => false)))) {
    await close();
    return null;
  }
  await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
  return { medium: 'video', record: (options) => (take = recordVideo(camera, options)), close };
}
