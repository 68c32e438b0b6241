import { expect, test as base } from '@playwright/test';

import { LAUNCH, PHONE } from './chromium';
import { drive } from './driver';
import { serveExport } from './server';

export { expect };

export const test = base.extend({
  ...PHONE,
  permissions: async ({}, provide) => provide(PHONE.permissions),
  launchOptions: [LAUNCH, { scope: 'worker' }],
  actionTimeout: 20_000,
  /** The clock stands still here, on a Wednesday evening, until a test moves it. */
  time: ['2027-01-13T19:00:00+01:00', { option: true }],

  server: [
    async ({}, provide) => {
      const server = await serveExport();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** Every test fails on an error in the console, or on a request to another origin. */
  faults: [
    async ({ context, server }, provide) => {
      const faults = [];
      context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
      context.on('weberror', (error) => faults.push(error.error().message));
      context.on('request', (request) => {
        const { origin, protocol, href } = new URL(request.url());
        if (origin !== server.url && protocol !== 'data:') faults.push(`Request to ${href}`);
      });
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page, server, locale, time }, provide) => {
    const app = await drive(page, { url: server.url, locale });
    await page.clock.install({ time: Date.parse(time) - 60_000 });
    await page.clock.pauseAt(time);
    await app.open();
    await provide(app);
  },
});
