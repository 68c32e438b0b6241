// The real phone adapters on stubbed native modules. Importing this module installs the stubs, and
// gives each test a clean install with fake timers.
import { phone } from '../../src/phone/phone';
import { resetPlayback } from './native/audioPlayer';
import { resetMicrophone } from './native/audioRecorder';
import { resetAudioSession } from './native/audioSession';
import { resetCamera } from './native/camera';
import { resetFaults } from './native/faults';
import { resetDisk } from './native/fileSystem';
import { resetWakeLock } from './native/keepAwake';
import { resetSpeechEngine } from './native/speech';
import { resetSqlite } from './native/sqlite';
import { resetSystem } from './native/system';
import { resetSystemDialogs } from './native/systemDialogs';
import { videoPlayers } from './native/video';

export { phone };

export const mockExcludeFromBackup = jest.fn();

jest.mock('@op-engineering/op-sqlite', () => jest.requireActual('./native/sqlite'));
jest.mock('expo-audio', () => ({
  ...jest.requireActual('./native/audioPlayer'),
  ...jest.requireActual('./native/audioRecorder'),
  ...jest.requireActual('./native/audioSession'),
}));
jest.mock('expo-camera', () => jest.requireActual('./native/camera'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => jest.requireActual('./native/systemDialogs'));
jest.mock('expo-file-system', () => jest.requireActual('./native/fileSystem'));
jest.mock('expo-keep-awake', () => jest.requireActual('./native/keepAwake'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('expo-sharing', () => jest.requireActual('./native/systemDialogs'));
jest.mock('expo-speech', () => jest.requireActual('./native/speech'));
jest.mock('expo-video', () => jest.requireActual('./native/video'));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name) =>
    name === 'BackupExclusion'
      ? { exclude: mockExcludeFromBackup }
      : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});

/** Resets the state that does not survive the process. Files and the database persist. */
export function resetProcessState() {
  jest.clearAllTimers();
  resetSystem();
  resetFaults();
  resetAudioSession();
  resetPlayback();
  resetMicrophone();
  resetCamera();
  resetSpeechEngine();
  resetSystemDialogs();
  resetWakeLock();
  videoPlayers.length = 0;
  mockExcludeFromBackup.mockClear();
}

/** Runs the timers due within `seconds`, and the promises that they settle. */
export function advanceTime(seconds) {
  return jest.advanceTimersByTimeAsync(Math.round(seconds * 1000));
}

export function flushPromises() {
  return advanceTime(0);
}

/** Advances fake time until `promise` settles. Throws if that takes more than `timeoutSec`. */
export async function resolveWithin(timeoutSec, promise) {
  const onSettled = jest.fn();
  promise.then(onSettled, onSettled);
  const deadlineMs = Date.now() + timeoutSec * 1000;
  while (onSettled.mock.calls.length === 0) {
    if (Date.now() > deadlineMs) throw new Error(`Promise still pending after ${timeoutSec} s`);
    await advanceTime(0.05);
  }
  return promise;
}

export async function reinstallApp() {
  jest.useFakeTimers({
    now: new Date(2027, 0, 13, 19),
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate', 'clearImmediate'],
  });
  resetDisk();
  await resetSqlite();
  resetProcessState();
}

beforeEach(reinstallApp);
