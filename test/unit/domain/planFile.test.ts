import { readFileSync } from 'node:fs';

import { readPlanFile } from '../../../src/domain/planFile/read';
import { planFileName, writePlanFile } from '../../../src/domain/planFile/write';
import { createPiece, createTwoRoundConfig } from '../../support/configs';
import { serializeBackup } from '../../support/history';

const PLAN = { name: 'Étude', config: createTwoRoundConfig({}, { audioFileName: 'Etude.mp3' }) };
const PLAN_TEXT = writePlanFile(PLAN);

function parsePlan(content) {
  return readPlanFile(Buffer.from(content), 'Recap');
}

function serializePlanWith(configOverrides, pieceOverrides) {
  return writePlanFile({
    name: 'Plan',
    config: createTwoRoundConfig(configOverrides, pieceOverrides),
  });
}

describe('export', () => {
  test('omits ids and unset optional fields', () => {
    const { config } = JSON.parse(
      serializePlanWith({}, { audioId: 'id', audioFileName: 'Etude.mp3' }),
    );
    expect(config).not.toHaveProperty('warmupBpm');
    expect(config.pieces).toEqual([
      {
        slot: 1,
        phaseName: 'Etude',
        audioFileName: 'Etude.mp3',
        listenSec: 30,
        practiceSec: 60,
        rounds: 2,
      },
    ]);
  });

  test.each([
    ['3/4: Waltz', '3-4- Waltz.plan.json'],
    ['..', '__.plan.json'],
    ['练习', '练习.plan.json'],
    ['Grade 5 [ABRSM]', 'Grade 5 -ABRSM-.plan.json'],
    ['con', 'con_.plan.json'],
  ])('names the plan %s as %s', (name, expectedFileName) => {
    expect(planFileName(name)).toBe(expectedFileName);
  });
});

describe('import', () => {
  test.each([
    ['a byte-order mark and CRLF', `\uFEFF${PLAN_TEXT.replaceAll('\n', '\r\n')}`],
    ['Unicode escapes', PLAN_TEXT.replace('É', '\\u00c9')],
    [
      'reversed keys',
      JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(PLAN_TEXT)).reverse())),
    ],
    ['quoted numbers', PLAN_TEXT.replace(/: (\d+)/g, ': "$1"')],
    ['unknown keys', PLAN_TEXT.replaceAll('{', '{"comment": 1, "__proto__": {"bpm": 1},')],
    ['no recapName', PLAN_TEXT.replace('"recapName": "Recap",', '')],
  ])('gives the same plan for a file with %s', (_description, content) => {
    expect(parsePlan(content)).toEqual({ plan: PLAN, adjustments: [] });
  });

  test.each([
    ['truncated JSON', PLAN_TEXT.slice(0, 80), { refused: 'damaged' }],
    ['a backup', serializeBackup({}), { refused: 'isBackup' }],
    ['an empty file', '', { refused: 'damaged' }],
    ['another format', '{"format":"playlist","version":1}', { refused: 'notAPlan' }],
    ['version 2', PLAN_TEXT.replace('"version": 1', '"version": 2'), { refused: 'newer' }],
    ['Latin-1 encoding', Buffer.from(PLAN_TEXT, 'latin1'), { refused: 'notText' }],
    ['a tempo in words', serializePlanWith({ bpm: 'fast' }), { field: 'bpm', piece: null }],
    ['no pieces', serializePlanWith({ pieces: [] }), { field: 'pieces' }],
    [
      'three pieces',
      serializePlanWith({ pieces: Array(3).fill(createPiece()) }),
      { field: 'pieces' },
    ],
    [
      'a missing field',
      serializePlanWith({}, { rounds: undefined }),
      { field: 'rounds', piece: 1 },
    ],
  ])('rejects %s', (_description, content, expectedRefusal) => {
    expect(parsePlan(content)).toMatchObject(expectedRefusal);
  });

  test('accepts the example in the documentation unchanged', () => {
    const [, example] = /```json([^`]+)```/.exec(readFileSync('docs/file-formats.md', 'utf8'));
    expect(parsePlan(example)).toMatchObject({ plan: { name: 'Spring recital' }, adjustments: [] });
  });

  test('lists each clamped value and shortened name', () => {
    const content = serializePlanWith(
      { bpm: 300, countInBeats: 0 },
      { phaseName: '🎻'.repeat(31), speedPercent: 10 },
    );
    expect(parsePlan(content).adjustments).toEqual([
      { field: 'phaseName', piece: 1, to: '🎻'.repeat(30) },
      { field: 'speedPercent', piece: 1, to: 50 },
      { field: 'bpm', piece: null, to: 240 },
    ]);
  });
});
