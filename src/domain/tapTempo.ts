import { clamp, LIMITS } from './limits';

const TAPS_KEPT = 8;
/** A little longer than a beat at the slowest tempo. */
const FRESH_START_MS = 2500;

/** The recent taps with one more. A long gap begins a new count. */
export function addTap(tapsMs: readonly number[], nowMs: number): number[] {
  const gapMs = nowMs - (tapsMs.at(-1) ?? nowMs);
  return gapMs > 0 && gapMs < FRESH_START_MS ? [...tapsMs, nowMs].slice(-TAPS_KEPT) : [nowMs];
}

/** The mean tempo of the taps, or null before the second one. */
export function tappedBpm(tapsMs: readonly number[]): number | null {
  const spanMs = Math.max(...tapsMs) - Math.min(...tapsMs);
  return spanMs > 0 ? clamp(Math.round((60_000 * (tapsMs.length - 1)) / spanMs), LIMITS.bpm) : null;
}
