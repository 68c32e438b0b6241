import { readBackup } from '../../../src/domain/backupFile';
import { exportBackup } from '../../../src/store/exports';
import { applyPlan, changePlan, readPlans, savePlan } from '../../../src/store/plans';
import { restoreBackup } from '../../../src/store/restore';
import { saveSession } from '../../../src/store/sessions';
import { writeSettings } from '../../../src/store/settings';
import { addTestRecording, launchApp } from '../../support/appHarness';
import { createTwoRoundConfig } from '../../support/configs';
import { createPlan, createSessionLog, serializeBackup } from '../../support/history';
import { disk } from '../../support/native/fileSystem';
import { dumpDatabase, queryColumn } from '../../support/native/sqlite';
import { reinstallApp } from '../../support/stubbedPhone';

const CONFIG_WITH_ALL_OPTIONS = createTwoRoundConfig(
  { warmupBpm: 72 },
  {
    passageStartSec: 10,
    passageEndSec: 30.5,
    speedPercent: 70,
    speedStepPercent: 15,
    practiceBpm: 60,
    bpmStep: 4,
    beatsPerBar: 3,
    note: 'Line one\nLine two 🎻',
  },
);
const PLAN = createPlan('Exam prep');
const BACKUP_TEXT = serializeBackup({
  plans: [PLAN],
  sessions: [createSessionLog('2026-05-04'), createSessionLog('2026-05-05')],
});

let store;

beforeEach(async () => {
  ({ store } = await launchApp());
});

function restoreContent(content) {
  return restoreBackup(store, readBackup(Buffer.from(content)));
}

test('a backup restored on a clean install reproduces the database', async () => {
  const reflection = { rating: 4, note: 'Slower' };
  await applyPlan(store, await savePlan(store, createPlan('练习', CONFIG_WITH_ALL_OPTIONS)));
  await saveSession(
    store,
    createSessionLog('2027-01-12', CONFIG_WITH_ALL_OPTIONS, reflection),
    null,
  );
  await store.write((db) =>
    writeSettings(db, { dailyAimMin: 45, learnerName: 'Mia', csvSemicolons: true }),
  );
  const expectedDump = dumpDatabase();
  const backupBytes = disk.files.get((await exportBackup(store)).uri);

  await reinstallApp();
  ({ store } = await launchApp());
  await restoreContent(backupBytes);
  expect(dumpDatabase()).toEqual(expectedDump);
});

test('restoring twice is the same as once', async () => {
  await savePlan(store, createPlan('Exam prep'));
  await restoreContent(BACKUP_TEXT);
  const expectedDump = dumpDatabase();
  expect(await restoreContent(BACKUP_TEXT)).toEqual({ sessions: 0, plans: 0 });
  expect(dumpDatabase()).toEqual(expectedDump);
});

test('existing sessions are kept', async () => {
  await addTestRecording(store);
  await restoreContent(BACKUP_TEXT);
  expect(queryColumn('select local_date from sessions order by 1')).toEqual([
    '2026-05-04',
    '2026-05-05',
    '2027-01-12',
  ]);
});

test('a plan that was edited after the backup keeps its edit', async () => {
  await restoreContent(BACKUP_TEXT);
  await changePlan(store, PLAN.id, { name: 'Recital' });
  await restoreContent(BACKUP_TEXT);
  expect(await store.read(readPlans)).toMatchObject([{ name: 'Recital' }]);
});

test('a different plan with the same name is kept beside the restored one', async () => {
  await savePlan(store, createPlan('EXAM PREP'));
  await restoreContent(BACKUP_TEXT);
  expect(await store.read(readPlans)).toMatchObject([
    { name: 'EXAM PREP' },
    { name: 'Exam prep (2)' },
  ]);
});

test('an invalid last session rolls the whole restore back', async () => {
  const expectedDump = dumpDatabase();
  expect(
    await restoreContent(BACKUP_TEXT.replace('"localDate":"2026-05-05"', '"localDate":"May"')),
  ).toBe('damaged');
  expect(dumpDatabase()).toEqual(expectedDump);
});

test('a byte-order mark and CRLF line endings are accepted', async () => {
  expect(await restoreContent(`\uFEFF${BACKUP_TEXT.replaceAll('\n', '\r\n')}`)).toEqual({
    sessions: 2,
    plans: 1,
  });
});

test.each([
  ['truncated within a line', BACKUP_TEXT.slice(0, -100), 'damaged'],
  ['truncated between lines', BACKUP_TEXT.split('\n').slice(0, 2).join('\n'), 'damaged'],
  ['of a later version', BACKUP_TEXT.replace('"version":1', '"version":2'), 'newer'],
  ['of another format', '{"format":"plan","version":1}', 'notABackup'],
  ['encoded as UTF-16', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le'), 'notText'],
])('a file %s is rejected', (_description, content, expectedReason) => {
  expect(readBackup(Buffer.from(content))).toEqual({ refused: expectedReason });
});
