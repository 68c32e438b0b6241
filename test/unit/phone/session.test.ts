import { getAudiblePlayers, unplugHeadphones } from '../../support/native/audioPlayer';
import { audioSession } from '../../support/native/audioSession';
import { readVideoMetadata } from '../../support/native/camera';
import { speechEngine } from '../../support/native/speech';
import { setAppState } from '../../support/native/system';
import { backgroundApp, startAtRecap, startSession } from '../../support/sessionHarness';
import { advanceTime, phone } from '../../support/stubbedPhone';

async function readTakeMetadata(session) {
  return readVideoMetadata(await phone.media.locate(session.context.recording.localPath));
}

test('every cue of a whole session is audible to its end', async () => {
  const session = await startSession();
  await advanceTime(480);
  await session.recordTake(5);
  await session.sendEvent('KEEP');
  await advanceTime(2);
  expect(speechEngine.utterances.map(({ wasAudible }) => wasAudible)).toEqual(Array(7).fill(true));
});

test('the first take and a re-recorded take both have audio', async () => {
  const session = await startAtRecap();
  await session.recordTake(5);
  expect((await readTakeMetadata(session)).hasAudio).toBe(true);
  await session.sendEvent('RERECORD');
  await session.recordTake(5);
  expect((await readTakeMetadata(session)).hasAudio).toBe(true);
});

test.each([0, 4])(
  'with %i count-in beats, the video starts before beat 1',
  async (countInBeats) => {
    const session = await startAtRecap({ config: { countInBeats } });
    await session.recordTake(5);
    expect((await readTakeMetadata(session)).durationSec).toBeGreaterThan(5.2);
  },
);

test('leaving during a listen phase and returning during practice is silent', async () => {
  await startSession();
  await advanceTime(310);
  await backgroundApp(30);
  expect(getAudiblePlayers()).toEqual([]);
});

test('a track paused by unplugging does not resume on a later return', async () => {
  await startSession();
  await advanceTime(310);
  unplugHeadphones();
  await advanceTime(1);
  await backgroundApp(5);
  expect(getAudiblePlayers()).toEqual([]);
});

test('a take survives a phone call that blocks audio mode changes', async () => {
  const session = await startAtRecap();
  await session.waitForState('recording');
  await advanceTime(10);
  audioSession.modeError = new Error('Insufficient priority');
  setAppState('inactive');
  await session.waitForState('review');
  expect(session.context.recording.durationSec).toBe(10);
});
