import type { Player } from '../device/audio';
import type { Recorder, Take } from '../device/capture';
import type { TempFile } from '../device/files';
import { beatSec } from '../domain/clickTrack';
import type { Config } from '../domain/config';

export interface Equipment {
  clicks: Player;
  recorder: Recorder;
}

export interface RollEvents {
  onClicks: (positionSec: () => number) => void;
  /** The count-in is over and the recorder is running. */
  onBegan: () => void;
  onEnded: () => void;
}

export interface Rolling {
  /** Null if recording never began, or wrote nothing usable. */
  stop: () => Promise<TempFile | null>;
}

/** The session's clock ends a take. The recorder's own limit is a backstop, a slow beat later. */
const BACKSTOP_SEC = 3;
const SHORTEST_WAIT_MS = 10;

/** The recorder starts on the last click of the count-in, so that its delay costs no note. */
export function rollTake(
  { clicks, recorder }: Equipment,
  config: Config,
  events: RollEvents,
): Rolling {
  let take: Take | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  // Follows the track's own position, since playback begins a moment after it is asked for.
  function atBeat(beat: number, then: () => void): void {
    const leftMs = (beatSec(config, beat) - clicks.positionSec()) * 1000;
    if (leftMs <= 0) then();
    else timer = setTimeout(() => atBeat(beat, then), Math.max(leftMs, SHORTEST_WAIT_MS));
  }

  function playClicks(): void {
    clicks.play();
    events.onClicks(clicks.positionSec);
  }

  function record(): void {
    take = recorder.record({
      maxSec: config.recapMaxSec + BACKSTOP_SEC,
      onStart() {
        if (stopped) return;
        if (config.countInBeats === 0) playClicks();
        atBeat(config.countInBeats, events.onBegan);
      },
    });
    void take.file.then(events.onEnded);
  }

  if (config.countInBeats === 0) {
    record();
  } else {
    playClicks();
    atBeat(config.countInBeats - 1, record);
  }

  return {
    async stop() {
      stopped = true;
      clearTimeout(timer);
      clicks.pause();
      take?.stop();
      return (await take?.file) ?? null;
    },
  };
}
