import type { PieceSetup } from './config';
import { clamp, LIMITS } from './limits';

export const SHORTEST_PASSAGE_SEC = 1;

/** A stretch of a track, in the track's own seconds. */
export interface Passage {
  startSec: number;
  endSec: number;
}

/** A passage as a piece stores it: an unset mark is that end of the track. */
export type PassageMarks = Pick<PieceSetup, 'passageStartSec' | 'passageEndSec'>;

export const WHOLE_TRACK: PassageMarks = { passageStartSec: null, passageEndSec: null };

/** Marks are kept to a tenth of a second. */
export function roundMark(sec: number): number {
  return Math.round(sec * 10) / 10;
}

function lastMark(trackSec: number): number {
  return Math.min(Math.floor(trackSec * 10) / 10, LIMITS.passageEndSec.max);
}

/** The marks cut to the end of the track, or null if they fit it already. */
export function refitMarks(marks: PassageMarks, trackSec: number): PassageMarks | null {
  const { passageStartSec, passageEndSec } = marks;
  if (passageStartSec === null && passageEndSec === null) return null;
  const lastSec = lastMark(trackSec);
  if (roundMark((passageStartSec ?? 0) + SHORTEST_PASSAGE_SEC) > lastSec) return WHOLE_TRACK;
  return (passageEndSec ?? 0) > trackSec ? { passageStartSec, passageEndSec: lastSec } : null;
}

export function passageOf(marks: PassageMarks, trackSec: number): Passage {
  const { passageStartSec, passageEndSec } = refitMarks(marks, trackSec) ?? marks;
  return { startSec: passageStartSec ?? 0, endSec: passageEndSec ?? trackSec };
}

/** Sets the start. One set past the end begins a new passage, which runs to the end of the track. */
export function markStart(marks: PassageMarks, sec: number, trackSec: number): PassageMarks {
  const passageEndSec = sec < (marks.passageEndSec ?? 0) ? marks.passageEndSec : null;
  const max = (passageEndSec ?? lastMark(trackSec)) - SHORTEST_PASSAGE_SEC;
  return { passageStartSec: roundMark(clamp(sec, { min: 0, max })) || null, passageEndSec };
}

/** Sets the end. One set before the start ends a new passage, which runs from the beginning. */
export function markEnd(marks: PassageMarks, sec: number, trackSec: number): PassageMarks {
  const passageStartSec = sec >= (marks.passageStartSec ?? 0) ? marks.passageStartSec : null;
  const min = (passageStartSec ?? 0) + SHORTEST_PASSAGE_SEC;
  return {
    passageStartSec,
    passageEndSec: roundMark(clamp(sec, { min, max: lastMark(trackSec) })),
  };
}
