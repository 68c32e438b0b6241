import { toSessionLog } from '../domain/run';
import type { SessionLog } from '../domain/sessionLog';
import { saveSession } from '../store/sessions';
import type { SessionContext } from './context';

/** A session counts as ended early until it completes, which is what a kill leaves behind. */
export function logOf(context: SessionContext): SessionLog {
  const { device, outcome, endedAtMs, reflection } = context;
  return toSessionLog(context, {
    ...reflection,
    status: outcome ?? 'ended_early',
    endedAt: new Date(endedAtMs ?? device.now()).toISOString(),
  });
}

/** Resolves to whether the write succeeded. Each write is whole, so the next makes up for a failure. */
export function writeLog(context: SessionContext): Promise<boolean> {
  const { store, run, progress, absentFrom, outcome } = context;
  return saveSession(store, logOf(context), outcome ? null : { run, progress, absentFrom }).then(
    () => true,
    () => false,
  );
}
