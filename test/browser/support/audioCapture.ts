import { setTimeout as sleep } from 'node:timers/promises';

import { findOnsets } from '../../support/signal';

export const CAPTURE_SAMPLE_RATE = 48_000;

/** Audio that was already buffered can still arrive for this long after playback changes. */
const OUTPUT_LATENCY_SEC = 0.4;

/** Captures the samples that the page's audio elements output from now on. */
export async function startAudioCapture(page) {
  await page.evaluate((sampleRate) => probes.startAudioCapture(sampleRate), CAPTURE_SAMPLE_RATE);

  /** Returns and clears the buffer, once it holds at least `minDurationSec`. */
  async function drainSamples(minDurationSec = 0) {
    while ((await page.evaluate(() => probes.getCapturedSec())) < minDurationSec) await sleep(50);
    const bytes = Buffer.from(await page.evaluate(() => probes.drainSamples()), 'base64');
    return new Float32Array(new Uint8Array(bytes).buffer);
  }

  /** Discards earlier output, and returns the next `durationSec`. */
  async function recordSamples(durationSec) {
    await drainSamples();
    await drainSamples(OUTPUT_LATENCY_SEC);
    return drainSamples(durationSec);
  }

  return { drainSamples, recordSamples };
}

/** Click onsets in ms. A click that is cut off by the start of `samples` is excluded. */
export function findClickTimesMs(samples) {
  const minGapSamples = CAPTURE_SAMPLE_RATE / 10;
  return findOnsets(samples, 0.1, minGapSamples)
    .filter((index) => index > minGapSamples)
    .map((index) => (index * 1000) / CAPTURE_SAMPLE_RATE);
}
