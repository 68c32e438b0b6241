import { writePlanFile } from '../../src/domain/planFile/write';
import { createPiece, createTwoRoundConfig } from '../support/configs';
import { createPlan, createSessionLog } from '../support/history';
import { computeIntervals, createToneWav, measurePeak } from '../support/signal';
import { findClickTimesMs, startAudioCapture } from './support/audioCapture';
import { parseCsv } from './support/csv';
import { expect, test } from './support/fixtures';

test('1. Default session on a fresh install', async ({ app }) => {
  await app.startSession();
  await expect(app.timer).toHaveText('5:00');
  await app.advanceClock(1);
  await expect(app.timer).toHaveText('4:59');
  expect(await app.getSpokenTexts()).toEqual(['Warm-up']);
});

test('2. Listen and practice alternation', async ({ app, page }) => {
  await app.seedData({ config: createTwoRoundConfig() });
  await app.addReferenceAudio('Etude.wav', createToneWav(60));
  const capture = await startAudioCapture(page);
  await app.startSession();

  const phases = [
    { startsAfterSec: 300, heading: 'Listen', countdown: '0:30', isAudible: true },
    { startsAfterSec: 30, heading: 'Practice', countdown: '1:00', isAudible: false },
    { startsAfterSec: 60, heading: 'Listen', countdown: '0:30', isAudible: true },
    { startsAfterSec: 30, heading: 'Practice', countdown: '1:00', isAudible: false },
  ];
  for (const phase of phases) {
    await app.advanceClock(phase.startsAfterSec);
    await expect(app.getHeading(phase.heading)).toBeVisible();
    await expect(app.timer).toHaveText(phase.countdown);
    expect(measurePeak(await capture.recordSamples(2)) > 0).toBe(phase.isAudible);
  }
  expect((await app.getSpokenTexts()).slice(1)).toEqual([
    'Listen, Etude, round 1 of 2',
    'Practice, Etude, round 1 of 2',
    'Listen, Etude, round 2 of 2',
    'Practice, Etude, round 2 of 2',
  ]);
});

test('3. Re-record', async ({ app, page }) => {
  await app.runAllRounds();
  await app.recordTake();
  expect(await app.listMediaFiles()).toHaveLength(1);

  await app.pressButton('Re-record');
  await expect(app.getText('Starting in')).toBeVisible();
  await expect.poll(() => app.listMediaFiles()).toEqual([]);

  const capture = await startAudioCapture(page);
  await app.pressButton('Start');
  await expect(app.getText('Count-in')).toBeVisible();
  await expect(app.getButton('Stop')).toBeVisible();
  // The recorder starts on the last count-in click, half a beat either way at 80 BPM.
  const recorderStartMs = await page.evaluate(() => probes.recorderStartSec * 1000);
  const clickTimesMs = findClickTimesMs(await capture.drainSamples(4));
  expect(clickTimesMs.filter((timeMs) => timeMs < recorderStartMs + 375)).toHaveLength(4);
});

test('4. Metronome during recording', async ({ app, page }) => {
  const capture = await startAudioCapture(page);
  await app.runAllRounds();
  await app.startTake();

  const clickTimesMs = findClickTimesMs(await capture.recordSamples(61));
  await expect(app.timer).toHaveText(/^1:\d\d \/ 4:00$/);
  expect(clickTimesMs.length).toBeGreaterThanOrEqual(80);
  const beatsPerInterval = computeIntervals(clickTimesMs).map((intervalMs) =>
    Math.round(intervalMs / 750),
  );
  expect(new Set(beatsPerInterval)).toEqual(new Set([1]));
});

test('5. Saving and exporting a plan', async ({ app }) => {
  await app.pressButton('Edit setup');
  await app.getField('Rounds').fill('2');
  await app.saveAsPlan('Exam prep');

  const file = await app.shareFile('Export', app.getGroup('Exam prep'));
  expect(file.name).toBe('Exam prep.plan.json');
  expect(JSON.parse(file.text)).toMatchObject({
    format: 'plan',
    version: 1,
    name: 'Exam prep',
    config: { pieces: [{ rounds: 2 }] },
  });
});

test('6. Importing a plan on another device', async ({ app, secondApp }) => {
  await app.addReferenceAudio('Etude.wav', createToneWav(5));
  await app.pressButton('Edit setup');
  await app.pressButton('Add piece 2');
  await app.saveAsPlan('Exam prep');
  const file = await app.shareFile('Export');

  await secondApp.pressButton('Plans');
  await secondApp.pickFile('Import', file.name, file.text);
  await expect(secondApp.getGroup('Exam prep')).toContainText('Made for “Etude.wav”');
  await expect(secondApp.getButton('Attach audio for Piece 1')).toBeVisible();
  await expect(secondApp.getButton('Attach audio for Piece 2')).toBeVisible();
});

