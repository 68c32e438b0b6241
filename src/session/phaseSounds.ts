import { fromCallback } from 'xstate';

import { renderClickTrack } from '../domain/clickTrack';
import type { Phase } from '../domain/timeline';
import type { SessionContext, SessionEvent } from './context';
import { prepareCue, type Utterance } from './cue';
import { loadReference, type Sound } from './referenceSound';
import { loadRendered } from './renderedSound';

const UNDER_CUE_VOLUME = 0.25;
/** A player that idles for much longer can be suspended, and is then slow to start. */
const PRELOAD_LEAD_SEC = 8;
/** Keeps preloading from competing with the start of the current phase. */
const MIN_PRELOAD_DELAY_SEC = 1;

interface PhaseSound {
  start: (withCue: boolean) => void;
  release: () => void;
}

export function utteranceOf({ run, cues }: SessionContext, text: string): Utterance | null {
  return run.config.voiceOn ? { text, voice: cues.voice } : null;
}

function preparePhase(
  context: SessionContext,
  phase: Phase,
  elapsedSec: number,
  sendEvent: (event: SessionEvent) => void,
): PhaseSound {
  const { device, cues } = context;
  const { reference, click } = phase;
  const onInterrupted = (): void => sendEvent({ type: 'INTERRUPTED' });
  const cue = prepareCue(device, phase.kind);
  let sound: Promise<Sound | null> = Promise.resolve(null);
  let released = false;

  if (reference) {
    sound = loadReference(device, reference, elapsedSec, onInterrupted);
  } else if (click) {
    // After a pause the click comes back on beat 1, so only what is left of the phase is rendered.
    const track = renderClickTrack(click, phase.plannedSec - elapsedSec);
    sound = loadRendered(device, 'clicks', track, { onInterrupted });
  }

  function onceLoaded(run: (loaded: Sound | null) => void): void {
    void sound.then((loaded) => !released && run(loaded));
  }

  function announce(referenceMissing: boolean): void {
    const utterance = utteranceOf(context, cues.phase(phase, referenceMissing));
    cue.play(utterance, () => onceLoaded((loaded) => loaded?.setVolume(1)));
  }

  return {
    start(withCue) {
      // Only a listen phase's words depend on what was loaded.
      if (withCue && phase.kind !== 'listen') announce(false);
      onceLoaded((loaded) => {
        if (withCue && phase.kind === 'listen') announce(loaded === null);
        if (withCue) loaded?.setVolume(UNDER_CUE_VOLUME);
        loaded?.play();
        if (loaded && click) {
          sendEvent({
            type: 'METRONOME',
            metronome: { meter: click, positionSec: loaded.positionSec },
          });
        }
        if (!loaded && (reference || click)) sendEvent({ type: 'SOUND_MISSING' });
      });
    },
    release() {
      released = true;
      cue.release();
      void sound.then((loaded) => loaded?.release());
    },
  };
}

export interface BeginPhase {
  type: 'BEGIN_PHASE';
  index: number;
  elapsedSec: number;
  withCue: boolean;
}

/**
 * Plays the current phase's audio, and preloads the next phase's. Players are never reused across
 * phases, because the system can resume a paused player automatically.
 */
export const phaseSounds = fromCallback<BeginPhase, SessionContext>(
  ({ input, receive, sendBack }) => {
    let current: PhaseSound | undefined;
    let next: { index: number; sound: PhaseSound | undefined } | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function prepare(index: number, elapsedSec: number): PhaseSound | undefined {
      const phase = input.timeline[index];
      return phase && preparePhase(input, phase, elapsedSec, sendBack);
    }

    function releaseAll(): void {
      clearTimeout(timer);
      current?.release();
      next?.sound?.release();
      next = undefined;
    }

    receive(({ index, elapsedSec, withCue }) => {
      const loaded = next?.index === index && elapsedSec < 1 ? next.sound : undefined;
      if (loaded) next = undefined;
      releaseAll();
      current = loaded ?? prepare(index, elapsedSec);
      current?.start(withCue);
      const remainingSec = (input.timeline[index]?.plannedSec ?? 0) - elapsedSec;
      const preloadDelaySec = Math.max(MIN_PRELOAD_DELAY_SEC, remainingSec - PRELOAD_LEAD_SEC);
      timer = setTimeout(() => {
        next = { index: index + 1, sound: prepare(index + 1, 0) };
      }, preloadDelaySec * 1000);
    });

    return releaseAll;
  },
);
