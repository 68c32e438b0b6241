import { setTimeout as sleep } from 'node:timers/promises';

import { differences, onsets } from '../../support/signal';

export const RATE = 48_000;

/** Listens to the samples that the page really plays. */
export async function openEars(page) {
  await page.evaluate((rate) => probes.openEars(rate), RATE);

  /** All that has sounded since the last call. */
  async function drain() {
    const bytes = Buffer.from(await page.evaluate(() => probes.drain()), 'base64');
    return new Float32Array(new Uint8Array(bytes).buffer);
  }

  /** The same, once there are at least that many seconds of it. */
  async function collect(seconds) {
    while ((await page.evaluate(() => probes.blocks.length * 2048)) < seconds * RATE)
      await sleep(100);
    return drain();
  }

  /** The next seconds of sound, after what was already on its way has died down. */
  async function hear(seconds) {
    await drain();
    await collect(0.4);
    return collect(seconds);
  }

  return { drain, collect, hear };
}

export const clickTimesMs = (samples) =>
  onsets(samples, 0.1, RATE / 10).map((index) => (index * 1000) / RATE);

export const clickGapsMs = (samples) => differences(clickTimesMs(samples));
