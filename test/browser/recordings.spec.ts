import { createToneWav, measureFrequency } from '../support/signal';
import { CAPTURE_SAMPLE_RATE, startAudioCapture } from './support/audioCapture';
import { expect, test } from './support/fixtures';

function getVideoPosition(page) {
  return page.locator('video').evaluate((video) => video.currentTime);
}

test.describe('a kept take', () => {
  test.beforeEach(({ app }) => app.completeSession({ withTake: true }));

  test('is listed with its pieces, length, tempo and size', async ({ app, page }) => {
    await app.pressButton('Recordings');
    await expect(page.getByRole('group')).toHaveText(
      /Jan 13, 2027.*Piece 10:0\d · 80 BPM · \d\.\d MB/,
    );
    await expect(page.getByText(/^1 recording, \d\.\d MB in all$/)).toBeVisible();
  });

  test('plays after a relaunch', async ({ app, page }) => {
    await app.launchApp();
    await app.pressButton('Recordings');
    await app.pressButton('Play');
    await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(0);
  });

  test('can be deleted without losing its minutes', async ({ app }) => {
    const expectedSeconds = await app.getLoggedSeconds();
    await app.pressButton('Recordings');
    await app.pressButton('Delete');
    await app.answerDialog('Delete');
    await expect.poll(() => app.listMediaFiles()).toEqual([]);
    expect(await app.getLoggedSeconds()).toEqual(expectedSeconds);
  });

  test('whose file is gone says so and can be removed', async ({ app }) => {
    await app.deleteMediaFile((await app.listMediaFiles())[0]);
    await app.pressButton('Recordings');
    await expect(app.getText('The file is missing')).toBeVisible();
    await app.pressButton('Delete');
    await app.answerDialog('Delete');
    await expect(app.getText('No recap videos')).toBeVisible();
  });

  test('is one tap away in the review of the next take', async ({ app, page }) => {
    await app.runAllRounds();
    await app.recordTake();
    const currentSource = await page.locator('video').getAttribute('src');
    await page.getByRole('tab', { name: 'Previous take' }).click();
    await expect(page.locator('video')).not.toHaveAttribute('src', currentSource);
    await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(0);
  });
});

test('the reference is one tap away from a recording', async ({ app, page }) => {
  await app.addReferenceAudio(
    'Etude.wav',
    createToneWav(30, () => 400),
  );
  await app.completeSession({ withTake: true });
  await app.pressButton('Recordings');
  await app.pressButton('Play');
  const capture = await startAudioCapture(page);
  await page.getByRole('tab', { name: 'Reference' }).click();
  expect(measureFrequency(await capture.recordSamples(2), CAPTURE_SAMPLE_RATE)).toBeCloseTo(
    400,
    -1,
  );
});
