import { launchNew } from '../../../src/store/launch';
import {
  applyPlan,
  changePlan,
  deletePlan,
  readFreePlanName,
  readPlans,
  savePlan,
} from '../../../src/store/plans';
import { loadSetup, saveSetup, setupIsUnsaved } from '../../../src/store/setup';
import { launchApp } from '../../support/appHarness';
import { createTwoRoundConfig } from '../../support/configs';
import { createPlan } from '../../support/history';

let store;
let plan;

beforeEach(async () => {
  ({ store } = await launchApp());
  plan = await savePlan(store, createPlan('Étude'));
});

test('a name that differs only in case and composition overwrites the plan', async () => {
  await savePlan(store, createPlan('E\u0301TUDE'));
  expect(await store.read(readPlans)).toMatchObject([{ id: plan.id, name: 'E\u0301TUDE' }]);
});

test.each(['__proto__', "L'été", "'); drop table plans; --", '100%', '007'])(
  'the name %s is stored as text',
  async (name) => {
    await changePlan(store, plan.id, { name });
    expect(await store.read(readPlans)).toMatchObject([{ name }]);
  },
);

test('a copy gets the first unused number', async () => {
  await savePlan(store, createPlan('Étude (2)'));
  expect(await store.read((db) => readFreePlanName(db, 'Étude'))).toBe('Étude (3)');
});

describe('an applied plan', () => {
  beforeEach(() => applyPlan(store, plan));

  test('can be edited without changing the setup', async () => {
    await changePlan(store, plan.id, { config: createTwoRoundConfig({ bpm: 99 }) });
    expect((await loadSetup(store)).config).toEqual(plan.config);
  });

  test('can be deleted without changing the setup', async () => {
    await deletePlan(store, plan.id);
    expect(await loadSetup(store)).toEqual({ config: plan.config, planId: null, planName: null });
  });

  test('names the session when the setup is saved unchanged', async () => {
    await saveSetup(store, plan.config);
    expect((await launchNew(store)).run.planName).toBe('Étude');
  });

  test('does not name the session once the plan is edited', async () => {
    await changePlan(store, plan.id, { config: createTwoRoundConfig({ bpm: 99 }) });
    expect((await launchNew(store)).run.planName).toBeNull();
  });

  test('does not name the session once the setup is edited', async () => {
    await saveSetup(store, { ...plan.config, bpm: 99 });
    expect((await launchNew(store)).run.planName).toBeNull();
  });
});

describe('the setup counts as unsaved', () => {
  test('when no plan equals it', async () => {
    await saveSetup(store, { ...plan.config, bpm: 99 });
    expect(await setupIsUnsaved(store)).toBe(true);
  });

  test('not when a plan equals it', async () => {
    await saveSetup(store, plan.config);
    expect(await setupIsUnsaved(store)).toBe(false);
  });

  test('not when it is the default', async () => {
    expect(await setupIsUnsaved(store)).toBe(false);
  });
});
