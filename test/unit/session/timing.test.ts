import { readUnfinished } from '../../../src/store/launch';
import { getLoggedSeconds, relaunchApp } from '../../support/appHarness';
import { getAudiblePlayers, unplugHeadphones } from '../../support/native/audioPlayer';
import { faults } from '../../support/native/faults';
import { getSpokenTexts } from '../../support/native/speech';
import { queryColumn } from '../../support/native/sqlite';
import {
  backgroundApp,
  continueSession,
  shiftClock,
  startSession,
} from '../../support/sessionHarness';
import { advanceTime } from '../../support/stubbedPhone';

const DAY_SEC = 24 * 3600;

describe('the phase clock', () => {
  test('changes phase at 300, 330, 390, 420 and 480 s', async () => {
    const session = await startSession({ config: { recapOn: false } });
    const transitions = [];
    for (let elapsedSec = 1; elapsedSec <= 480; elapsedSec++) {
      const previousState = session.stateName;
      await advanceTime(1);
      if (session.stateName !== previousState)
        transitions.push(`${elapsedSec} ${session.stateName}`);
    }
    expect(transitions).toEqual([
      '300 listen',
      '330 practice',
      '390 listen',
      '420 practice',
      '480 summary',
    ]);
  });

  test('logs exactly 480 s when every timer fires 1.3 s late', async () => {
    const session = await startSession({ config: { recapOn: false } });
    while (session.stateName !== 'summary') {
      shiftClock(1.3);
      await jest.advanceTimersToNextTimerAsync();
    }
    expect(await session.readLog()).toMatchObject({ totalSec: 480, status: 'completed' });
  });

  test('keeps counting after the system clock is set back an hour', async () => {
    const session = await startSession();
    await advanceTime(100);
    shiftClock(-3600);
    await advanceTime(1);
    expect(session.remainingSec).toBe(200);
    await advanceTime(10);
    expect(session.remainingSec).toBe(190);
  });
});

describe('controls', () => {
  test('Pause excludes the paused time', async () => {
    const session = await startSession();
    await advanceTime(10);
    await session.sendEvent('PAUSE');
    await advanceTime(600);
    await session.sendEvent('RESUME');
    await advanceTime(5);
    expect(getLoggedSeconds()).toEqual([15]);
  });

  test('Skip logs the time spent', async () => {
    const session = await startSession();
    await advanceTime(42);
    await session.sendEvent('SKIP');
    expect((await session.readLog()).phases[0]).toMatchObject({
      plannedSec: 300,
      actualSec: 42,
      skipped: true,
    });
  });

  test('a double tap on Skip skips one phase', async () => {
    const session = await startSession();
    await session.sendEvent('SKIP');
    await advanceTime(0.2);
    await session.sendEvent('SKIP');
    expect(session.stateName).toBe('listen');
  });

  test('End logs only the phases that were reached', async () => {
    const session = await startSession();
    await advanceTime(345);
    await session.sendEvent('END');
    expect(getLoggedSeconds()).toEqual([300, 30, 15]);
    expect((await session.readLog()).status).toBe('ended_early');
  });

  test('End at 0 s stores no session', async () => {
    const session = await startSession();
    await session.sendEvent('END');
    expect(await session.readLog()).toBeUndefined();
  });

  test('an audio interruption in the foreground pauses the session', async () => {
    const session = await startSession();
    await advanceTime(310);
    unplugHeadphones();
    await advanceTime(1);
    expect(session.stateName).toBe('paused');
  });
});

describe('returning from the background', () => {
  test('catches up across phases, with one cue and the track at the elapsed position', async () => {
    const session = await startSession();
    await advanceTime(290);
    await backgroundApp(110);
    expect(session.remainingSec).toBe(20);
    expect(getSpokenTexts()).toEqual(['Warm-up, Scales', 'Listen, Etude, round 2 of 2']);
    expect(getAudiblePlayers()).toMatchObject([{ currentTime: 10 }]);
  });

  test('leaves a paused session paused', async () => {
    const session = await startSession();
    await advanceTime(10);
    await session.sendEvent('PAUSE');
    await backgroundApp(1000);
    expect(session).toMatchObject({ stateName: 'paused', remainingSec: 290 });
  });

  test('after a day, logs the planned time on the start date and does not record', async () => {
    const session = await startSession();
    await advanceTime(120);
    await backgroundApp(DAY_SEC);
    await advanceTime(60);
    expect(session.stateName).toBe('waiting');
    expect(await session.readLog()).toMatchObject({ totalSec: 480, localDate: '2027-01-13' });
  });

  test.each([true, false])('can exclude a long absence when recapOn is %s', async (recapOn) => {
    const session = await startSession({ config: { recapOn } });
    await advanceTime(120);
    await backgroundApp(DAY_SEC);
    await session.sendEvent('STRIKE_ABSENCE');
    expect(session.stateName).toBe('paused');
    expect(await session.readLog()).toMatchObject({ totalSec: 120, status: 'ended_early' });
  });

  test('does not offer to exclude an absence of five minutes', async () => {
    const session = await startSession();
    await backgroundApp(300);
    expect(session.context.absentFrom).toBeNull();
  });
});

describe('persistence', () => {
  test('a kill at 347 s leaves one session of 345 s after any number of launches', async () => {
    const session = await startSession();
    await advanceTime(347);
    await session.killProcess();
    await relaunchApp();
    await relaunchApp();
    expect(getLoggedSeconds()).toEqual([300, 30, 15]);
    expect(queryColumn('select status from sessions')).toEqual(['ended_early']);
  });

  test('a continued session completes as the same log entry', async () => {
    const session = await startSession({ config: { recapOn: false } });
    await advanceTime(347);
    await session.killProcess();
    await continueSession();
    await advanceTime(135);
    expect(queryColumn('select id from sessions')).toEqual([session.context.run.id]);
    expect(getLoggedSeconds()).toEqual([300, 30, 60, 30, 60]);
  });

  test('a long absence can still be excluded after a kill', async () => {
    const session = await startSession();
    await advanceTime(100);
    await backgroundApp(7200);
    await session.killProcess();
    await (await continueSession()).sendEvent('STRIKE_ABSENCE');
    expect(getLoggedSeconds()).toEqual([100]);
  });

  test('an ended session cannot be continued', async () => {
    const session = await startSession();
    await advanceTime(20);
    await session.sendEvent('END');
    expect(await session.store.read(readUnfinished)).toBeUndefined();
  });

  test('a failed write is reported until a later write succeeds', async () => {
    const session = await startSession();
    faults.isDiskFull = true;
    await advanceTime(5);
    expect(session.context.logFailed).toBe(true);
    faults.isDiskFull = false;
    await advanceTime(5);
    expect(session.context.logFailed).toBe(false);
    expect(getLoggedSeconds()).toEqual([10]);
  });
});
