import { buildTimeline, plannedSec } from '../../../src/domain/timeline';
import { createPiece, createTrack, DEFAULT_CONFIG } from '../../support/configs';

function buildPhases(kind, pieceOverrides, tracks = [createTrack({ durationSec: 45.8 })]) {
  const pieces = [createPiece({ audioId: 'track-1', ...pieceOverrides })];
  return buildTimeline({ ...DEFAULT_CONFIG, pieces }, tracks).filter(
    (phase) => phase.kind === kind,
  );
}

test('the default setup totals 30:00', () => {
  expect(plannedSec(buildTimeline(DEFAULT_CONFIG, []))).toBe(1800);
});

test('all rounds of piece 1 precede piece 2', () => {
  const pieces = [createPiece({ rounds: 2 }), createPiece({ slot: 2, rounds: 1 })];
  const listenPhases = buildTimeline({ ...DEFAULT_CONFIG, pieces }, []).filter(
    ({ kind }) => kind === 'listen',
  );
  expect(listenPhases.map(({ piece }) => piece)).toMatchObject([
    { slot: 1, round: 1, rounds: 2 },
    { slot: 1, round: 2, rounds: 2 },
    { slot: 2, round: 1, rounds: 1 },
  ]);
});

describe('a whole-track listen phase', () => {
  test('lasts as long as the track', () => {
    expect(buildPhases('listen', { listenSec: null })[0].plannedSec).toBe(46);
  });

  test('lasts 60 s without a track', () => {
    expect(buildPhases('listen', { listenSec: null }, [])[0].plannedSec).toBe(60);
  });

  test('lasts as long as the passage at the speed of each round', () => {
    const passage = { passageStartSec: 10, passageEndSec: 30 };
    const phases = buildPhases('listen', {
      ...passage,
      listenSec: null,
      speedPercent: 50,
      speedStepPercent: 25,
    });
    expect(phases.map((phase) => phase.plannedSec)).toEqual([40, 27, 20]);
  });
});

test.each([
  [70, 15, [70, 85, 100]],
  [90, 20, [90, 100, 100]],
  [110, 10, [110, 110, 110]],
])('speed %i with step %i gives %j', (speedPercent, speedStepPercent, expectedSpeeds) => {
  const phases = buildPhases('listen', { speedPercent, speedStepPercent });
  expect(phases.map(({ reference }) => reference.speedPercent)).toEqual(expectedSpeeds);
});

test('the practice tempo rises by its step, up to 240 BPM', () => {
  const phases = buildPhases('practice', { practiceBpm: 220, bpmStep: 15 });
  expect(phases.map(({ click }) => click.bpm)).toEqual([220, 235, 240]);
});
