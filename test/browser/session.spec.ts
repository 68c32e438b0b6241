import { createTwoRoundConfig } from '../support/configs';
import {
  computeIntervals,
  createToneWav,
  findOnsets,
  measureFrequency,
  measurePeak,
} from '../support/signal';
import { CAPTURE_SAMPLE_RATE, findClickTimesMs, startAudioCapture } from './support/audioCapture';
import { expect, test } from './support/fixtures';

test.describe('the runner', () => {
  test('Back asks before ending the session', async ({ app, page }) => {
    await app.resumeClock();
    await app.startSession();
    await page.evaluate(() => history.back());
    await expect(app.dialog).toContainText('End this session?');
  });

  test('a double tap on Start does not press Pause', async ({ app, page }) => {
    const { x, y, width, height } = await app.getButton('Start').boundingBox();
    await app.startSession();
    await app.advanceClock(0.2);
    await page.mouse.click(x + width / 2, y + height / 2);
    await app.advanceClock(10);
    await expect(app.timer).toHaveText('4:50');
  });

  test('the recap does not start behind the End dialog', async ({ app }) => {
    await app.startSession();
    await app.pressButton('End');
    await app.advanceClock(3600);
    await expect(app.page.getByText('Disconnect headphones')).toBeVisible();
    await expect(app.getText('Starting in')).toBeHidden();
  });

  test('a long absence can be excluded', async ({ app }) => {
    await app.startSession();
    await app.advanceClock(120);
    await app.backgroundApp(24 * 3600);
    await app.pressButton("Don't count the time away");
    await expect(app.timer).toHaveText('3:00');
    await expect(app.getButton('Resume')).toBeVisible();
  });

  test('a tone replaces the cue when the voice is off', async ({ app, page }) => {
    await app.seedData({ config: createTwoRoundConfig({ voiceOn: false }) });
    const capture = await startAudioCapture(page);
    await app.startSession();
    expect(measurePeak(await capture.drainSamples(4))).toBeGreaterThan(0.3);
    expect(await app.getSpokenTexts()).toEqual([]);
  });

  test('the note of a piece is shown during that piece', async ({ app }) => {
    await app.seedData({ config: createTwoRoundConfig({}, { note: 'Long bows' }) });
    await app.startSession();
    await expect(app.getText('Long bows')).toBeHidden();
    await app.pressButton('Skip phase');
    await expect(app.getText('Long bows')).toBeVisible();
  });

  test('the practice click plays at the tempo of its round', async ({ app, page }) => {
    await app.seedData({ config: createTwoRoundConfig({}, { practiceBpm: 100, bpmStep: 20 }) });
    const capture = await startAudioCapture(page);
    await app.startSession();
    await app.advanceClock(420);
    const intervalsMs = computeIntervals(findClickTimesMs(await capture.recordSamples(4)));
    expect(Math.min(...intervalsMs)).toBeCloseTo(500, 0);
  });

  test('the beat dots follow the click', async ({ app, page }) => {
    await app.seedData({ config: createTwoRoundConfig({ warmupBpm: 40 }) });
    await app.resumeClock();
    await app.startSession();
    for (const beat of [1, 2, 3, 4]) await expect(page.getByTestId(`beat-${beat}`)).toBeVisible();
  });
});

test.describe('a passage', () => {
  /** The first 0.5 s of output from a track that is 400 Hz from 10 to 11 s, and 200 Hz elsewhere. */
  async function measureOpeningFrequency(app, pieceOverrides) {
    await app.seedData({ config: createTwoRoundConfig({}, pieceOverrides) });
    await app.addReferenceAudio(
      'Etude.wav',
      createToneWav(40, (sec) => (sec >= 10 && sec < 11 ? 400 : 200)),
    );
    const capture = await startAudioCapture(app.page);
    await app.startSession();
    await capture.drainSamples();
    await app.advanceClock(300);
    const samples = await capture.drainSamples(3);
    const [startIndex] = findOnsets(samples, 0.01, CAPTURE_SAMPLE_RATE);
    return measureFrequency(
      samples.subarray(startIndex, startIndex + CAPTURE_SAMPLE_RATE / 2),
      CAPTURE_SAMPLE_RATE,
    );
  }

  test('starts at its start mark', async ({ app }) => {
    expect(await measureOpeningFrequency(app, { passageStartSec: 10 })).toBeCloseTo(400, -1);
  });

  test('keeps its pitch at 70%', async ({ app }) => {
    expect(
      await measureOpeningFrequency(app, { passageStartSec: 10, speedPercent: 70 }),
    ).toBeCloseTo(400, -1);
    await expect(app.getText('70%')).toBeVisible();
  });
});

test.describe('after a kill at 347 s', () => {
  test.beforeEach(async ({ app }) => {
    await app.seedData({ config: createTwoRoundConfig({ recapOn: false }) });
    await app.startSession();
    await app.advanceClock(345);
    await app.advanceClock(2);
    await app.waitForPendingWrites();
  });

  test('the session continues as the same log entry', async ({ app }) => {
    await app.launchApp();
    await app.pressButton('Continue session');
    await expect(app.timer).toHaveText('0:45');
    await app.advanceClock(135);
    await expect
      .poll(() => app.executeSql('select total_sec, status from sessions'))
      .toEqual([[480, 'completed']]);
  });

  test('the offer to continue expires after 30 minutes', async ({ app }) => {
    await app.launchApp();
    await expect(app.getButton('Continue session')).toBeVisible();
    await app.advanceClock(30 * 60);
    await expect(app.getButton('Continue session')).toBeHidden();
  });
});

test('an audio-only take is recorded when the camera is denied', async ({ app, context, page }) => {
  await context.clearPermissions();
  await context.grantPermissions(['microphone']);
  await app.runAllRounds();
  await app.pressButton('Record audio only');
  await app.recordTake();
  await app.pressButton('Keep');
  await expect(page.getByText('Audio recorded')).toBeVisible();
});

test.describe('the rating and note from Summary', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.startSession();
    await app.advanceClock(60);
    await app.endSession();
    await page.getByRole('radio', { name: '4 of 5 stars' }).click();
    await app.getField('Note for next time').fill('Slower in bar 12');
    await app.pressButton('Done');
  });

  test('Home shows the note', async ({ app }) => {
    await expect(app.getText('Slower in bar 12')).toBeVisible();
  });

  test('Session detail shows both', async ({ app }) => {
    await app.openLatestSession();
    await expect(app.getGroup('Rating')).toContainText('4 of 5 stars');
    await expect(app.getGroup('Note for next time')).toContainText('Slower in bar 12');
  });
});
