import type { PhaseKind } from './timeline';
import { strike, toSamples, wavHeader } from './wav';

export type Tone = PhaseKind | 'finish';

const [C5, E5, G5, C6] = [523.25, 659.26, 783.99, 1046.5];

/** Falling means listen, rising means play. */
const MELODIES: Record<Tone, number[]> = {
  warmup: [E5, E5],
  listen: [G5, C5],
  practice: [C5, G5],
  recap: [G5, G5, G5],
  finish: [C5, E5, G5, C6],
};

const NOTE_SEC = 0.25;

export function toneSec(tone: Tone): number {
  return MELODIES[tone].length * NOTE_SEC;
}

function wavOf(samples: Int16Array<ArrayBuffer>): Uint8Array<ArrayBuffer>[] {
  return [wavHeader(samples.length), new Uint8Array(samples.buffer)];
}

export function renderTone(tone: Tone): Uint8Array<ArrayBuffer>[] {
  const samples = new Int16Array(toSamples(toneSec(tone)));
  MELODIES[tone].forEach((hertz, note) => {
    samples.set(strike(hertz, NOTE_SEC, 0.8), toSamples(note * NOTE_SEC));
  });
  return wavOf(samples);
}

export function renderSilence(): Uint8Array<ArrayBuffer>[] {
  return wavOf(new Int16Array(toSamples(0.1)));
}
