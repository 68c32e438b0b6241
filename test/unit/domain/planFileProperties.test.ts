import fc from 'fast-check';

import { configSchema, nameSchema } from '../../../src/domain/config';
import { LIMITS } from '../../../src/domain/limits';
import { readPlanFile } from '../../../src/domain/planFile/read';
import { writePlanFile } from '../../../src/domain/planFile/write';
import { createLocale } from '../../../src/i18n/locale';
import { describeRefusal } from '../../../src/screens/plans/importWords';
import { exportPlan } from '../../../src/store/exports';
import { readPlans, savePlan } from '../../../src/store/plans';
import { launchApp } from '../../support/appHarness';
import { disk } from '../../support/native/fileSystem';
import { reinstallApp } from '../../support/stubbedPhone';

const { t } = createLocale(['en']).i18n;

const nameArbitrary = fc
  .string({ unit: 'grapheme-composite', minLength: 1, maxLength: 30 })
  .map((text) => text.trim())
  .filter(Boolean);

function createPieceArbitrary(slot) {
  return fc.record({
    slot: fc.constant(slot),
    phaseName: nameArbitrary,
    audioId: fc.constant(null),
    audioFileName: fc.option(nameArbitrary),
    listenSec: fc.option(fc.integer(LIMITS.listenSec)),
    practiceSec: fc.integer(LIMITS.practiceSec),
    rounds: fc.integer(LIMITS.rounds),
    passageStartSec: fc.option(fc.integer({ min: 0, max: 990 }).map((tenths) => tenths / 10)),
    passageEndSec: fc.option(fc.integer({ min: 1000, max: 9000 }).map((tenths) => tenths / 10)),
    speedPercent: fc.integer(LIMITS.speedPercent),
    speedStepPercent: fc.integer(LIMITS.speedStepPercent),
    practiceBpm: fc.option(fc.integer(LIMITS.bpm)),
    bpmStep: fc.integer(LIMITS.bpmStep),
    beatsPerBar: fc.integer(LIMITS.beatsPerBar),
    note: fc.string({ unit: 'grapheme-composite', maxLength: 200 }).map((text) => text.trim()),
  });
}

const planArbitrary = fc.record({
  name: nameArbitrary,
  config: fc.record({
    warmupName: nameArbitrary,
    warmupSec: fc.integer(LIMITS.warmupSec),
    warmupBpm: fc.option(fc.integer(LIMITS.bpm)),
    pieces: fc.oneof(
      fc.tuple(createPieceArbitrary(1)),
      fc.tuple(createPieceArbitrary(1), createPieceArbitrary(2)),
    ),
    recapOn: fc.boolean(),
    recapName: nameArbitrary,
    bpm: fc.integer(LIMITS.bpm),
    beatsPerBar: fc.integer(LIMITS.beatsPerBar),
    countInBeats: fc.integer(LIMITS.countInBeats),
    recapMaxSec: fc.integer(LIMITS.recapMaxSec),
    voiceOn: fc.boolean(),
  }),
});

/** A valid plan file in which every occurrence of one key has an arbitrary JSON value. */
const corruptedPlanArbitrary = fc
  .tuple(planArbitrary, fc.nat(), fc.jsonValue())
  .map(([plan, seed, replacement]) => {
    const keys = [
      ...Object.keys(plan),
      ...Object.keys(plan.config),
      ...Object.keys(plan.config.pieces[0]),
    ];
    const corruptedKey = keys[seed % keys.length];
    return JSON.stringify(JSON.parse(writePlanFile(plan)), (key, value) =>
      key === corruptedKey ? replacement : value,
    );
  });

test('any valid plan, exported and imported on a clean install, is listed unchanged', () =>
  fc.assert(
    fc.asyncProperty(planArbitrary, async (expectedPlan) => {
      const { uri } = await exportPlan((await launchApp()).store, expectedPlan);
      const { plan, adjustments } = readPlanFile(disk.files.get(uri), 'Recap');
      await reinstallApp();
      const { store } = await launchApp();
      await savePlan(store, plan);
      expect(adjustments).toEqual([]);
      expect(await store.read(readPlans)).toMatchObject([expectedPlan]);
    }),
  ));

test.each([
  ['arbitrary bytes', fc.uint8Array()],
  ['arbitrary JSON', fc.json()],
  ['a plan with one corrupted field', corruptedPlanArbitrary],
])('%s gives a plan within every range, or a message', (_description, contentArbitrary) => {
  const property = fc.property(contentArbitrary, (content) => {
    const result = readPlanFile(Buffer.from(content), 'Recap');
    if (result.refused) {
      // A missing translation would show as its key.
      expect(describeRefusal(t, result)).not.toMatch(/(field|import)\.\w/);
    } else {
      expect(configSchema.parse(result.plan.config)).toEqual(result.plan.config);
      expect(nameSchema.parse(result.plan.name)).toBe(result.plan.name);
    }
  });
  fc.assert(property, { numRuns: 500 });
});
