import { sql } from 'drizzle-orm/sql';

import type { Db } from './db';

export class NewerDatabaseError extends Error {}

/** Applies, each in one transaction, the migrations that SQLite's `user_version` says are missing. */
export async function migrate(db: Db, migrations: readonly string[][]): Promise<void> {
  const [version] = await db.get<[number]>(sql`pragma user_version`);
  if (version > migrations.length) throw new NewerDatabaseError();

  for (const [index, statements] of migrations.entries()) {
    if (index < version) continue;
    await db.transaction(async (tx) => {
      for (const statement of statements) await tx.run(sql.raw(statement));
      await tx.run(sql.raw(`pragma user_version = ${index + 1}`));
    });
  }
}
