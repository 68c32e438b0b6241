import { eq } from 'drizzle-orm/sql';

import type { TempFile } from '../device/files';
import { type Db, insertRows } from './db';
import { looseFiles } from './schema';
import type { Store } from './store';

// A file and its row cannot change in one step. So a path is listed as loose for as long as its file
// may exist without a row, and whatever a kill leaves on that list is removed at the next launch.
// No row ever points at a missing file, and no file that is not on the list is ever touched.

async function removeLoose(store: Store, paths: readonly string[]): Promise<void> {
  try {
    for (const path of paths) {
      await store.device.media.remove(path);
      await store.write((db) => db.delete(looseFiles).where(eq(looseFiles.path, path)));
    }
  } catch {
    // The rest stay on the list for the next launch.
  }
}

/** Moves a file into the app's folder and adds its row. If either fails, neither remains. */
export async function keepFile<Row>(
  store: Store,
  file: TempFile,
  path: string,
  addRow: (db: Db, sizeBytes: number) => Promise<Row>,
): Promise<Row> {
  try {
    await store.write((db) => db.insert(looseFiles).values({ path }));
    const sizeBytes = await store.device.media.keep(file, path);
    return await store.write(async (db) => {
      await db.delete(looseFiles).where(eq(looseFiles.path, path));
      return addRow(db, sizeBytes);
    });
  } catch (error) {
    store.device.temp.remove(file);
    await removeLoose(store, [path]);
    throw error;
  }
}

/** Deletes rows, and then the files at the paths that `deleteRows` returns. */
export async function deleteWithFiles(
  store: Store,
  deleteRows: (db: Db) => Promise<{ localPath: string }[]>,
): Promise<void> {
  const loose = await store.write(async (db) => {
    const rows = (await deleteRows(db)).map(({ localPath }) => ({ path: localPath }));
    await insertRows(db, looseFiles, rows);
    return rows;
  });
  await removeLoose(
    store,
    loose.map(({ path }) => path),
  );
}

/** For the launch, when no file is on its way in. */
export async function sweepLooseFiles(store: Store): Promise<void> {
  const loose = await store.read((db) => db.select().from(looseFiles));
  await removeLoose(
    store,
    loose.map(({ path }) => path),
  );
}
