import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm/sql';

import type { Device } from '../device/device';
import type { Config } from '../domain/config';
import { connect, type Db } from './db';
import { migrate } from './migrate';
import migrations from './migrations/statements.json';

type StoreDevice = Pick<Device, 'openSqlite' | 'now' | 'newId' | 'media' | 'temp' | 'audio'>;

/** Work on the database runs one piece at a time, so `read` and `write` must never nest. */
export interface Store {
  device: StoreDevice;
  /** The setup until the learner saves one. */
  defaultConfig: Config;
  read: <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;
  /** All or nothing. */
  write: <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;
}

export async function openStore(
  device: StoreDevice,
  defaultConfig: Config,
  onWrite?: () => void,
): Promise<Store> {
  const db = connect(await device.openSqlite());
  // Foreign keys come on only afterwards, or a migration that rebuilds a table would cascade.
  await migrate(db, migrations);
  await db.run(sql`pragma foreign_keys = on`);

  // With one connection, any statement sent during a transaction would become part of it.
  const lock = new Mutex();
  return {
    device,
    defaultConfig,
    read: (work) => lock.runExclusive(() => work(db)),
    async write(work) {
      const result = await lock.runExclusive(() => db.transaction(work));
      onWrite?.();
      return result;
    },
  };
}

export function timestamp({ device }: Store): string {
  return new Date(device.now()).toISOString();
}

export interface Page {
  offset: number;
  limit: number;
}
