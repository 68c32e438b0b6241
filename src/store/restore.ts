import { inArray } from 'drizzle-orm/sql';

import { type AudioLibrary, matchAudio } from '../domain/audioRef';
import { type Backup, readSessionLines } from '../domain/backupFile';
import type { Plan } from '../domain/plan';
import type { Db } from './db';
import { readLibrary } from './library';
import { readFreePlanName, readPlan, readPlanNamed, writePlan } from './plans';
import { sessions } from './schema';
import { insertSessions } from './sessions';
import { writeSettings } from './settings';
import { writeSetup } from './setup';
import { inSlices, type OnProgress } from './slices';
import type { Store } from './store';

const SESSIONS_A_SLICE = 60;

/** How many the device did not have before. */
export interface Restored {
  sessions: number;
  plans: number;
}

class DamagedBackupError extends Error {}

/** Of two versions of a plan, the one changed last stays. Returns whether that is the backup's. */
async function mergePlan(db: Db, plan: Plan, library: AudioLibrary): Promise<boolean> {
  const here = await readPlan(db, plan.id);
  if (here && here.updatedAt >= plan.updatedAt) return false;
  const namesake = await readPlanNamed(db, plan.name);
  const name =
    namesake && namesake.id !== plan.id ? await readFreePlanName(db, plan.name) : plan.name;
  await writePlan(db, { ...plan, name, config: matchAudio(plan.config, library).config });
  return true;
}

async function mergeSessions(db: Db, lines: readonly string[]): Promise<number> {
  const logs = readSessionLines(lines);
  if (!logs) throw new DamagedBackupError();
  const missing = new Map(logs.map((log) => [log.id, log]));
  const here = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(inArray(sessions.id, [...missing.keys()]));
  for (const { id } of here) missing.delete(id);
  await insertSessions(db, [...missing.values()]);
  return missing.size;
}

async function merge(
  db: Db,
  { head, sessionLines }: Backup,
  onProgress?: OnProgress,
): Promise<Restored> {
  const restored = { sessions: 0, plans: 0 };
  const library = await readLibrary(db);
  for (const plan of head.plans) {
    if (await mergePlan(db, plan, library)) restored.plans++;
  }
  if (head.setup) {
    const { config, planId } = head.setup;
    const plan = head.plans.find(({ id }) => id === planId);
    await writeSetup(db, matchAudio(config, library).config, plan?.id ?? null);
  }
  await writeSettings(db, head.settings);
  for (const lines of inSlices(sessionLines, SESSIONS_A_SLICE, onProgress)) {
    restored.sessions += await mergeSessions(db, lines);
  }
  return restored;
}

/** Merges plans and sessions by id and takes over the setup and settings, all or nothing. */
export async function restoreBackup(
  store: Store,
  backup: Backup,
  onProgress?: OnProgress,
): Promise<Restored | 'damaged'> {
  try {
    return await store.write((db) => merge(db, backup, onProgress));
  } catch (error) {
    if (error instanceof DamagedBackupError) return 'damaged';
    throw error;
  }
}
