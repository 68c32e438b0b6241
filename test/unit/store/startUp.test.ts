import { readMigrationFiles } from 'drizzle-orm/migrator';

import { connect } from '../../../src/store/db';
import { migrate } from '../../../src/store/migrate';
import migrations from '../../../src/store/migrations/statements.json';
import {
  addTestRecording,
  createPickedAudio,
  importTestTrack,
  launchApp,
  listCacheFiles,
  listReferencedPaths,
  relaunchApp,
} from '../../support/appHarness';
import { faults } from '../../support/native/faults';
import { moveContainer } from '../../support/native/fileSystem';
import { dumpDatabase, queryColumn, sqlite } from '../../support/native/sqlite';
import { phone } from '../../support/stubbedPhone';

describe('migrations', () => {
  async function applyExtraMigration(statements) {
    return migrate(connect(await phone.openSqlite()), [...migrations, statements]);
  }

  test('the bundled statements match the SQL files', () => {
    const sqlFiles = readMigrationFiles({ migrationsFolder: 'src/store/migrations' });
    expect(migrations).toEqual(sqlFiles.map(({ sql }) => sql.map((statement) => statement.trim())));
  });

  test('a second launch changes no data', async () => {
    await addTestRecording((await launchApp()).store);
    const expectedDump = dumpDatabase();
    expect(await relaunchApp()).toHaveProperty('store');
    expect(dumpDatabase()).toEqual(expectedDump);
  });

  test('rebuilding a table does not cascade to its child rows', async () => {
    await addTestRecording((await launchApp()).store);
    const expectedDump = dumpDatabase();
    await applyExtraMigration([
      'create table new_sessions as select * from sessions',
      'drop table sessions',
      'alter table new_sessions rename to sessions',
    ]);
    expect(dumpDatabase()).toEqual(expectedDump);
    expect(queryColumn('pragma user_version')).toEqual([migrations.length + 1]);
  });

  test('a failing migration is rolled back', async () => {
    await addTestRecording((await launchApp()).store);
    const expectedDump = dumpDatabase();
    await expect(applyExtraMigration(['delete from phase_logs', 'invalid sql'])).rejects.toThrow();
    expect(dumpDatabase()).toEqual(expectedDump);
  });
});

describe('launch', () => {
  test('reports a newer database and deletes no file', async () => {
    createPickedAudio();
    sqlite.database.run('pragma user_version = 99');
    expect(await launchApp()).toBe('newer');
    expect(listCacheFiles()).toHaveLength(1);
  });

  test('reports a database that cannot be opened and deletes no file', async () => {
    createPickedAudio();
    faults.isDiskFull = true;
    expect(await launchApp()).toBe('unreadable');
    expect(listCacheFiles()).toHaveLength(1);
  });

  test('finds every track and video after the container has moved', async () => {
    const { store } = await launchApp();
    await importTestTrack(store);
    await addTestRecording(store);
    moveContainer('file:///Updated');
    await relaunchApp();
    expect(await Promise.all(listReferencedPaths().map(phone.media.locate))).toEqual([
      expect.stringMatching(/^file:\/\/\/Updated\/.+\.wav$/),
      expect.stringMatching(/^file:\/\/\/Updated\/.+\.mov$/),
    ]);
  });
});