test('7. Rejecting a bad plan file', async ({ app }) => {
  await app.pressButton('Plans');
  await app.pickFile(
    'Import',
    'bad.plan.json',
    writePlanFile(createPlan('Exam prep')).slice(0, 100),
  );
  await expect(app.dialog).toContainText('It is damaged, or not a practice plan.');
  await app.answerDialog('OK');
  await expect(app.getText('No saved plans')).toBeVisible();
});

test('8. Phase names in reports', async ({ app, page }) => {
  await app.pressButton('Edit setup');
  await app.getField('Warm-up name').fill('Scales');
  await app.getField('Phase name').fill('Etude');
  await app.getSwitch('Record a recap').uncheck();
  await app.pressButton('Save');
  await app.completeSession();

  await app.pressButton('Reports');
  await expect(page.getByRole('checkbox')).toHaveText(['Scales5.0 min', 'Etude21.0 min']);
});

test('9. Piece labels stay fixed in history', async ({ app }) => {
  const pieces = [createPiece(), createPiece({ slot: 2, phaseName: 'Sonata' })];
  await app.seedData({ config: createTwoRoundConfig({ pieces, recapOn: false }) });
  await app.pressButton('Edit setup');
  await app.pickFile('Import audio', 'A.wav', createToneWav(5), app.getGroup('Piece 1'));
  await app.pickFile('Import audio', 'B.wav', createToneWav(5), app.getGroup('Piece 2'));
  await expect(app.getGroup('Piece 2')).toContainText('B.wav');
  await app.pressButton('Save');
  await app.completeSession();

  await app.pressButton('Edit setup');
  await app.pressButton('Imported tracks (2)', app.getGroup('Piece 1'));
  await app.pressButton('Use, B.wav', app.getGroup('Piece 1'));
  await app.pressButton('Imported tracks (2)', app.getGroup('Piece 2'));
  await app.pressButton('Use, A.wav', app.getGroup('Piece 2'));
  await app.pressButton('Save');

  await app.openLatestSession();
  await expect(app.getGroup('Piece 1')).toContainText('Etude · A.wav');
  await expect(app.getGroup('Piece 2')).toContainText('Sonata · B.wav');
});

test('10. CSV export', async ({ app }) => {
  const config = createTwoRoundConfig({ recapOn: false }, { listenSec: 45, practiceSec: 109 });
  const dates = ['2027-01-08', '2027-01-11', '2027-01-11'];
  await app.seedData({ config, sessions: dates.map((date) => createSessionLog(date, config)) });
  await app.completeSession();
  await app.pressButton('Reports');

  const { text } = await app.exportCsv('Selected week');
  const rows = parseCsv(text);
  const sumMinutes = (date) =>
    rows.filter((row) => row.date === date).reduce((sum, row) => sum + Number(row.actual_min), 0);
  expect(text).toContain(
    'session_id,date,start_time,total_min,phase_name,kind,piece,round,actual_min\r\n',
  );
  expect(rows).toHaveLength(15);
  expect(sumMinutes('2027-01-11')).toBeCloseTo(20.2);
  expect(sumMinutes('2027-01-13')).toBeCloseTo(10.1);
  await expect(app.getImage('Monday, January 11: 20.2 min')).toBeVisible();
  await expect(app.getImage('Wednesday, January 13, Today: 10.1 min')).toBeVisible();
});

test('11. Camera permission denied', async ({ app, context }) => {
  await context.clearPermissions();
  await context.grantPermissions(['microphone']);
  await app.runAllRounds();
  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();

  await app.pressButton('Discard');
  await expect(app.getText('No video recorded')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getImage('Today: 26.0 min')).toBeVisible();
});

test('12. Airplane mode', async ({ app, context }) => {
  await context.setOffline(true);
  await app.addReferenceAudio('Etude.wav', createToneWav(5));
  await app.completeSession({ withTake: true });
  expect(await app.listMediaFiles()).toHaveLength(2);

  await app.pressButton('Reports');
  expect(parseCsv((await app.exportCsv('All sessions')).text)).toHaveLength(8);
  await app.navigateBack();
  await app.pressButton('Plans');
  await app.saveAsPlan('Offline');
  expect(JSON.parse((await app.shareFile('Export')).text).name).toBe('Offline');
});
