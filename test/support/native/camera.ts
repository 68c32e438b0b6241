// Stub for expo-camera.
import { randomUUID } from 'node:crypto';

import { Component } from 'react';
import { AppState } from 'react-native';

import { audioSession } from './audioSession';
import { faults } from './faults';
import { disk, writeContainerFile } from './fileSystem';
import { IS_IOS, systemEvents } from './system';

const READY_DELAY_MS = 100;
/** `recordAsync` never settles if it is called sooner than this after `onCameraReady`. */
const WARM_UP_MS = 300;
const START_LATENCY_MS = 300;
const FINALIZE_DELAY_MS = 100;

export const camera = {};

export function resetCamera() {
  Object.assign(camera, {
    view: null,
    lenses: ['wide'],
    emitsReadyEvent: true,
    startsRecording: true,
    stopsRecording: true,
    permissions: { camera: true, microphone: true },
    permissionRequestCount: 0,
    isPermissionDialogOpen: false,
  });
}

/** Returns the `{ durationSec, hasAudio, bitrate }` that the stub stores in place of a video. */
export function readVideoMetadata(uri) {
  return JSON.parse(disk.files.get(uri).toString());
}

systemEvents.on('microphoneDisconnected', () => {
  if (camera.view) camera.view.hasAudio = false;
});

systemEvents.on('nativeChange', (state) => {
  if (state === 'active') camera.view?.deliverResult?.();
});

async function requestPermission(name) {
  if (!IS_IOS && camera.isPermissionDialogOpen) return { granted: false };
  camera.permissionRequestCount++;
  camera.isPermissionDialogOpen = true;
  await Promise.resolve();
  camera.isPermissionDialogOpen = false;
  return { granted: camera.permissions[name] };
}

export const Camera = {
  getCameraPermissionsAsync: async () => ({ granted: camera.permissions.camera }),
  getMicrophonePermissionsAsync: async () => ({ granted: camera.permissions.microphone }),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  requestMicrophonePermissionsAsync: () => requestPermission('microphone'),
};

export class CameraView extends Component {
  hasAudio = true;
  timers = [];

  scheduleCallback(callback, delayMs) {
    this.timers.push(setTimeout(callback, delayMs));
  }

  componentDidMount() {
    if (camera.view) throw new Error('Only one CameraView can be mounted');
    camera.view = this;
    if (!camera.emitsReadyEvent) return;
    this.scheduleCallback(() => {
      this.readyAtMs = performance.now();
      // iOS reconfigures the audio session for capture, and reports ready even without a lens.
      if (IS_IOS) audioSession.route = 'earpiece';
      if (IS_IOS || camera.lenses.length > 0) this.props.onCameraReady();
      else this.props.onMountError({ message: 'No camera' });
    }, READY_DELAY_MS);
  }

  componentWillUnmount() {
    camera.view = null;
    this.timers.forEach(clearTimeout);
    this.recording?.reject(new Error('The camera was unmounted'));
  }

  async getAvailableLensesAsync() {
    if (!IS_IOS) throw new Error('getAvailableLensesAsync is available only on iOS');
    return camera.lenses;
  }

  recordAsync({ maxDuration, codec }) {
    return new Promise((resolve, reject) => {
      if (this.props.mode !== 'video') throw new Error('The camera has no video output');
      const bitrate = IS_IOS && !codec ? null : this.props.videoBitrate;
      this.recording = { resolve, reject, bitrate, startedAtMs: null };
      if (!camera.startsRecording || performance.now() - this.readyAtMs < WARM_UP_MS) return;
      this.scheduleCallback(() => {
        this.recording.startedAtMs = performance.now();
        this.scheduleCallback(() => this.stopRecording(), maxDuration * 1000);
        this.props.onRecordingProgress();
        this.props.onRecordingProgress();
      }, START_LATENCY_MS);
    });
  }

  /** Before the recording has started, iOS ignores this call and Android rejects. */
  stopRecording() {
    const { startedAtMs, bitrate, resolve, reject } = this.recording;
    if (startedAtMs === null && !IS_IOS) reject(new Error('No valid data was recorded'));
    if (startedAtMs === null || !camera.stopsRecording || this.deliverResult) return;

    const durationSec = (performance.now() - startedAtMs) / 1000;
    const uri = writeContainerFile(
      `Caches/Camera/${randomUUID()}.${IS_IOS ? 'mov' : 'mp4'}`,
      JSON.stringify({ durationSec, hasAudio: this.hasAudio, bitrate }),
    );
    this.deliverResult = () => (faults.isDiskFull ? reject(new Error('ENOSPC')) : resolve({ uri }));
    // A backgrounded app receives the result only when it returns to the foreground.
    if (AppState.currentState !== 'background')
      this.scheduleCallback(this.deliverResult, FINALIZE_DELAY_MS);
  }

  render() {
    return null;
  }
}
