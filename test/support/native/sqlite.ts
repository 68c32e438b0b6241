// Stub for op-sqlite, backed by real SQLite through sql.js.
import initSqlJs from 'sql.js';

import { checkFreeSpace, checkWrite, faults } from './faults';

export const sqlite = { database: null, location: null };

export async function resetSqlite() {
  const { Database } = await initSqlJs();
  sqlite.database?.close();
  sqlite.database = new Database();
}

/** A new connection sees no uncommitted changes, and has foreign keys off. */
function resetConnection() {
  sqlite.database.run('savepoint reconnect; rollback; pragma foreign_keys = off');
}

async function executeRaw(statement, params) {
  if (faults.isKilled) throw new Error('The process was killed');
  if (/^(insert|update|delete|create|commit)/i.test(statement)) {
    checkWrite();
    checkFreeSpace();
  }
  return { rawRows: sqlite.database.exec(statement, params)[0]?.values };
}

export async function openAsync({ location }) {
  sqlite.location = location;
  resetConnection();
  return { executeRaw };
}

/** The first column of each row. Bypasses fault injection. */
export function queryColumn(statement) {
  return (sqlite.database.exec(statement)[0]?.values ?? []).map(([value]) => value);
}

/** Every row of every table, for comparing whole databases. */
export function dumpDatabase() {
  const tables = queryColumn("select name from sqlite_master where type = 'table'");
  return Object.fromEntries(
    tables.map((table) => [table, sqlite.database.exec(`select * from ${table}`)[0]?.values ?? []]),
  );
}
