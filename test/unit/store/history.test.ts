import { exportCsv } from '../../../src/store/exports';
import { readNoteForNextTime, readSession, readTempos } from '../../../src/store/history';
import { readPreviousTake } from '../../../src/store/recordings';
import { deleteSession, insertSessions } from '../../../src/store/sessions';
import { addTestRecording, launchApp, listMediaFiles } from '../../support/appHarness';
import { createTwoRoundConfig } from '../../support/configs';
import { createSessionLog } from '../../support/history';
import { disk } from '../../support/native/fileSystem';
import { advanceTime } from '../../support/stubbedPhone';

const WEEK = { from: '2027-01-11', to: '2027-01-17' };

let store;

beforeEach(async () => {
  ({ store } = await launchApp());
});

function insertLogs(...logs) {
  return store.write((db) => insertSessions(db, logs));
}

test.each(['007', '1e3', 'null', '{"a":1}', '🎻', 'Bach, "Air"'])(
  'the phase name %s is read back as text',
  async (name) => {
    const log = createSessionLog('2027-01-12', createTwoRoundConfig({ warmupName: name }));
    await insertLogs(log);
    expect(await store.read((db) => readSession(db, log.id))).toEqual(log);
  },
);

test('deleting a session deletes its video file', async () => {
  const { sessionId } = await addTestRecording(store);
  await deleteSession(store, sessionId);
  expect(listMediaFiles()).toEqual([]);
});

test('the tempo of a day is the fastest practice click of each piece', async () => {
  const config = createTwoRoundConfig({ warmupBpm: 200 }, { practiceBpm: 60, bpmStep: 6 });
  await insertLogs(createSessionLog('2027-01-12', config));
  expect(await store.read((db) => readTempos(db, WEEK))).toEqual([
    { localDate: '2027-01-12', phaseName: 'Etude', bpm: 66 },
  ]);
});

test('the previous take is the latest earlier one of the same piece', async () => {
  const recordings = [];
  for (const phaseName of ['Bach', 'Bach', 'Kreutzer', 'Bach', 'Bach']) {
    const log = createSessionLog('2027-01-12', createTwoRoundConfig({}, { phaseName }));
    recordings.push(await addTestRecording(store, log));
    await advanceTime(60);
  }
  expect(await store.read((db) => readPreviousTake(db, recordings[3].id))).toMatchObject(
    recordings[1],
  );
});

describe('the note for next time', () => {
  beforeEach(() => insertLogs(createSessionLog('2027-01-11', undefined, { note: 'Slower' })));

  test('survives a session that ended early', async () => {
    await insertLogs(createSessionLog('2027-01-12', undefined, { status: 'ended_early' }));
    expect(await store.read(readNoteForNextTime)).toBe('Slower');
  });

  test('is cleared by a completed session', async () => {
    await insertLogs(createSessionLog('2027-01-12'));
    expect(await store.read(readNoteForNextTime)).toBeNull();
  });
});

describe('CSV export', () => {
  beforeEach(() =>
    insertLogs(
      ...['2027-01-18', '2027-01-17', '2027-01-10', '2027-01-11'].map((date) =>
        createSessionLog(date),
      ),
    ),
  );

  test('contains the sessions of the range, oldest first', async () => {
    const { uri } = await exportCsv(store, WEEK);
    const dates = disk.files
      .get(uri)
      .toString()
      .match(/2027-01-\d\d/g);
    expect([...new Set(dates)]).toEqual(['2027-01-11', '2027-01-17']);
  });

  test('of everything is named by the first and last dates', async () => {
    expect((await exportCsv(store)).name).toBe('practice_2027-01-10_2027-01-18.csv');
  });

  test('of an empty range is null', async () => {
    expect(await exportCsv(store, { from: '2026-01-05', to: '2026-01-11' })).toBeNull();
  });
});
