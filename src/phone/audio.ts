import {
  type AudioMode as NativeMode,
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import type { Audio, AudioMode } from '../device/audio';
import { adaptPlayer } from './player';

// iOS replaces the whole mode on each call, and takes a missing field as false.
const PRACTICE: NativeMode = {
  playsInSilentMode: true,
  allowsRecording: false,
  interruptionMode: 'doNotMix',
  shouldRouteThroughEarpiece: false,
  shouldPlayInBackground: false,
  allowsBackgroundRecording: false,
};

const MODES: Record<AudioMode, NativeMode> = {
  practice: PRACTICE,
  recap: { ...PRACTICE, allowsRecording: true, interruptionMode: 'mixWithOthers' },
};

const POLL_MS = 50;
const LOAD_WITHIN_MS = 10_000;

/** A bad file never throws, and its one error event can be missed. Only a duration is proof. */
function hasLoaded(native: AudioPlayer): Promise<boolean> {
  return new Promise((resolve) => {
    let pollsLeft = LOAD_WITHIN_MS / POLL_MS;
    const poll = setInterval(() => check(--pollsLeft === 0), POLL_MS);
    const events = native.addListener('playbackStatusUpdate', ({ error }) => check(!!error));

    function check(failed: boolean): void {
      const loaded = Number.isFinite(native.duration) && native.duration > 0;
      if (!loaded && !failed) return;
      clearInterval(poll);
      events.remove();
      resolve(loaded);
    }
  });
}

export const audio: Audio = {
  setMode: (mode) => setAudioModeAsync(MODES[mode]),

  async load(uri, options = {}) {
    // Otherwise iOS shuts all audio down, speech and camera included, when this player pauses.
    const native = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    if (await hasLoaded(native)) return adaptPlayer(native, options);
    native.release();
    return null;
  },
};
