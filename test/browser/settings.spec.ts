import { writePlanFile } from '../../src/domain/planFile/write';
import { createPlan } from '../support/history';
import { findClickTimesMs, startAudioCapture } from './support/audioCapture';
import { expect, test } from './support/fixtures';

test('the daily aim is shown on Home', async ({ app }) => {
  await app.pressButton('Settings');
  await app.getField('Daily aim (minutes)').fill('45');
  await app.navigateBack();
  await expect(app.getImage('Today: 0.0 min of 45 min')).toBeVisible();
});

test('the recap counts in by itself by default', async ({ app }) => {
  await app.runAllRounds();
  await expect(app.getText('Starting in')).toBeVisible();
  await app.advanceClock(10);
  await expect(app.getText('Count-in')).toBeVisible();
});

test('the recap waits for Start when the automatic start is off', async ({ app }) => {
  await app.pressButton('Settings');
  await app.getSwitch('Recap starts by itself').uncheck();
  await app.navigateBack();
  await app.runAllRounds();
  await expect(app.getButton('Start')).toBeEnabled();
  await expect(app.getText('Starting in')).toBeHidden();
});

test('Test sound plays a cue and a bar of clicks', async ({ app, page }) => {
  await app.pressButton('Settings');
  const capture = await startAudioCapture(page);
  await app.pressButton('Test sound');
  expect(findClickTimesMs(await capture.drainSamples(5)).length).toBeGreaterThanOrEqual(4);
  expect(await app.getSpokenTexts()).toEqual(['Practice, tempo 100']);
});

test.describe('CSV settings', () => {
  test.beforeEach(async ({ app }) => {
    await app.runPartialSession(90);
    await app.pressButton('Settings');
  });

  async function exportWeek(app) {
    await app.navigateBack();
    await app.pressButton('Reports');
    return app.exportCsv('Selected week');
  }

  test('the name of the learner starts the file name', async ({ app }) => {
    await app.getField('Learner’s name').fill('Mia');
    expect((await exportWeek(app)).name).toBe('Mia_practice_2027-01-11_2027-01-17.csv');
  });

  test('the European option writes semicolons and decimal commas', async ({ app }) => {
    await app.getSwitch('Semicolons and decimal commas').check();
    expect((await exportWeek(app)).text).toContain(';2027-01-13;19:00;1,5;Warm-up;warmup;;;1,5');
  });
});

test('a backup moves the history to a new phone', async ({ app, secondApp }) => {
  await app.runPartialSession(90);
  await app.pressButton('Settings');
  const { text } = await app.shareFile('Back up');
  await secondApp.restoreBackup(text);
  await expect(secondApp.getImage('Today: 1.5 min')).toBeVisible();
});

test('restoring a plan file names the cause', async ({ app }) => {
  await app.pressButton('Settings');
  await app.pickFile('Restore', 'week.plan.json', writePlanFile(createPlan('Mia')));
  await expect(app.dialog).toContainText('A plan file is imported under Plans.');
});
