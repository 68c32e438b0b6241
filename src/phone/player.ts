import type { AudioPlayer } from 'expo-audio';

import type { Player, PlayerOptions } from '../device/audio';

const WATCH_MS = 250;

export function adaptPlayer(
  loaded: AudioPlayer,
  { loop = false, onFinished, onInterrupted }: PlayerOptions,
): Player {
  // A released native object throws when it is touched.
  let native: AudioPlayer | null = loaded;
  let watch: ReturnType<typeof setInterval> | undefined;

  function stopWatching(): void {
    clearInterval(watch);
    watch = undefined;
  }

  // The system gives no reason for a pause, and not always an event. A standstill counts once it is
  // seen twice, which lets seeks pass, and lets word of the app leaving the front arrive first.
  function watchForInterruption(): void {
    let wasStill = false;
    stopWatching();
    watch = setInterval(() => {
      const status = native?.paused ? native.currentStatus : null;
      const still = status !== null && !status.isBuffering && !status.didJustFinish;
      if (still && wasStill) {
        stopWatching();
        onInterrupted?.();
      }
      wasStill = still;
    }, WATCH_MS);
  }

  const events = loaded.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    // Browsers report the end twice.
    if (!didJustFinish || watch === undefined) return;
    stopWatching();
    onFinished?.();
  });
  loaded.loop = loop;

  function pause(): void {
    stopWatching();
    native?.pause();
  }

  return {
    durationSec: loaded.duration,
    positionSec: () => native?.currentTime ?? 0,
    play() {
      if (!native) return;
      native.play();
      watchForInterruption();
    },
    pause,
    // Without the zero tolerances, iOS seeks to wherever is convenient.
    seek: async (sec) => native?.seekTo(sec, 0, 0),
    // Only high quality keeps the pitch everywhere.
    setRate: (rate) => native?.setPlaybackRate(rate, 'high'),
    setVolume(volume) {
      if (native) native.volume = volume;
    },
    release() {
      if (!native) return;
      pause();
      events.remove();
      native.release();
      native = null;
    },
  };
}
