import type { Access, Capture, Recorder, Take, TakeOptions } from '../src/device/capture';
import type { TempFile } from '../src/device/files';
import { createViewSlot } from '../src/phone/viewSlot';
import { toTempFile } from './tempFiles';

/** Processing meant for calls would remove the click, and mangle the music. */
const MUSIC: MediaTrackConstraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

const viewfinder = createViewSlot();

function openStream(constraints: MediaStreamConstraints): Promise<MediaStream | null> {
  return navigator.mediaDevices.getUserMedia(constraints).catch(() => null);
}

function closeStream(stream: MediaStream | null): void {
  stream?.getTracks().forEach((track) => track.stop());
}

/** A device that is absent counts as allowed, so that it shows up as unavailable, as on a phone. */
async function isAllowed(name: 'camera' | 'microphone', kind: MediaDeviceKind): Promise<boolean> {
  const present = (await navigator.mediaDevices.enumerateDevices()).some(
    (device) => device.kind === kind,
  );
  const { state } = await navigator.permissions.query({ name });
  return present ? state === 'granted' : state !== 'denied';
}

async function readAccess(): Promise<Access> {
  return {
    camera: await isAllowed('camera', 'videoinput'),
    microphone: await isAllowed('microphone', 'audioinput'),
  };
}

function record(stream: MediaStream, { maxSec, onStart }: TakeOptions): Take {
  const recorder = new MediaRecorder(stream, { videoBitsPerSecond: 2_000_000 });
  const limit = setTimeout(() => recorder.stop(), maxSec * 1000);
  const file = new Promise<TempFile | null>((resolve) => {
    recorder.ondataavailable = ({ data }) =>
      resolve(data.size > 0 ? toTempFile(data, 'take.webm') : null);
    recorder.onstop = () => resolve(null);
  }).finally(() => clearTimeout(limit));
  recorder.onstart = onStart;
  recorder.start();
  return { file, stop: () => recorder.stop() };
}

function recorderFor(stream: MediaStream): Recorder {
  return {
    medium: stream.getVideoTracks().length > 0 ? 'video' : 'audio',
    record: (options) => record(stream, options),
    async close() {
      viewfinder.show(null);
      closeStream(stream);
    },
  };
}

export const capture: Capture = {
  readAccess,

  async requestAccess() {
    const { camera, microphone } = await readAccess();
    // A browser asks only when a device is opened.
    if (!camera || !microphone)
      closeStream(
        (await openStream({ video: true, audio: true })) ?? (await openStream({ audio: true })),
      );
    return readAccess();
  },

  async openSettings() {
    alert(
      'A page cannot open the browser’s settings. Allow the camera and microphone from the icon beside the address, then switch to another tab and back.',
    );
  },

  async openCamera(facing) {
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const stream = await openStream({ audio: MUSIC, video: { facingMode, height: 720 } });
    if (!stream) return null;
    viewfinder.show(
      <video
        ref={(video) => {
          if (video) video.srcObject = stream;
        }}
        style={{
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          scale: facing === 'front' ? '-1 1' : undefined,
        }}
        autoPlay
        muted
        playsInline
      />,
    );
    return recorderFor(stream);
  },

  async openMicrophone() {
    const stream = await openStream({ audio: MUSIC });
    return stream && recorderFor(stream);
  },

  Viewfinder: viewfinder.View,
};
