import { UNSET_PIECE_OPTIONS } from '../config';
import { safeFileName } from '../names';
import type { PlanContent } from '../plan';
import { PLAN_FORMAT, PLAN_VERSION } from './schema';

function withoutUnset(fields: object, unset: Record<string, unknown>): object {
  return Object.fromEntries(Object.entries(fields).filter(([key, value]) => value !== unset[key]));
}

/** A plan as it travels: no id or path, and no optional field that is not set. */
export function writePlanFile({ name, config }: PlanContent): string {
  const pieces = config.pieces.map(({ audioId, ...piece }) =>
    withoutUnset(piece, UNSET_PIECE_OPTIONS),
  );
  const file = {
    format: PLAN_FORMAT,
    version: PLAN_VERSION,
    name,
    config: withoutUnset({ ...config, pieces }, { warmupBpm: null }),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export function planFileName(name: string): string {
  return `${safeFileName(name)}.plan.json`;
}
