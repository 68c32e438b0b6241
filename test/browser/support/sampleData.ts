import { plusDays } from '../../../src/domain/calendar';
import { createPiece, DEFAULT_CONFIG } from '../../support/configs';
import { createPlan, createSessionLog } from '../../support/history';

/** A Saturday, so that the current week has sessions. */
const SAMPLE_DATE = '2027-01-16';
export const SAMPLE_START_TIME = `${SAMPLE_DATE}T18:00:00+01:00`;

export const TYPICAL_NAMES = {
  plan: 'Spring recital',
  phases: ['Scales', 'Bach Minuet', 'Kreutzer No. 2', 'Recap'],
  track: 'Minuet in G.wav',
  note: 'Bars 9–16: long bows, light thumb.',
  variantCount: 1,
};

/** Maximum-length texts. Three variants of four phase names give the chart 12 series. */
export const LONGEST_NAMES = {
  plan: 'Aufnahmeprüfungsvorbereitungen',
  phases: [
    'Tonleitern und Dreiklänge 3 Ok',
    'Violinkonzertsatzdurchführung1',
    '小步舞曲'.repeat(8).slice(0, 30),
    'W'.repeat(30),
  ],
  track: 'Ungarischer_Tanz_Nr_5_fis-Moll_Übungsaufnahme_langsam_2027-01-04.wav',
  note: 'Takt 40–56 ganz langsam, mit viel Bogen und lockerem Daumen üben. '
    .repeat(4)
    .slice(0, 200),
  variantCount: 3,
};

function createSampleConfig({ phases, note, variantCount }, daysAgo) {
  const variantIndex = daysAgo % variantCount;
  const [warmupName, firstPieceName, secondPieceName, recapName] = phases.map((name) =>
    variantIndex === 0 ? name : `${variantIndex}${name.slice(1)}`,
  );
  const firstPiece = createPiece({
    phaseName: firstPieceName,
    listenSec: 40,
    practiceSec: 240 - ((daysAgo * 67) % 150),
    speedPercent: 70,
    speedStepPercent: 15,
    practiceBpm: 96 - 4 * Math.floor(daysAgo / 9),
    beatsPerBar: 3,
    passageStartSec: 12,
    passageEndSec: 31.5,
    note,
  });
  const secondPiece = createPiece({
    slot: 2,
    phaseName: secondPieceName,
    listenSec: 30,
    practiceSec: 180,
    rounds: 2 - (daysAgo % 2),
  });
  return { ...DEFAULT_CONFIG, warmupName, recapName, pieces: [firstPiece, secondPiece] };
}

/** A setup, two plans and 80 days of history with every fifth day off. */
export function createSampleData(names) {
  const config = createSampleConfig(names, 0);
  const plans = [createPlan(names.plan, config), createPlan('Sight-reading')];
  const sessions = Array.from({ length: 80 }, (_, index) => index + 1)
    .filter((daysAgo) => daysAgo % 5 !== 3)
    .map((daysAgo) =>
      createSessionLog(plusDays(SAMPLE_DATE, -daysAgo), createSampleConfig(names, daysAgo)),
    );
  return { config, plans, planId: plans[0].id, sessions };
}
