import { SAMPLE_RATE, strike, toSamples, wavHeader } from './wav';

export interface Meter {
  bpm: number;
  beatsPerBar: number;
  countInBeats: number;
}

/** Players swallow their first moments, so the first click comes after a short silence. */
const LEAD_IN_SEC = 0.3;
/** The camera can start late, and the click must outlast the take. */
const SPARE_SEC = 6;
const CLICK_SEC = 0.05;
const CHUNK_SAMPLES = toSamples(30);

/** Where a beat lies in the track. Beat 0 is the first click, count-in included. */
export function beatSec({ bpm }: Meter, beat: number): number {
  return LEAD_IN_SEC + (beat * 60) / bpm;
}

/** The last beat to have sounded at a position; negative before the first. */
export function beatAt({ bpm }: Meter, positionSec: number): number {
  return Math.floor(((positionSec - LEAD_IN_SEC) * bpm) / 60);
}

/** A beat's number in its bar, from 1. The first beat after the count-in is 1. */
export function beatInBar({ beatsPerBar, countInBeats }: Meter, beat: number): number {
  return ((((beat - countInBeats) % beatsPerBar) + beatsPerBar) % beatsPerBar) + 1;
}

/**
 * The metronome as one WAV file, a chunk at a time. Each click is placed from its beat index, never
 * from the click before it, so rounding errors cannot accumulate. The chunks share one buffer, so the
 * caller must consume each before requesting the next.
 */
export function* renderClickTrack(
  meter: Meter,
  playingSec: number,
): Generator<Uint8Array<ArrayBuffer>> {
  const accent = strike(1760, CLICK_SEC, 0.95);
  const plain = strike(1175, CLICK_SEC, 0.7);
  const sampleCount = toSamples(beatSec(meter, meter.countInBeats) + playingSec + SPARE_SEC);
  yield wavHeader(sampleCount);

  const buffer = new Int16Array(CHUNK_SAMPLES);
  for (let startSample = 0; startSample < sampleCount; startSample += CHUNK_SAMPLES) {
    const chunk = buffer.subarray(0, sampleCount - startSample).fill(0);
    // The first beat began in the chunk before, and may still be ringing.
    for (let beat = Math.max(0, beatAt(meter, startSample / SAMPLE_RATE)); ; beat++) {
      const offset = toSamples(beatSec(meter, beat)) - startSample;
      if (offset >= chunk.length) break;
      const click = beatInBar(meter, beat) === 1 ? accent : plain;
      chunk.set(click.subarray(Math.max(0, -offset), chunk.length - offset), Math.max(0, offset));
    }
    yield new Uint8Array(chunk.buffer, 0, chunk.byteLength);
  }
}
