import { expect, test as base } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './chromium';
import { serveExport } from './server';

export { expect };

/** Appends console errors, uncaught exceptions and cross-origin requests to `violations`. */
function collectViolations(context, baseUrl, violations) {
  context.on('console', (message) => {
    if (message.type() === 'error') violations.push(message.text());
  });
  context.on('weberror', (webError) => violations.push(webError.error().message));
  context.on('request', (request) => {
    const { origin, protocol, href } = new URL(request.url());
    if (origin !== baseUrl && protocol !== 'data:')
      violations.push(`Cross-origin request: ${href}`);
  });
}

async function launchWithPausedClock(page, { server, locale, startTime }) {
  const app = await AppDriver.attachToPage(page, server.url, locale);
  await app.pauseClockAt(startTime);
  await app.launchApp();
  return app;
}

export const test = base.extend({
  ...PHONE_CONTEXT_OPTIONS,
  permissions: async ({}, provide) => provide(PHONE_CONTEXT_OPTIONS.permissions),
  launchOptions: [LAUNCH_OPTIONS, { scope: 'worker' }],
  actionTimeout: 20_000,
  /** A Wednesday. The page's clock is paused at this time until a test advances it. */
  startTime: ['2027-01-13T19:00:00+01:00', { option: true }],

  server: [
    async ({}, provide) => {
      const server = await serveExport();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** Fails any test that leaves an entry in this list. */
  violations: [
    async ({ context, server }, provide) => {
      const violations = [];
      collectViolations(context, server.url, violations);
      await provide(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page, server, locale, startTime }, provide) => {
    await provide(await launchWithPausedClock(page, { server, locale, startTime }));
  },

  /** A clean install on a second device. */
  secondApp: async ({ browser, server, locale, startTime, violations }, provide) => {
    const context = await browser.newContext();
    collectViolations(context, server.url, violations);
    await provide(
      await launchWithPausedClock(await context.newPage(), { server, locale, startTime }),
    );
    await context.close();
  },
});
