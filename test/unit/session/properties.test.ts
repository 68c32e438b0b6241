import fc from 'fast-check';

import { listCacheFiles, listMediaFiles, listReferencedPaths } from '../../support/appHarness';
import {
  getAudiblePlayers,
  getUnreleasedPlayers,
  unplugHeadphones,
} from '../../support/native/audioPlayer';
import { microphone } from '../../support/native/audioRecorder';
import { audioSession } from '../../support/native/audioSession';
import { camera } from '../../support/native/camera';
import { wakeLock } from '../../support/native/keepAwake';
import { speechEngine } from '../../support/native/speech';
import { setAppState } from '../../support/native/system';
import { backgroundApp, shiftClock, startSession } from '../../support/sessionHarness';
import { advanceTime, flushPromises, reinstallApp } from '../../support/stubbedPhone';

const CONTROL_EVENTS = [
  ...['PAUSE', 'RESUME', 'SKIP', 'STRIKE_ABSENCE', 'ACCEPT_ABSENCE'],
  ...['START', 'WAIT', 'STOP', 'FLIP_CAMERA', 'REOPEN_CAMERA', 'RERECORD', 'KEEP', 'DISCARD'],
];

const COMMANDS = {
  sendEvent: (session, type) => session.sendEvent(type),
  advanceTime: (_session, seconds) => advanceTime(seconds),
  backgroundApp: (_session, seconds) => backgroundApp(seconds),
  setAppState: (_session, state) => setAppState(state),
  shiftClock: (_session, seconds) => shiftClock(seconds),
  unplugHeadphones,
};

const commandArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.tuple(fc.constant('sendEvent'), fc.constantFrom(...CONTROL_EVENTS)) },
  {
    weight: 6,
    arbitrary: fc.tuple(fc.constant('advanceTime'), fc.constantFrom(0.1, 0.5, 1.2, 2.5, 7, 16)),
  },
  fc.tuple(fc.constant('backgroundApp'), fc.integer({ min: 0, max: 600 })),
  fc.tuple(fc.constant('setAppState'), fc.constantFrom('active', 'inactive')),
  fc.tuple(fc.constant('shiftClock'), fc.constantFrom(-3600, -2, 100)),
  fc.constant(['unplugHeadphones']),
);

const scenarioArbitrary = fc.record({
  initialSec: fc.constantFrom(1, 295, 475, 480),
  commands: fc.array(commandArbitrary, { maxLength: 40, size: 'max' }),
});

/** Runs random commands followed by End, and passes the ended session to `verifySession`. */
function assertForAnyScenario(verifySession) {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ initialSec, commands }) => {
    await reinstallApp();
    const session = await startSession({ config: { recapMaxSec: 60 }, piece: { practiceBpm: 90 } });
    try {
      shiftClock(initialSec);
      await session.sendEvent('WAKE');
      for (const [name, argument] of commands) await COMMANDS[name](session, argument);
      await endSession(session);
      await verifySession(session);
    } finally {
      await session.killProcess();
    }
  });
  return fc.assert(property);
}

async function endSession(session) {
  await session.sendEvent('END');
  setAppState('active');
  await advanceTime(15);
}

async function expectResourcesReleased(session) {
  expect(session.stateName).toBe('summary');
  expect(getAudiblePlayers()).toEqual([]);
  expect(speechEngine.queue).toEqual([]);
  expect(camera.view).toBeNull();
  expect(wakeLock.isHeld).toBe(false);
  expect(audioSession.mode.allowsRecording).toBe(false);
  expect(listMediaFiles()).toEqual(listReferencedPaths());

  // The silent player that holds the audio session lives until the learner leaves Summary.
  session.actor.stop();
  await flushPromises();
  expect(getUnreleasedPlayers()).toEqual([]);
  expect(listCacheFiles()).toEqual([]);
}

describe('under any order of controls and absences', () => {
  test('the total is the sum of its rows', () =>
    assertForAnyScenario(async (session) => {
      const { totalSec, phases } = await session.readLog();
      expect(totalSec).toBe(phases.reduce((sum, { actualSec }) => sum + actualSec, 0));
    }));

  test('no timed phase logs more than planned', () =>
    assertForAnyScenario(async (session) => {
      const { phases } = await session.readLog();
      const overruns = phases.filter(
        (phase) => phase.kind !== 'recap' && phase.actualSec > phase.plannedSec,
      );
      expect(overruns).toEqual([]);
    }));

  test('End releases every resource', () => assertForAnyScenario(expectResourcesReleased));
});

describe('End reaches Summary and releases every resource', () => {
  async function stopTake(session) {
    await session.finishRounds();
    await session.waitForState('recording');
    await session.sendEvent('STOP');
  }

  const finishRounds = (session) => session.finishRounds();

  const STATE_TRIGGERS = {
    warmup: () => advanceTime(0.5),
    listen: () => advanceTime(300.5),
    practice: () => advanceTime(330.5),
    paused: (session) => session.sendEvent('PAUSE'),
    away: () => setAppState('background'),
    announcing: finishRounds,
    opening: finishRounds,
    getReady: finishRounds,
    countIn: finishRounds,
    recording: finishRounds,
    waiting: () => backgroundApp(600),
    saving: stopTake,
    review: stopTake,
    async suspended(session) {
      await session.finishRounds();
      setAppState('inactive');
    },
    async denied(session) {
      camera.permissions.camera = false;
      await session.finishRounds();
    },
    async failed(session) {
      camera.lenses = [];
      microphone.isAvailable = false;
      await session.finishRounds();
    },
  };

  test.each(Object.keys(STATE_TRIGGERS))('from %s', async (stateName) => {
    const session = await startSession({ piece: { practiceBpm: 90 } });
    await STATE_TRIGGERS[stateName](session);
    await session.waitForState(stateName);
    await endSession(session);
    await expectResourcesReleased(session);
  });
});
