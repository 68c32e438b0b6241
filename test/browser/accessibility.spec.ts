import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import { LONGEST_NAMES, SAMPLE_START_TIME, TYPICAL_NAMES } from './support/sampleData';
import { visitAllScreens } from './support/visitAllScreens';

test.use({ startTime: SAMPLE_START_TIME });

for (const colorScheme of ['light', 'dark']) {
  test(`axe-core finds nothing on any screen in ${colorScheme} mode`, async ({ app, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });

    async function auditScreen(screenName) {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => globalThis.axe.run({ preload: false }));
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect.soft(findings, screenName).toEqual([]);
    }
    await visitAllScreens(app, auditScreen, TYPICAL_NAMES);
  });
}

test.describe('on a small phone in German', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'de-DE' });

  test('no text overflows any screen, even with the longest names', async ({ app, page }) => {
    test.slow();

    async function checkOverflow(screenName) {
      const overflowingTexts = await page.locator('[dir=auto]').evaluateAll((elements) =>
        elements
          .filter((element) => {
            const { left, right } = element.getBoundingClientRect();
            return left < 0 || right > innerWidth;
          })
          .map((element) => element.textContent),
      );
      expect.soft(overflowingTexts, screenName).toEqual([]);
    }
    await visitAllScreens(app, checkOverflow, LONGEST_NAMES);
  });
});

test('a session can be run by keyboard', async ({ app, page }) => {
  async function activateByKeyboard(label) {
    const button = app.getButton(label);
    const isFocused = () => button.evaluate((element) => element === document.activeElement);
    for (let tabCount = 0; tabCount < 20 && !(await isFocused()); tabCount++) {
      await page.keyboard.press('Tab');
    }
    await expect(button).toBeFocused();
    await page.keyboard.press('Enter');
  }

  await activateByKeyboard('Start');
  await app.timer.waitFor();
  await app.advanceClock(60);
  for (const label of ['Pause', 'Resume', 'Skip phase', 'End', 'End session', 'Done']) {
    await activateByKeyboard(label);
  }
  await expect(app.getImage('Today: 1.0 min')).toBeVisible();
});
