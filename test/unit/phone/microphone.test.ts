import { listCacheFiles } from '../../support/appHarness';
import { microphone } from '../../support/native/audioRecorder';
import { IS_IOS } from '../../support/native/system';
import { phone, resolveWithin } from '../../support/stubbedPhone';

const { openMicrophone } = phone.capture;
const TAKE_OPTIONS = { maxSec: 60, onStart() {} };

beforeEach(() => phone.audio.setMode('recap'));

test('the recorder receives the flattened options of its platform', async () => {
  await openMicrophone();
  expect(microphone.recorders[0].options).toEqual({
    extension: '.m4a',
    outputFormat: IS_IOS ? 'aac ' : 'mpeg4',
  });
});

test('an unavailable microphone gives null and releases the recorder', async () => {
  microphone.isAvailable = false;
  expect(await openMicrophone()).toBeNull();
  expect(microphone.recorders).toMatchObject([{ isReleased: true }]);
});

test('closing without a take deletes the prepared file', async () => {
  await (await openMicrophone()).close();
  expect(listCacheFiles()).toEqual([]);
});

test('closing after a take keeps its file', async () => {
  const recorder = await openMicrophone();
  const file = await resolveWithin(61, recorder.record(TAKE_OPTIONS).file);
  await recorder.close();
  expect(listCacheFiles()).toEqual([expect.stringContaining(file.name)]);
});

test('a stop times out when no finish event arrives', async () => {
  microphone.emitsFinishEvent = false;
  const take = (await openMicrophone()).record(TAKE_OPTIONS);
  take.stop();
  expect(await resolveWithin(6, take.file)).toBeNull();
});

test('an empty file is not a take', async () => {
  microphone.writesData = false;
  const take = (await openMicrophone()).record(TAKE_OPTIONS);
  take.stop();
  expect(await take.file).toBeNull();
});
