import type { Phase, Timeline } from './timeline';

/** How far a session has come. Time enters only as differences between wall-clock readings. */
export interface Progress {
  /** The phases that are over. Their count is the index of the current phase. */
  done: readonly { actualSec: number; skipped: boolean }[];
  /** Time spent in the current phase or, during the recap, in the current take. */
  currentMs: number;
  /** The recap's finished takes, kept or not. */
  takesSec: number;
  /** The reading at which `currentMs` was true, or null while time does not count. */
  atMs: number | null;
}

export const NOT_STARTED: Progress = { done: [], currentMs: 0, takesSec: 0, atMs: null };

export function currentPhase(progress: Progress, timeline: Timeline): Phase | undefined {
  return timeline[progress.done.length];
}

/** Nothing is left but the recap, if there is one. */
export function roundsAreOver(progress: Progress, timeline: Timeline): boolean {
  return (currentPhase(progress, timeline)?.kind ?? 'recap') === 'recap';
}

export function currentSec(progress: Progress): number {
  return Math.floor(progress.currentMs / 1000);
}

export function remainingSec(progress: Progress, timeline: Timeline): number {
  return (currentPhase(progress, timeline)?.plannedSec ?? 0) - currentSec(progress);
}

function closePhase(progress: Progress, actualSec: number, skipped: boolean): Progress {
  return { ...progress, done: [...progress.done, { actualSec, skipped }], currentMs: 0 };
}

function spend(progress: Progress, timeline: Timeline, spentMs: number): Progress {
  const phase = currentPhase(progress, timeline);
  if (!phase) return progress;
  const leftMs = phase.plannedSec * 1000 - progress.currentMs;
  if (spentMs < leftMs || phase.kind === 'recap') {
    return { ...progress, currentMs: progress.currentMs + Math.min(spentMs, leftMs) };
  }
  const next = closePhase(progress, phase.plannedSec, false);
  return roundsAreOver(next, timeline)
    ? { ...next, atMs: null }
    : spend(next, timeline, spentMs - leftMs);
}

/**
 * Brings the progress up to `nowMs`, across any number of phases, and stops it at the recap. Each
 * phase starts at its predecessor's planned end, so a late call costs nothing, and a clock that was
 * set back takes nothing away.
 */
export function advance(progress: Progress, timeline: Timeline, nowMs: number): Progress {
  if (progress.atMs === null) return progress;
  return spend({ ...progress, atMs: nowMs }, timeline, Math.max(0, nowMs - progress.atMs));
}

export function skipPhase(progress: Progress, timeline: Timeline): Progress {
  const next = closePhase(progress, currentSec(progress), true);
  return roundsAreOver(next, timeline) ? { ...next, atMs: null } : next;
}

/** A take counts for at least a second, so that its session is always stored. */
export function takeSec(progress: Progress): number {
  return Math.max(1, currentSec(progress));
}

export function closeTake(progress: Progress): Progress {
  return { ...progress, takesSec: progress.takesSec + takeSec(progress), currentMs: 0 };
}
