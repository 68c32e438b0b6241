import { openAsync } from '@op-engineering/op-sqlite';

import type { Sqlite } from '../device/sqlite';

/** `location` is a plain path. op-sqlite throws on one that is present but undefined. */
export async function openSqlite(place: { location?: string }): Promise<Sqlite> {
  const db = await openAsync({ name: 'practice.sqlite', ...place });
  return async (sql, params = []) => (await db.executeRaw(sql, params)).rawRows ?? [];
}
