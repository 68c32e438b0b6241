import fc from 'fast-check';

import { beatInBar, renderClickTrack } from '../../../src/domain/clickTrack';
import { findOnsets, measurePeak } from '../../support/signal';

const HEADER_BYTES = 44;

function decodeClickTrack(meter, durationSec) {
  const wav = Buffer.concat(
    Array.from(renderClickTrack(meter, durationSec), (chunk) => chunk.slice()),
  );
  const sampleRate = wav.readUInt32LE(24);
  const samples = new Int16Array(
    wav.buffer,
    wav.byteOffset + HEADER_BYTES,
    (wav.length - HEADER_BYTES) / 2,
  );
  return { wav, sampleRate, samples, onsetIndices: findOnsets(samples, 0, sampleRate / 10) };
}

test('every click of 10 minutes is within one sample of its beat, at 30–240 BPM', () => {
  const property = fc.property(fc.integer({ min: 30, max: 240 }), (bpm) => {
    const { onsetIndices, sampleRate } = decodeClickTrack(
      { bpm, beatsPerBar: 4, countInBeats: 4 },
      600,
    );
    const errors = onsetIndices.map(
      (index, beat) => index - onsetIndices[0] - (beat * 60 * sampleRate) / bpm,
    );
    expect(onsetIndices.length).toBeGreaterThan(bpm * 10 + 4);
    expect(measurePeak(errors)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, { numRuns: 25, examples: [[30], [97], [101], [239], [240]] });
});

test('four count-in beats in 3/4 are numbered 3, 1, 2, 3, followed by 1', () => {
  const meter = { bpm: 80, beatsPerBar: 3, countInBeats: 4 };
  expect([0, 1, 2, 3, 4].map((beat) => beatInBar(meter, beat))).toEqual([3, 1, 2, 3, 1]);
});

test('the first beat of each bar is louder', () => {
  const { samples, onsetIndices } = decodeClickTrack(
    { bpm: 80, beatsPerBar: 3, countInBeats: 4 },
    10,
  );
  const peaks = onsetIndices
    .slice(0, 6)
    .map((index) => measurePeak(samples.subarray(index, index + 100)));
  expect(peaks.map((peak) => peak > peaks[0])).toEqual([false, true, false, false, true, false]);
});

test('the header declares the actual data length', () => {
  const { wav } = decodeClickTrack({ bpm: 97, beatsPerBar: 4, countInBeats: 3 }, 61);
  expect(wav.readUInt32LE(40)).toBe(wav.length - HEADER_BYTES);
});

test('the longest track is rendered in chunks under 1 MB', () => {
  const chunks = renderClickTrack({ bpm: 240, beatsPerBar: 4, countInBeats: 0 }, 1800);
  expect(Math.max(...Array.from(chunks, (chunk) => chunk.length))).toBeLessThan(1e6);
});
