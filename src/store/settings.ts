import { getTableColumns } from 'drizzle-orm/utils';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Db } from './db';
import { ONLY_ROW, settings } from './schema';

export async function readSettings(db: Db): Promise<Settings> {
  const { id, ...columns } = getTableColumns(settings);
  return (await db.select(columns).from(settings).get()) ?? DEFAULT_SETTINGS;
}

export async function writeSettings(db: Db, changes: Partial<Settings>): Promise<void> {
  await db
    .insert(settings)
    .values({ id: ONLY_ROW, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes });
}
