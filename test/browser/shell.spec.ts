import { expect, test } from './support/fixtures';

test('a second tab explains why it cannot open', async ({ app, context }) => {
  await app.resumeClock();
  const secondTab = await context.newPage();
  await secondTab.goto(app.baseUrl);
  await expect(secondTab.getByText('Already open in another tab')).toBeVisible();
});

test('a database from a newer version is reported', async ({ app, page }) => {
  await app.executeSql('pragma user_version = 99');
  await page.reload();
  await expect(page.getByText('It was saved by a newer version of the app.')).toBeVisible();
});

test('a screen that throws shows a way back', async ({ app, violations }) => {
  await app.executeSql("insert into plans values ('id', 'Name', 'name', 'invalid json', '', '')");
  await app.pressButton('Plans');
  await app.pressButton('Back to Home');
  await expect(app.getButton('Edit setup')).toBeVisible();
  expect(violations.splice(0)).toEqual([expect.stringContaining('JSON')]);
});

for (const route of ['session', 'reports/unknown-id', 'unknown-route']) {
  test(`loading /${route} directly leads to Home`, async ({ app, page }) => {
    await app.resumeClock();
    await page.goto(`${app.baseUrl}/${route}`);
    await expect(app.getButton('Edit setup')).toBeVisible();
  });
}

for (const [locale, warmupName, expectedUtterance] of [
  ['de-DE', 'Einspielen', { text: 'Einspielen', lang: 'de-DE' }],
  ['es-ES', 'Calentamiento', { text: 'Calentamiento', lang: 'es-ES' }],
  ['zh-CN', '热身', { text: '热身', lang: 'zh-CN' }],
  ['ja-JP', 'Warm-up', { text: 'ウォームアップ', lang: 'ja-JP' }],
  ['pl-PL', 'Warm-up', { text: 'Warm-up', lang: 'en-US' }],
]) {
  test.describe(`in locale ${locale}`, () => {
    test.use({ locale });

    test('the default warm-up is named and announced', async ({ app, page }) => {
      await expect(app.getText(warmupName)).toBeVisible();
      await app.startSession();
      expect(await page.evaluate(() => probes.utterances)).toMatchObject([expectedUtterance]);
    });
  });
}
