import { createToneWav, measurePeak } from '../support/signal';
import { startAudioCapture } from './support/audioCapture';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.pressButton('Edit setup'));

test('the warning starts at a total of 30:01', async ({ app }) => {
  await expect(app.getText('Total 30:00')).toBeVisible();
  await expect(app.getText('Over your 30 min aim')).toBeHidden();
  await app.getField('Warm-up length').fill('5:01');
  await expect(app.getText('Over your 30 min aim')).toBeVisible();
});

test('a value out of range shows the range and blocks Save', async ({ app }) => {
  await app.getField('Rounds').fill('11');
  await app.pressButton('Save');
  await expect(app.getText('Correct the marked fields first.')).toBeVisible();
  await expect(app.getText('Enter 1–10.')).toBeVisible();
});

test('a name is trimmed on save, not while typing', async ({ app }) => {
  await app.getField('Phase name').fill(' Bach ');
  await expect(app.getField('Phase name')).toHaveValue(' Bach ');
  await app.pressButton('Save');
  await app.pressButton('Edit setup');
  await expect(app.getField('Phase name')).toHaveValue('Bach');
});

test('a length typed without a colon shows how it is read', async ({ app }) => {
  await app.getField('Listen per round').fill('90');
  await expect(app.getText('= 1:30')).toBeVisible();
});

test('turning Whole track off restores the typed length', async ({ app }) => {
  await app.getField('Listen per round').fill('0:25');
  await app.getSwitch('Whole track').check();
  await app.getSwitch('Whole track').uncheck();
  await expect(app.getField('Listen per round')).toHaveValue('0:25');
});

test('piece 2 can be added and removed', async ({ app }) => {
  await app.pressButton('Add piece 2');
  await expect(app.getText('Total 51:00')).toBeVisible();
  await app.pressButton('Remove piece 2');
  await expect(app.getText('Total 30:00')).toBeVisible();
});

test('tap tempo sets the tempo', async ({ app }) => {
  for (let tapCount = 0; tapCount < 4; tapCount++) {
    await app.pressButton('Tap tempo');
    await app.advanceClock(0.5);
  }
  await expect(app.getField('Recap tempo (BPM)')).toHaveValue('120');
});

test.describe('leaving with unsaved edits', () => {
  test.beforeEach(async ({ app }) => {
    await app.pressButton('Increase, Rounds');
    await app.navigateBack();
  });

  test('can be cancelled', async ({ app }) => {
    await app.answerDialog('Cancel');
    await expect(app.getField('Rounds')).toHaveValue('4');
  });

  test('discards them once confirmed', async ({ app }) => {
    await app.answerDialog('Discard changes');
    await expect(app.getText('3 rounds')).toBeVisible();
  });
});

test.describe('with an imported track', () => {
  test.beforeEach(async ({ app }) => {
    await app.pickFile('Import audio', 'Übung #2 100%.WAV', createToneWav(46));
    await expect(app.getText('0:46')).toBeVisible();
  });

  test('the preview plays', async ({ app, page }) => {
    const capture = await startAudioCapture(page);
    await app.pressButton('Preview');
    expect(measurePeak(await capture.recordSamples(2))).toBeGreaterThan(0.3);
  });

  test('an unplayable file is rejected and changes nothing', async ({ app }) => {
    await app.pickFile('Import audio', 'page.mp3', '<html></html>');
    await expect(app.dialog).toContainText('This file cannot be played');
    await app.answerDialog('OK');
    await expect(app.getText('Übung #2 100%.WAV')).toBeVisible();
    expect(await app.listMediaFiles()).toHaveLength(1);
  });

  test('deleting it names the plans that use it', async ({ app }) => {
    await app.saveAsPlan('Exam prep');
    await expect(app.getGroup('Exam prep')).toBeVisible();
    await app.navigateBack();
    await app.pressButton('Edit setup');
    await app.pressButton('Imported tracks (1)');
    await app.pressButton('Delete');
    await expect(app.dialog).toContainText('Plans that use it: Exam prep.');
    await app.answerDialog('Delete');
    await expect.poll(() => app.listMediaFiles()).toEqual([]);
  });

  async function markPassageFrom10To30(app) {
    const scrubber = app.page.getByRole('slider');
    await app.pressButton('Passage');
    await scrubber.press('ArrowUp');
    await app.pressButton('Set start');
    await scrubber.press('ArrowUp');
    await scrubber.press('ArrowUp');
    await app.pressButton('Set end');
  }

  test('a passage is marked on the scrubber and nudged by 0.5 s', async ({ app }) => {
    await markPassageFrom10To30(app);
    await app.pressButton('Half a second later, Passage start');
    await expect(app.getText('0:10.5 – 0:30.0')).toBeVisible();
  });

  test('the total follows the passage and the speed of each round', async ({ app }) => {
    await markPassageFrom10To30(app);
    await app.getSwitch('Whole track').check();
    await app.pressButton('Listening speed');
    await app.getField('Speed (%)').fill('50');
    await app.getField('Faster each round (%)').fill('25');
    // 27:00 without listening, plus 40, 27 and 20 s.
    await expect(app.getText('Total 28:27')).toBeVisible();
  });

  test('a passage is fitted to a shorter track, with a message', async ({ app, page }) => {
    await markPassageFrom10To30(app);
    await app.pickFile('Import audio', 'Short.wav', createToneWav(20));
    await expect(page.getByRole('alert')).toContainText('was fitted to it');
    await expect(app.getText('0:10.0 – 0:20.0')).toBeVisible();
  });
});
