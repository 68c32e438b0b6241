import { listMediaFiles } from '../../support/appHarness';
import { getAudiblePlayers, playback } from '../../support/native/audioPlayer';
import { getSpokenTexts, speechEngine } from '../../support/native/speech';
import { backgroundApp, startSession } from '../../support/sessionHarness';
import { advanceTime, phone } from '../../support/stubbedPhone';

async function startAtListenPhase(options) {
  const session = await startSession(options);
  await advanceTime(5);
  await session.sendEvent('SKIP');
  return session;
}

describe('reference audio', () => {
  test('stops when the practice phase starts', async () => {
    await startAtListenPhase();
    await advanceTime(29.9);
    expect(getAudiblePlayers()).toHaveLength(1);
    await advanceTime(0.1);
    expect(getAudiblePlayers()).toEqual([]);
  });

  test('restarts in each round', async () => {
    await startAtListenPhase();
    await advanceTime(92);
    expect(getAudiblePlayers()).toMatchObject([{ currentTime: 2 }]);
  });

  test('resumes at the paused position', async () => {
    const session = await startAtListenPhase();
    await advanceTime(12);
    await session.sendEvent('PAUSE');
    await advanceTime(60);
    await session.sendEvent('RESUME');
    expect(getAudiblePlayers()).toMatchObject([{ currentTime: 12 }]);
  });

  test('loops a track that is shorter than the phase', async () => {
    await startAtListenPhase({ trackSec: 4 });
    await advanceTime(21);
    expect(getAudiblePlayers()).toMatchObject([{ currentTime: 1 }]);
  });

  test.each([
    { passageStartSec: 12, passageEndSec: 22, expectedSec: 15 },
    { passageStartSec: 50, passageEndSec: null, expectedSec: 53 },
  ])(
    'loops the passage from $passageStartSec to $passageEndSec',
    async ({ expectedSec, ...piece }) => {
      await startAtListenPhase({ piece });
      await advanceTime(23);
      expect(getAudiblePlayers()[0].currentTime).toBeCloseTo(expectedSec, 1);
    },
  );

  test('accounts for the playback rate when it seeks after an absence', async () => {
    await startAtListenPhase({ piece: { passageStartSec: 12, speedPercent: 50 } });
    await backgroundApp(10);
    expect(getAudiblePlayers()).toMatchObject([{ currentTime: 17, rate: 0.5 }]);
  });

  test('does not pause the session when a whole track ends before its phase', async () => {
    const session = await startAtListenPhase({ trackSec: 20.5, piece: { listenSec: null } });
    await advanceTime(22);
    expect(session.stateName).toBe('practice');
  });

  test('is announced as missing when its file is gone', async () => {
    const session = await startSession();
    await phone.media.remove(listMediaFiles()[0]);
    await advanceTime(305);
    expect(getSpokenTexts().at(-1)).toBe('Listen, Etude, round 1 of 2, Reference missing');
    expect(session.stateName).toBe('listen');
  });
});

describe('cues', () => {
  test('each phase has one utterance', async () => {
    await startSession({ config: { recapOn: false } });
    await advanceTime(485);
    expect(getSpokenTexts()).toEqual([
      'Warm-up, Scales',
      'Listen, Etude, round 1 of 2',
      'Practice, Etude, round 1 of 2',
      'Listen, Etude, round 2 of 2',
      'Practice, Etude, round 2 of 2',
      'Session complete',
    ]);
  });

  test('Resume repeats no cue', async () => {
    const session = await startSession();
    await session.sendEvent('PAUSE');
    await session.sendEvent('RESUME');
    expect(getSpokenTexts()).toHaveLength(1);
  });

  test.each(['normal', 'error', 'noCallbacks', 'neverDone'])(
    'the track is ducked and restored with a speech engine of behavior %s',
    async (behavior) => {
      speechEngine.behavior = behavior;
      await startAtListenPhase();
      const reference = getAudiblePlayers().find(({ duration }) => duration === 60);
      expect(reference.volume).toBeLessThan(0.5);
      await advanceTime(11);
      expect(reference.volume).toBe(1);
    },
  );

  test.each(['error', 'noCallbacks'])(
    'a tone replaces a speech engine of behavior %s',
    async (behavior) => {
      speechEngine.behavior = behavior;
      await startSession();
      await advanceTime(2);
      expect(playback.playedNames).toContain('warmup.wav');
    },
  );

  test('no tone plays when speech works', async () => {
    await startSession();
    await advanceTime(15);
    expect(playback.playedNames).not.toContain('warmup.wav');
  });

  test('with the voice off, each phase kind has its own tone', async () => {
    await startSession({
      config: { voiceOn: false, recapOn: false },
      piece: { rounds: 1 },
      trackSec: null,
    });
    await advanceTime(395);
    const toneNames = playback.playedNames.filter((name) => name !== 'silence.wav');
    expect(toneNames).toEqual(['warmup.wav', 'listen.wav', 'practice.wav', 'finish.wav']);
    expect(getSpokenTexts()).toEqual([]);
  });
});

describe('the practice click', () => {
  test('plays until the end of its phase', async () => {
    await startSession({ config: { warmupBpm: 60 } });
    await advanceTime(299.9);
    expect(getAudiblePlayers()).toMatchObject([{ name: 'clicks.wav', volume: 1 }]);
  });

  test('is announced with the tempo of each round', async () => {
    await startSession({ piece: { practiceBpm: 60, bpmStep: 6 } });
    await advanceTime(425);
    expect(getSpokenTexts().filter((text) => text.startsWith('Practice'))).toEqual([
      'Practice, Etude, round 1 of 2, tempo 60',
      'Practice, Etude, round 2 of 2, tempo 66',
    ]);
  });
});
