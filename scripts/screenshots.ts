// Photographs every screen into screenshots/, and makes the README's strip from four of them.
// With names as arguments, only those variants are taken.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { LAUNCH, PHONE } from '../test/browser/support/chromium';
import { drive } from '../test/browser/support/driver';
import { serveExport } from '../test/browser/support/server';
import { LONGEST_NAMES, tour, TOUR_TIME, USUAL_NAMES } from '../test/browser/support/tour';

const VARIANTS = {
  phone: { deviceScaleFactor: 2 },
  dark: { colorScheme: 'dark' },
  'small-german': { viewport: { width: 320, height: 568 }, locale: 'de-DE', names: LONGEST_NAMES },
  'small-spanish': { viewport: { width: 320, height: 568 }, locale: 'es-ES' },
  chinese: { locale: 'zh-CN', colorScheme: 'dark', names: LONGEST_NAMES },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 820, height: 1180 } },
};
const STRIP = ['home', 'listen', 'practice', 'reports'];

async function photograph(browser, url, variant) {
  const { names = USUAL_NAMES, ...options } = VARIANTS[variant];
  const page = await (await browser.newContext({ ...PHONE, ...options })).newPage();
  const app = await drive(page, { url, locale: options.locale });
  await page.clock.install({ time: TOUR_TIME });
  await app.open();

  async function visit(name, part) {
    await part?.evaluate((element) => element.scrollIntoView());
    await page.waitForTimeout(200);
    await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  }
  await tour(app, visit, names);
  await page.close();
}

async function makeStrip(browser) {
  const pictures = STRIP.map((name) => {
    const data = readFileSync(`screenshots/phone/${name}.png`, 'base64');
    return `<img src="data:image/png;base64,${data}" style="width: 390px; border-radius: 32px; border: 1px solid #8d816c">`;
  });
  const page = await browser.newPage({ viewport: { width: 1700, height: 900 } });
  await page.setContent(`<div style="display: inline-flex; gap: 24px">${pictures.join('')}</div>`);
  await page.locator('div').screenshot({ path: 'docs/screens.png', omitBackground: true });
}

async function main(variants) {
  const server = await serveExport();
  const browser = await chromium.launch(LAUNCH);
  try {
    for (const variant of variants) await photograph(browser, server.url, variant);
    if (variants.includes('phone')) await makeStrip(browser);
  } finally {
    await browser.close();
    server.close();
  }
}

main(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(VARIANTS));
