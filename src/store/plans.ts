import { eq } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import { matchAudio, type Matched, usesTrack } from '../domain/audioRef';
import type { Config } from '../domain/config';
import { freeName, nameKey } from '../domain/names';
import type { Plan, PlanContent } from '../domain/plan';
import type { Db } from './db';
import { readLibrary } from './library';
import { audioHints, plans } from './schema';
import { writeSetup } from './setup';
import { type Page, type Store, timestamp } from './store';

const { nameKey: keyColumn, ...planColumns } = getTableColumns(plans);

/** By name. */
export function readPlans(db: Db, page?: Page): Promise<Plan[]> {
  const query = db.select(planColumns).from(plans).orderBy(keyColumn);
  return page ? query.limit(page.limit).offset(page.offset) : query;
}

export function readPlan(db: Db, id: string): Promise<Plan | undefined> {
  return db.select(planColumns).from(plans).where(eq(plans.id, id)).get();
}

export function readPlanNamed(db: Db, name: string): Promise<Plan | undefined> {
  return db
    .select(planColumns)
    .from(plans)
    .where(eq(keyColumn, nameKey(name)))
    .get();
}

/** The name, numbered if a plan has it already. */
export async function readFreePlanName(db: Db, name: string): Promise<string> {
  if (!(await readPlanNamed(db, name))) return name;
  const rows = await db.select({ key: keyColumn }).from(plans);
  return freeName(name, new Set(rows.map(({ key }) => key)));
}

export async function writePlan(db: Db, plan: Plan): Promise<void> {
  const row = { ...plan, nameKey: nameKey(plan.name) };
  await db.insert(plans).values(row).onConflictDoUpdate({ target: plans.id, set: row });
}

/** Adds a plan, or overwrites the one that has its name. */
export function savePlan(store: Store, { name, config }: PlanContent): Promise<Plan> {
  const now = timestamp(store);
  return store.write(async (db) => {
    const earlier = (await readPlanNamed(db, name)) ?? { id: store.device.newId(), createdAt: now };
    const plan = { ...earlier, name, config, updatedAt: now };
    await writePlan(db, plan);
    return plan;
  });
}

/** A track that is removed from a plan may have been a wrong pick, so its hint is unmapped. */
async function deleteDetachedHints(db: Db, before: Config, after: Config): Promise<void> {
  for (const { audioId, audioFileName } of before.pieces) {
    const isDetached = !usesTrack(after, audioId);
    if (isDetached && audioFileName !== null) {
      await db.delete(audioHints).where(eq(audioHints.hintKey, nameKey(audioFileName)));
    }
  }
}

export function changePlan(store: Store, id: string, changes: Partial<PlanContent>): Promise<void> {
  return store.write(async (db) => {
    const plan = await readPlan(db, id);
    if (!plan) return;
    if (changes.config) await deleteDetachedHints(db, plan.config, changes.config);
    await writePlan(db, { ...plan, ...changes, updatedAt: timestamp(store) });
  });
}

export async function deletePlan(store: Store, id: string): Promise<void> {
  await store.write((db) => db.delete(plans).where(eq(plans.id, id)));
}

/** Resolves the audio hints of `plan` against the current library, and copies it into the setup. */
export function applyPlan(store: Store, plan: Plan): Promise<Matched> {
  return store.write(async (db) => {
    const matched = matchAudio(plan.config, await readLibrary(db));
    await writePlan(db, { ...plan, config: matched.config });
    await writeSetup(db, matched.config, plan.id);
    return matched;
  });
}
