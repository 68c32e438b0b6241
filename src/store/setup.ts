import { dequal } from 'dequal';
import { eq } from 'drizzle-orm/sql';

import type { Config } from '../domain/config';
import type { Db } from './db';
import { ONLY_ROW, plans, setup } from './schema';
import type { Store } from './store';

export interface Setup {
  config: Config;
  planId: string | null;
  planName: string | null;
}

/**
 * Undefined until a setup has been saved. `planId` and `planName` are null unless the setup still
 * equals the plan that it was applied from.
 */
export async function readSavedSetup(db: Db): Promise<Setup | undefined> {
  const row = await db
    .select({
      config: setup.config,
      planId: setup.planId,
      planName: plans.name,
      planConfig: plans.config,
    })
    .from(setup)
    .leftJoin(plans, eq(plans.id, setup.planId))
    .get();
  if (!row) return undefined;
  const { planConfig, ...saved } = row;
  return dequal(saved.config, planConfig) ? saved : { ...saved, planId: null, planName: null };
}

export async function writeSetup(db: Db, config: Config, planId: string | null): Promise<void> {
  await db
    .insert(setup)
    .values({ id: ONLY_ROW, config, planId })
    .onConflictDoUpdate({ target: setup.id, set: { config, planId } });
}

export async function loadSetup(store: Store): Promise<Setup> {
  const saved = await store.read(readSavedSetup);
  return saved ?? { config: store.defaultConfig, planId: null, planName: null };
}

/** A changed setup no longer counts as its plan. An unchanged one still does. */
export async function saveSetup(store: Store, config: Config): Promise<void> {
  const current = await loadSetup(store);
  if (!dequal(config, current.config)) await store.write((db) => writeSetup(db, config, null));
}

/** Whether the setup has edits that no plan holds, which applying a plan would lose. */
export async function setupIsUnsaved(store: Store): Promise<boolean> {
  const { config, planId } = await loadSetup(store);
  if (planId !== null || dequal(config, store.defaultConfig)) return false;
  const held = await store.read((db) => db.select({ config: plans.config }).from(plans));
  return !held.some((plan) => dequal(plan.config, config));
}
