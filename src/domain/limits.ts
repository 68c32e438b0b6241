export interface Range {
  min: number;
  max: number;
}

/** Every number that a learner or a plan file can set. The form refuses, the import clamps. */
export const LIMITS = {
  warmupSec: { min: 60, max: 1800 },
  listenSec: { min: 10, max: 600 },
  practiceSec: { min: 10, max: 1200 },
  rounds: { min: 1, max: 10 },
  passageStartSec: { min: 0, max: 35_999 },
  passageEndSec: { min: 1, max: 36_000 },
  speedPercent: { min: 50, max: 125 },
  speedStepPercent: { min: 0, max: 50 },
  bpm: { min: 30, max: 240 },
  bpmStep: { min: 0, max: 40 },
  beatsPerBar: { min: 2, max: 7 },
  countInBeats: { min: 0, max: 8 },
  recapMaxSec: { min: 60, max: 600 },
  dailyAimMin: { min: 5, max: 240 },
  rating: { min: 1, max: 5 },
} as const satisfies Record<string, Range>;

/** Lengths of text, in code points. */
export const NAME_LENGTH = 30;
export const NOTE_LENGTH = 200;

export const MEGABYTE = 1_000_000;

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}
