import { readBackup } from '../../../src/domain/backupFile';
import { readPlanFile } from '../../../src/domain/planFile/read';
import { writePlanFile } from '../../../src/domain/planFile/write';
import { logOf } from '../../../src/session/logbook';
import { readPlans, savePlan } from '../../../src/store/plans';
import { deleteRecording } from '../../../src/store/recordings';
import { restoreBackup } from '../../../src/store/restore';
import { deleteSession } from '../../../src/store/sessions';
import { deleteTrack } from '../../../src/store/tracks';
import {
  addTestRecording,
  getLoggedSeconds,
  importTestTrack,
  launchApp,
  listCacheFiles,
  listMediaFiles,
  listReferencedPaths,
  relaunchApp,
} from '../../support/appHarness';
import { createTwoRoundConfig } from '../../support/configs';
import { createPlan, createSessionLog, serializeBackup } from '../../support/history';
import { faults, hasFaultOccurred, scheduleFault } from '../../support/native/faults';
import { dumpDatabase, queryColumn } from '../../support/native/sqlite';
import { prepareSession, startPreparedSession } from '../../support/sessionHarness';
import { advanceTime, reinstallApp } from '../../support/stubbedPhone';

function ignoreError() {}

describe.each(['fail', 'kill'])('with a %s injected at each write in turn', (faultKind) => {
  /** Repeats `arrange`, `act`, a relaunch and `verify`, until `act` has no more writes to fault. */
  async function injectAtEachWrite({ arrange = launchApp, act, verify }) {
    for (let writeIndex = 0; ; writeIndex++) {
      await reinstallApp();
      const fixture = await arrange();
      scheduleFault(faultKind, writeIndex);
      const result = await act(fixture);
      if (!hasFaultOccurred()) return expect(writeIndex).toBeGreaterThan(1);

      const { store } = await relaunchApp();
      expect(listMediaFiles()).toEqual(listReferencedPaths());
      expect(listCacheFiles()).toEqual([]);
      await verify({ store, fixture, result });
    }
  }

  /** Runs a session with two takes, and returns the seconds practised before any kill. */
  async function runSessionWithRerecord(services) {
    const session = await startPreparedSession(services);
    const reviewAnswers = ['RERECORD', 'KEEP'];
    for (let step = 0; step < 100 && !faults.isKilled; step++) {
      if (session.stateName === 'review') await session.sendEvent(reviewAnswers.shift());
      else await advanceTime(1);
    }
    const practisedSec = logOf(session.context).totalSec;
    await session.killProcess();
    return practisedSec;
  }

  test('a session loses at most 5 s, and duplicates nothing', () =>
    injectAtEachWrite({
      arrange: () =>
        prepareSession({
          config: { warmupSec: 7, recapMaxSec: 7 },
          piece: { listenSec: 3, practiceSec: 11, rounds: 1 },
        }),
      act: runSessionWithRerecord,
      verify({ result: practisedSec }) {
        const loggedSec = getLoggedSeconds().reduce((sum, sec) => sum + sec, 0);
        expect(loggedSec).toBeGreaterThanOrEqual(practisedSec - 5);
        expect(loggedSec).toBeLessThanOrEqual(practisedSec);
        expect(queryColumn('select total_sec from sessions')).toEqual(loggedSec ? [loggedSec] : []);
      },
    }));

  test('an audio import adds nothing', () =>
    injectAtEachWrite({
      act: ({ store }) => importTestTrack(store).catch(ignoreError),
      verify: () => expect(listMediaFiles()).toEqual([]),
    }));

  test('a plan import leaves the plan that it would overwrite', () =>
    injectAtEachWrite({
      async arrange() {
        const { store } = await launchApp();
        return { store, originalPlan: await savePlan(store, createPlan('Exam prep')) };
      },
      act({ store }) {
        const planFile = writePlanFile(createPlan('Exam prep', createTwoRoundConfig({ bpm: 99 })));
        return savePlan(store, readPlanFile(Buffer.from(planFile), 'Recap').plan).catch(
          ignoreError,
        );
      },
      async verify({ store, fixture }) {
        expect(await store.read(readPlans)).toEqual([fixture.originalPlan]);
      },
    }));

  async function launchWithRecording() {
    const { store } = await launchApp();
    return { store, recording: await addTestRecording(store) };
  }

  test('deleting a session removes all of its rows or none', () =>
    injectAtEachWrite({
      arrange: launchWithRecording,
      act: ({ store, recording }) => deleteSession(store, recording.sessionId).catch(ignoreError),
      verify() {
        const sessionCount = queryColumn('select id from sessions').length;
        expect(getLoggedSeconds()).toHaveLength(5 * sessionCount);
        expect(listMediaFiles()).toHaveLength(sessionCount);
      },
    }));

  test('deleting a recording keeps its session', () =>
    injectAtEachWrite({
      arrange: launchWithRecording,
      act: ({ store, recording }) => deleteRecording(store, recording.id).catch(ignoreError),
      verify: () => expect(queryColumn('select total_sec from sessions')).toEqual([480]),
    }));

  test('deleting a track leaves no plan that refers to it', () =>
    injectAtEachWrite({
      async arrange() {
        const { store } = await launchApp();
        const { id: audioId } = await importTestTrack(store);
        await savePlan(store, createPlan('Exam prep', createTwoRoundConfig({}, { audioId })));
        return { store, audioId };
      },
      act: ({ store, audioId }) => deleteTrack(store, audioId).catch(ignoreError),
      async verify({ store }) {
        const [plan] = await store.read(readPlans);
        const [expectedId = null] = queryColumn('select id from audio_refs');
        expect(plan.config.pieces[0].audioId).toBe(expectedId);
      },
    }));

  test('a restore changes nothing', () => {
    const backupText = serializeBackup({
      config: createTwoRoundConfig(),
      plans: [createPlan('Exam prep')],
      sessions: Array.from({ length: 300 }, () => createSessionLog('2026-05-04')),
    });
    return injectAtEachWrite({
      arrange: async () => ({ ...(await launchWithRecording()), originalDump: dumpDatabase() }),
      act: ({ store }) =>
        restoreBackup(store, readBackup(Buffer.from(backupText))).catch(ignoreError),
      verify: ({ fixture }) => expect(dumpDatabase()).toEqual(fixture.originalDump),
    });
  });
});
