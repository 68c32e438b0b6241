// Captures every screen into screenshots/<variant>/, and builds docs/screens.png from four of them.
// Arguments name the variants to capture. The default is all of them.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { AppDriver } from '../test/browser/support/AppDriver';
import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from '../test/browser/support/chromium';
import {
  LONGEST_NAMES,
  SAMPLE_START_TIME,
  TYPICAL_NAMES,
} from '../test/browser/support/sampleData';
import { serveExport } from '../test/browser/support/server';
import { visitAllScreens } from '../test/browser/support/visitAllScreens';

const VARIANTS = {
  phone: { deviceScaleFactor: 2 },
  dark: { colorScheme: 'dark' },
  'small-german': { viewport: { width: 320, height: 568 }, locale: 'de-DE', names: LONGEST_NAMES },
  'small-spanish': { viewport: { width: 320, height: 568 }, locale: 'es-ES' },
  chinese: { locale: 'zh-CN', colorScheme: 'dark', names: LONGEST_NAMES },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 820, height: 1180 } },
};
const README_SCREENS = ['home', 'listen', 'practice', 'reports'];

async function captureVariant(browser, baseUrl, variant) {
  const { names = TYPICAL_NAMES, ...options } = VARIANTS[variant];
  const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, ...options });
  const app = await AppDriver.attachToPage(page, baseUrl, options.locale);
  await page.clock.install({ time: SAMPLE_START_TIME });
  await app.launchApp();

  async function captureScreen(name, scrollTarget) {
    await scrollTarget?.evaluate((element) => element.scrollIntoView());
    await page.waitForTimeout(200);
    await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  }
  await visitAllScreens(app, captureScreen, names);
  await page.close();
}

async function buildReadmeImage(browser) {
  const images = README_SCREENS.map((name) => {
    const data = readFileSync(`screenshots/phone/${name}.png`, 'base64');
    return `<img src="data:image/png;base64,${data}" style="width: 390px; border-radius: 32px; border: 1px solid #8d816c">`;
  });
  const page = await browser.newPage({ viewport: { width: 1700, height: 900 } });
  await page.setContent(`<div style="display: inline-flex; gap: 24px">${images.join('')}</div>`);
  await page.locator('div').screenshot({ path: 'docs/screens.png', omitBackground: true });
}

async function main(variants) {
  const server = await serveExport();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    for (const variant of variants) await captureVariant(browser, server.url, variant);
    if (variants.includes('phone')) await buildReadmeImage(browser);
  } finally {
    await browser.close();
    server.close();
  }
}

main(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(VARIANTS));
