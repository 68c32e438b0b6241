import { SAMPLE_RATE, wavHeader } from '../../src/domain/wav';

/** A WAV file whose pitch at each moment is `hertzAt(sec)`, so that a listener can tell the place. */
export function toneWav(seconds, hertzAt = (_sec) => 220) {
  const samples = Int16Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => {
    const sec = index / SAMPLE_RATE;
    return 16_000 * Math.sin(2 * Math.PI * hertzAt(sec) * sec);
  });
  return Buffer.concat([wavHeader(samples.length), Buffer.from(samples.buffer)]);
}

/** The index of each sample at which sound begins after at least `gap` samples of quiet. */
export function onsets(samples, threshold, gap) {
  const found = [];
  let lastLoud = -Infinity;
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] <= threshold && samples[index] >= -threshold) continue;
    if (index - lastLoud > gap) found.push(index);
    lastLoud = index;
  }
  return found;
}

export const peak = (samples) =>
  samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);

export const differences = (values) => values.slice(1).map((value, index) => value - values[index]);

/** The frequency of a pure tone, from its zero crossings. */
export function pitch(samples, rate) {
  const rising = [...samples.keys()].filter(
    (index) => samples[index - 1] < 0 && samples[index] >= 0,
  );
  return ((rising.length - 1) * rate) / (rising.at(-1) - rising[0]);
}
