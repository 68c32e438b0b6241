import { toSamples, wavHeader } from '../../src/domain/wav';
import { startUp } from '../../src/shell/startUp';
import { addRecording } from '../../src/store/recordings';
import { saveSession } from '../../src/store/sessions';
import { importTrack } from '../../src/store/tracks';
import { createSessionLog } from './history';
import { listFiles, writeContainerFile } from './native/fileSystem';
import { queryColumn } from './native/sqlite';
import { createPickedFile } from './native/systemDialogs';
import { phone, resetProcessState } from './stubbedPhone';

/** Runs the app's start-up without its screens. Resolves to its services, or to the failure. */
export function launchApp() {
  return startUp(phone).services;
}

export function relaunchApp() {
  resetProcessState();
  return launchApp();
}

/** The audio stub reads only the WAV header, so the samples are omitted. */
export function createPickedAudio(fileName = 'Etude.wav', durationSec = 60) {
  return createPickedFile(fileName, wavHeader(toSamples(durationSec)));
}

export function importTestTrack(store, fileName, durationSec) {
  return importTrack(store, createPickedAudio(fileName, durationSec));
}

export function listMediaFiles() {
  return listFiles('Documents/practice').sort();
}

export function listCacheFiles() {
  return listFiles('Caches');
}

export function listReferencedPaths() {
  return queryColumn(
    'select local_path from audio_refs union all select local_path from recordings',
  ).sort();
}

export function getLoggedSeconds() {
  return queryColumn('select actual_sec from phase_logs order by position');
}

/** Stores `log` and a video for it. */
export async function addTestRecording(store, log = createSessionLog('2027-01-12')) {
  await saveSession(store, log, null);
  const file = { uri: writeContainerFile('Caches/Camera/take.mov', 'video'), name: 'take.mov' };
  return addRecording(store, file, {
    sessionId: log.id,
    medium: 'video',
    durationSec: 30,
    bpm: 80,
    pieces: [],
  });
}
