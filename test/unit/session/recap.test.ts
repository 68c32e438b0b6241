import { getLoggedSeconds, listMediaFiles } from '../../support/appHarness';
import { getAudiblePlayers, unplugHeadphones } from '../../support/native/audioPlayer';
import { microphone } from '../../support/native/audioRecorder';
import { camera } from '../../support/native/camera';
import { faults } from '../../support/native/faults';
import { disk, listFiles } from '../../support/native/fileSystem';
import { queryColumn } from '../../support/native/sqlite';
import { backgroundApp, continueSession, startAtRecap } from '../../support/sessionHarness';
import { advanceTime } from '../../support/stubbedPhone';

const INTERRUPTIONS = {
  Pause: (session) => session.sendEvent('PAUSE'),
  backgrounding: () => backgroundApp(60),
  'an audio interruption': () => unplugHeadphones(),
};

function getRecordingDurations() {
  return queryColumn('select duration_sec from recordings');
}

describe('automatic start', () => {
  test('counts in 10 s after the camera is ready', async () => {
    const session = await startAtRecap();
    await session.waitForState('getReady');
    await advanceTime(9.9);
    expect(session.stateName).toBe('getReady');
    await advanceTime(0.1);
    expect(session.stateName).toBe('countIn');
  });

  test('can be cancelled', async () => {
    const session = await startAtRecap();
    await session.waitForState('getReady');
    await session.sendEvent('WAIT');
    await advanceTime(60);
    expect(session.stateName).toBe('waiting');
  });

  test('is disabled in a session that is continued at the recap', async () => {
    await (await startAtRecap()).killProcess();
    const session = await continueSession();
    await advanceTime(60);
    expect(session.stateName).toBe('waiting');
  });

  test('is disabled by the setting', async () => {
    const session = await startAtRecap({ settings: { recapAutoStart: false } });
    await advanceTime(60);
    expect(session.stateName).toBe('waiting');
  });

  test('is disabled by low storage, which does not block a manual start', async () => {
    disk.freeBytes = 199e6;
    const session = await startAtRecap();
    await advanceTime(60);
    expect(session).toMatchObject({ stateName: 'waiting', context: { storageLow: true } });
    await session.sendEvent('START');
    expect(session.stateName).toBe('countIn');
  });
});

describe('takes', () => {
  test('all takes count in one row, and only the last is stored', async () => {
    const session = await startAtRecap();
    await session.recordTake(40);
    await session.sendEvent('RERECORD');
    await session.recordTake(50);
    await session.sendEvent('KEEP');
    expect(getLoggedSeconds()).toEqual([300, 30, 60, 30, 60, 90]);
    expect(getRecordingDurations()).toEqual([50]);
  });

  test('Discard deletes the take and completes the session', async () => {
    const session = await startAtRecap({ trackSec: null });
    await session.recordTake(10);
    await session.sendEvent('DISCARD');
    expect(listMediaFiles()).toEqual([]);
    expect(await session.readLog()).toMatchObject({ totalSec: 490, status: 'completed' });
  });

  test.each([0, 8])(
    'with %i count-in beats, the click lasts until the time limit',
    async (countInBeats) => {
      const session = await startAtRecap({ config: { recapMaxSec: 60, bpm: 30, countInBeats } });
      await session.waitForState('recording');
      await advanceTime(59.9);
      expect(getAudiblePlayers()).toMatchObject([{ name: 'clicks.wav' }]);
      await session.waitForState('review');
      expect(getRecordingDurations()).toEqual([60]);
    },
  );

  test.each(Object.keys(INTERRUPTIONS))('%s during the count-in returns to prep', async (name) => {
    const session = await startAtRecap();
    await session.waitForState('countIn');
    await advanceTime(2.4);
    await INTERRUPTIONS[name](session);
    await advanceTime(30);
    expect(session.stateName).toBe('waiting');
    expect(getRecordingDurations()).toEqual([]);
  });

  test.each(Object.keys(INTERRUPTIONS))('%s during a take opens review', async (name) => {
    const session = await startAtRecap();
    await session.waitForState('recording');
    await advanceTime(20);
    await INTERRUPTIONS[name](session);
    await session.waitForState('review');
    expect(getRecordingDurations()).toEqual([20]);
  });

  test('End during a take keeps it', async () => {
    const session = await startAtRecap();
    await session.waitForState('recording');
    await advanceTime(20);
    await session.sendEvent('END');
    await session.waitForState('summary');
    expect(getRecordingDurations()).toEqual([20]);
    expect(await session.readLog()).toMatchObject({ totalSec: 500, status: 'ended_early' });
  });

  test('a take survives a kill during review', async () => {
    const session = await startAtRecap();
    await session.recordTake(12);
    await session.killProcess();
    const continuedSession = await continueSession();
    expect(continuedSession.stateName).toBe('review');
    expect(listMediaFiles()).toContain(continuedSession.context.recording.localPath);
  });

  test('a take that cannot be written is reported, and the session is still logged', async () => {
    const session = await startAtRecap();
    await session.waitForState('recording');
    await advanceTime(10);
    faults.isDiskFull = true;
    await session.sendEvent('STOP');
    await advanceTime(5);
    expect(session.emittedTypes).toEqual(['takeNotSaved']);
    expect((await session.readLog()).totalSec).toBe(490);
    expect(listFiles('Caches/Camera')).toEqual([]);
  });
});

describe('permissions and hardware', () => {
  test.each(['camera', 'microphone'])('a denied %s leaves the camera unmounted', async (name) => {
    camera.permissions[name] = false;
    const session = await startAtRecap();
    await advanceTime(30);
    expect(session.stateName).toBe('denied');
    expect(camera.view).toBeNull();
  });

  test('permissions are read, not requested, on return from the system settings', async () => {
    camera.permissions.camera = false;
    const session = await startAtRecap();
    await session.waitForState('denied');
    const requestCount = camera.permissionRequestCount;
    camera.permissions.camera = true;
    await backgroundApp(20);
    await session.waitForState('waiting');
    expect(camera.permissionRequestCount).toBe(requestCount);
  });

  test('an audio-only take can be chosen when the camera is denied', async () => {
    camera.permissions.camera = false;
    const session = await startAtRecap();
    await session.waitForState('denied');
    await session.sendEvent('AUDIO_ONLY');
    await session.recordTake(5);
    expect(session.context.recording.medium).toBe('audio');
  });

  test('a phone without a camera falls back to audio', async () => {
    camera.lenses = [];
    const session = await startAtRecap();
    await session.recordTake(5);
    expect(session.context.recording.medium).toBe('audio');
  });

  test('opening can be retried after both camera and microphone fail', async () => {
    camera.lenses = [];
    microphone.isAvailable = false;
    const session = await startAtRecap();
    await session.waitForState('failed');
    microphone.isAvailable = true;
    await session.sendEvent('REOPEN_CAMERA');
    await advanceTime(2);
    expect(session.stateName).toBe('getReady');
  });
});
