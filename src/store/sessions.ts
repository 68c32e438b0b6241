import { eq } from 'drizzle-orm/sql';

import type { Checkpoint } from '../domain/run';
import type { SessionLog } from '../domain/sessionLog';
import { type Db, insertRows } from './db';
import { deleteWithFiles } from './mediaFiles';
import { ONLY_ROW, phaseLogs, recordings, sessions, unfinished } from './schema';
import type { Store } from './store';

function insertPhases(db: Db, logs: readonly SessionLog[]): Promise<void> {
  const rows = logs.flatMap(({ id, phases }) =>
    phases.map((phase, position) => ({ sessionId: id, position, ...phase })),
  );
  return insertRows(db, phaseLogs, rows);
}

export async function insertSessions(db: Db, logs: readonly SessionLog[]): Promise<void> {
  await insertRows(
    db,
    sessions,
    logs.map(({ phases, ...session }) => session),
  );
  await insertPhases(db, logs);
}

/**
 * Makes the stored session equal to this log, however often it is called. A session of no time is
 * not stored. The checkpoint is null once there is nothing to continue.
 */
export function saveSession(
  store: Store,
  log: SessionLog,
  checkpoint: Checkpoint | null,
): Promise<void> {
  const { phases, id, ...fields } = log;
  return store.write(async (db) => {
    if (log.totalSec === 0) {
      await db.delete(sessions).where(eq(sessions.id, id));
      return;
    }
    await db
      .insert(sessions)
      .values({ id, ...fields })
      .onConflictDoUpdate({ target: sessions.id, set: fields });
    await db.delete(phaseLogs).where(eq(phaseLogs.sessionId, id));
    await insertPhases(db, [log]);
    await db.delete(unfinished);
    if (checkpoint) await db.insert(unfinished).values({ id: ONLY_ROW, sessionId: id, checkpoint });
  });
}

export function deleteSession(store: Store, id: string): Promise<void> {
  return deleteWithFiles(store, async (db) => {
    const takes = await db.delete(recordings).where(eq(recordings.sessionId, id)).returning();
    await db.delete(sessions).where(eq(sessions.id, id));
    return takes;
  });
}
