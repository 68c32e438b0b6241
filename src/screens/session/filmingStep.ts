import type { SessionSnapshot } from '../../session/machine';

const STEPS = [
  'denied',
  'failed',
  'waiting',
  'getReady',
  'countIn',
  'recording',
  'saving',
] as const;

export type FilmingStep = (typeof STEPS)[number] | 'preparing';

/** The states that look different are tagged with their names. All others are "preparing". */
export function filmingStep(state: SessionSnapshot): FilmingStep {
  return STEPS.find((step) => state.hasTag(step)) ?? 'preparing';
}
