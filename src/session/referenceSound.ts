import type { Player } from '../device/audio';
import type { Reference } from '../domain/timeline';
import type { SoundDevice } from './renderedSound';

export type Sound = Pick<Player, 'play' | 'positionSec' | 'setVolume' | 'release'>;

/** Closer to the end of a passage than this, no timer could do better. */
const CLOSE_ENOUGH_MS = 15;

/**
 * A listen phase's track, wound to where it stands `elapsedSec` into the phase. Null if its file is
 * gone or unplayable.
 */
export async function loadReference(
  { audio, media }: SoundDevice,
  { track, startSec, endSec, speedPercent, loops }: Reference,
  elapsedSec: number,
  onInterrupted: () => void,
): Promise<Sound | null> {
  const uri = await media.locate(track.localPath);
  if (!uri) return null;

  const rate = speedPercent / 100;
  const isPassage = startSec > 0 || endSec < track.durationSec;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let released = false;

  // Players loop only whole files, so a passage is wound back by hand.
  const player = await audio.load(uri, {
    loop: loops && !isPassage,
    onFinished: isPassage ? reachEnd : undefined,
    onInterrupted,
  });
  if (!player) return null;

  function watchForEnd(positionSec: number): void {
    const leftMs = ((endSec - positionSec) / rate) * 1000;
    clearTimeout(timer);
    if (leftMs < CLOSE_ENOUGH_MS) reachEnd();
    else timer = setTimeout(() => watchForEnd(player?.positionSec() ?? endSec), leftMs);
  }

  function playFrom(positionSec: number): void {
    if (released) return;
    player?.play();
    if (isPassage) watchForEnd(positionSec);
  }

  function reachEnd(): void {
    clearTimeout(timer);
    if (loops) void player?.seek(startSec).then(() => playFrom(startSec));
    else player?.pause();
  }

  const playedSec = elapsedSec * rate;
  const fromSec = loops
    ? startSec + (playedSec % (endSec - startSec))
    : Math.min(startSec + playedSec, endSec);
  player.setRate(rate);
  if (fromSec > 0) await player.seek(fromSec);

  return {
    ...player,
    play() {
      // A phase of whole seconds can outlast its track by a moment, with nothing left to play.
      if (fromSec < endSec) playFrom(fromSec);
    },
    release() {
      released = true;
      clearTimeout(timer);
      player.release();
    },
  };
}
