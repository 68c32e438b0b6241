import { matchAudio } from '../../../src/domain/audioRef';
import { readLibrary } from '../../../src/store/library';
import { applyPlan, changePlan, readPlans, savePlan } from '../../../src/store/plans';
import { loadSetup } from '../../../src/store/setup';
import { deleteTrack, importTrack, readTrackUse, supplyAudio } from '../../../src/store/tracks';
import {
  importTestTrack,
  launchApp,
  listCacheFiles,
  listMediaFiles,
} from '../../support/appHarness';
import { createTwoRoundConfig } from '../../support/configs';
import { createPlan } from '../../support/history';
import { createPickedFile } from '../../support/native/systemDialogs';

let store;

beforeEach(async () => {
  ({ store } = await launchApp());
});

function savePlanWithPiece(pieceOverrides) {
  return savePlan(store, createPlan('Exam prep', createTwoRoundConfig({}, pieceOverrides)));
}

async function resolveHint(audioFileName) {
  const { config } = matchAudio(
    createTwoRoundConfig({}, { audioFileName }),
    await store.read(readLibrary),
  );
  return config.pieces[0].audioId;
}

test('two files with the same name coexist', async () => {
  await importTestTrack(store, 'Track 1.mp3');
  await importTestTrack(store, 'Track 1.mp3');
  expect(listMediaFiles()).toHaveLength(2);
});

test('an unplayable file is rejected and deleted', async () => {
  expect(await importTrack(store, createPickedFile('page.mp3', '<html>'))).toBeNull();
  expect([...listMediaFiles(), ...listCacheFiles()]).toEqual([]);
});

test('the plans that use a track are listed', async () => {
  const track = await importTestTrack(store);
  await savePlanWithPiece({ audioId: track.id });
  expect(await store.read((db) => readTrackUse(db, track.id))).toEqual({
    inSetup: false,
    planNames: ['Exam prep'],
  });
});

test('a piece keeps its hint when its track is deleted', async () => {
  const track = await importTestTrack(store);
  await savePlanWithPiece({ audioId: track.id, audioFileName: 'Etude.wav' });
  await deleteTrack(store, track.id);
  const [plan] = await store.read(readPlans);
  expect(plan.config.pieces).toMatchObject([{ audioId: null, audioFileName: 'Etude.wav' }]);
});

test('a hint matches a file name regardless of case and composition', async () => {
  const track = await importTestTrack(store, 'Übung.MP3');
  expect(await resolveHint('u\u0308bung.mp3')).toBe(track.id);
});

describe('audio attached at the prompt of a plan', () => {
  let plan;
  let track;

  beforeEach(async () => {
    plan = await savePlanWithPiece({ audioFileName: 'Gavotte.mp3' });
    track = await importTestTrack(store, 'AUD-0007.opus');
  });

  function attachToPlan() {
    return supplyAudio(store, { planId: plan.id, piece: plan.config.pieces[0] }, track);
  }

  test('is found by the next plan with the same hint', async () => {
    await attachToPlan();
    expect(await resolveHint('Gavotte.mp3')).toBe(track.id);
  });

  test('gives way to a track that has the hinted name', async () => {
    await attachToPlan();
    const hintedTrack = await importTestTrack(store, 'Gavotte.mp3');
    expect(await resolveHint('Gavotte.mp3')).toBe(hintedTrack.id);
  });

  test('is no longer found once it is removed from that plan', async () => {
    await attachToPlan();
    await changePlan(store, plan.id, { config: createTwoRoundConfig() });
    expect(await resolveHint('Gavotte.mp3')).toBeNull();
  });

  test('also reaches the setup if that plan is applied', async () => {
    await applyPlan(store, plan);
    await attachToPlan();
    expect(await loadSetup(store)).toMatchObject({
      planId: plan.id,
      config: { pieces: [{ audioId: track.id }] },
    });
  });

  test('does not reach the setup otherwise', async () => {
    await attachToPlan();
    expect((await loadSetup(store)).config).toEqual(store.defaultConfig);
  });
});
