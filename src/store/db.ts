import { sql } from 'drizzle-orm/sql';
import type { BaseSQLiteDatabase, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import { getTableColumns } from 'drizzle-orm/utils';

import type { Sqlite, SqlValue } from '../device/sqlite';

/** The database, or a transaction on it. */
export type Db = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

// Drizzle's own op-sqlite driver commits before its transactions have run, hence the proxy.
export function connect(sqlite: Sqlite): Db {
  return drizzle(
    async (statement, params: SqlValue[], method) => {
      const rows = await sqlite(statement, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // The proxy heeds `casing` only in third place.
    undefined,
    { casing: 'snake_case' },
  );
}

/**
 * Inserts any number of rows. They travel as one JSON parameter, which is many times faster than a
 * parameter for each value, and has no limit on their count.
 */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  const values = Object.keys(getTableColumns(table)).map((key) => sql`value ->> ${key}`);
  await db
    .insert(table)
    .select(sql`select ${sql.join(values, sql`, `)} from json_each(${JSON.stringify(rows)})`);
}
