import { listCacheFiles } from '../../support/appHarness';
import { isOutputAudible } from '../../support/native/audioSession';
import { camera, readVideoMetadata } from '../../support/native/camera';
import { faults } from '../../support/native/faults';
import { setAppState } from '../../support/native/system';
import { advanceTime, phone, resolveWithin } from '../../support/stubbedPhone';
import { mountViewfinder } from '../../support/viewfinder';

beforeEach(async () => {
  await mountViewfinder();
  await phone.audio.setMode('recap');
});

function openCamera() {
  return resolveWithin(10, phone.capture.openCamera('front', new AbortController().signal));
}

async function startTake() {
  const onStart = jest.fn();
  return { ...(await openCamera()).record({ maxSec: 60, onStart }), onStart };
}

test('permissions are requested one at a time', async () => {
  expect(await phone.capture.requestAccess()).toEqual({ camera: true, microphone: true });
});

describe('openCamera', () => {
  test('leaves playback on the speaker', async () => {
    await openCamera();
    expect(isOutputAudible()).toBe(true);
  });

  test('resolves to null and unmounts when there is no lens', async () => {
    camera.lenses = [];
    expect(await openCamera()).toBeNull();
    expect(camera.view).toBeNull();
  });

  test('times out when the camera never becomes ready', async () => {
    camera.emitsReadyEvent = false;
    expect(await openCamera()).toBeNull();
  });

  test('resolves to null at once when aborted', async () => {
    camera.emitsReadyEvent = false;
    const controller = new AbortController();
    const opening = phone.capture.openCamera('front', controller.signal);
    controller.abort();
    expect(await resolveWithin(0.1, opening)).toBeNull();
  });

  test('gives a recorder whose close resolves only after the unmount', async () => {
    await (await openCamera()).close();
    expect(camera.view).toBeNull();
  });
});

describe('a take', () => {
  test('reports its start once, on the first progress event', async () => {
    const { onStart } = await startTake();
    expect(onStart).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(onStart).toHaveBeenCalledTimes(1);
  });

  test('runs until maxSec, with audio and a bounded bitrate', async () => {
    const { uri } = await resolveWithin(61, (await startTake()).file);
    expect(readVideoMetadata(uri)).toEqual({ durationSec: 60, hasAudio: true, bitrate: 2_000_000 });
  });

  test('defers a stop that precedes the first progress event', async () => {
    const take = await startTake();
    take.stop();
    expect(await resolveWithin(1, take.file)).toHaveProperty('uri');
  });

  test('times out when recording never starts', async () => {
    camera.startsRecording = false;
    expect(await resolveWithin(6, (await startTake()).file)).toBeNull();
  });

  test('times out when the stop is never acknowledged', async () => {
    camera.stopsRecording = false;
    const take = await startTake();
    await advanceTime(5);
    take.stop();
    expect(await resolveWithin(11, take.file)).toBeNull();
  });

  test('does not time out while the app is in the background', async () => {
    const take = await startTake();
    await advanceTime(5);
    setAppState('background');
    take.stop();
    await advanceTime(30);
    setAppState('active');
    expect(await take.file).toHaveProperty('uri');
  });

  test('leaves no partial file when the disk is full', async () => {
    const take = await startTake();
    await advanceTime(5);
    faults.isDiskFull = true;
    take.stop();
    expect(await resolveWithin(1, take.file)).toBeNull();
    expect(listCacheFiles()).toEqual([]);
  });
});
