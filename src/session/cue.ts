import type { Voice } from '../device/speech';
import type { Phase } from '../domain/timeline';
import { renderTone, type Tone, toneSec } from '../domain/tones';
import { loadRendered, type SoundDevice } from './renderedSound';

/** The words of the cues, and the voice that suits them. */
export interface CueScript {
  voice: Voice;
  phase: (phase: Phase, referenceMissing: boolean) => string;
  finish: string;
}

export interface Utterance {
  text: string;
  voice: Voice;
}

export interface Cue {
  /** Speaks, or plays the tone if there are no words or the voice fails. Calls `onDone` once. */
  play: (utterance: Utterance | null, onDone: () => void) => void;
  release: () => void;
}

const START_WITHIN_MS = 2000;
const DONE_WITHIN_MS = 10_000;

/** Loads the tone ahead, so that it is on time if it is needed. */
export function prepareCue(device: SoundDevice, tone: Tone): Cue {
  const tonePlayer = loadRendered(device, tone, renderTone(tone));
  let stage: 'ready' | 'speaking' | 'sounding' | 'over' = 'ready';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function enter(next: typeof stage, timeout?: { afterMs: number; run: () => void }): void {
    if (stage === 'speaking' && next !== 'speaking') device.speech.stop();
    stage = next;
    clearTimeout(timer);
    if (timeout) timer = setTimeout(timeout.run, timeout.afterMs);
  }

  // Engines answer late, twice, or after they were stopped.
  const whileSpeaking = (run: () => void) => (): void => {
    if (stage === 'speaking') run();
  };

  return {
    play(utterance, onDone) {
      function finish(): void {
        enter('over');
        onDone();
      }
      function playTone(): void {
        enter('sounding', { afterMs: toneSec(tone) * 1000, run: finish });
        void tonePlayer.then((player) => stage === 'sounding' && player?.play());
      }
      if (!utterance) return playTone();

      enter('speaking', { afterMs: START_WITHIN_MS, run: playTone });
      device.speech.speak(utterance.text, utterance.voice, {
        onStart: whileSpeaking(() => enter('speaking', { afterMs: DONE_WITHIN_MS, run: finish })),
        onDone: whileSpeaking(finish),
        onError: whileSpeaking(playTone),
      });
    },
    release() {
      enter('over');
      void tonePlayer.then((player) => player?.release());
    },
  };
}
