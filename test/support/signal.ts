import { SAMPLE_RATE, wavHeader } from '../../src/domain/wav';

/** A sine WAV whose frequency at `sec` is `getFrequency(sec)`, so a test can infer the position. */
export function createToneWav(durationSec, getFrequency = (_sec) => 220) {
  const samples = Int16Array.from({ length: durationSec * SAMPLE_RATE }, (_, index) => {
    const sec = index / SAMPLE_RATE;
    return 16_000 * Math.sin(2 * Math.PI * getFrequency(sec) * sec);
  });
  return Buffer.concat([wavHeader(samples.length), Buffer.from(samples.buffer)]);
}

/** Indices at which the amplitude exceeds `threshold` after more than `minGapSamples` below it. */
export function findOnsets(samples, threshold, minGapSamples) {
  const onsetIndices = [];
  let lastActiveIndex = -Infinity;
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] <= threshold && samples[index] >= -threshold) continue;
    if (index - lastActiveIndex > minGapSamples) onsetIndices.push(index);
    lastActiveIndex = index;
  }
  return onsetIndices;
}

export function measurePeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function computeIntervals(values) {
  return values.slice(1).map((value, index) => value - values[index]);
}

/** The frequency of a sine in Hz, from the median interval between its rising zero crossings. */
export function measureFrequency(samples, sampleRate) {
  const crossingIndices = [...samples.keys()].filter(
    (index) => samples[index - 1] < 0 && samples[index] >= 0,
  );
  const periods = computeIntervals(crossingIndices).sort((a, b) => a - b);
  return sampleRate / periods[Math.floor(periods.length / 2)];
}
