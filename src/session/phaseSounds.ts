import { fromCallback } from 'xstate';

import { renderClickTrack } from '../domain/clickTrack';
import type { Phase } from '../domain/timeline';
import type { SessionContext, SessionEvent } from './context';
import { prepareCue, type Utterance } from './cue';
import { loadReference, type Sound } from './referenceSound';
import { loadRendered } from './renderedSound';

const UNDER_CUE_VOLUME = 0.25;
/** The next phase loads once this one is under way, and does not compete with its start. */
const LOAD_NEXT_AFTER_MS = 1000;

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
  tell: (event: SessionEvent) => void,
): PhaseSound {
  const { device, cues } = context;
  const { reference, click } = phase;
  const onInterrupted = (): void => tell({ type: 'INTERRUPTED' });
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
          tell({ type: 'METRONOME', metronome: { meter: click, positionSec: loaded.positionSec } });
        }
        if (!loaded && (reference || click)) tell({ type: 'SOUND_MISSING' });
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
 * Sounds the current phase, and keeps the next one loaded so that it starts on time. Each phase has
 * players of its own, because a phone may resume an old one by itself.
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
      timer = setTimeout(() => {
        next = { index: index + 1, sound: prepare(index + 1, 0) };
      }, LOAD_NEXT_AFTER_MS);
    });

    return releaseAll;
  },
);
