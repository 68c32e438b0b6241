// Draws the app's icons: a metronome inside the dial of the Home screen.
import { chromium } from '@playwright/test';

import { DARK, LIGHT } from '../src/ui/palettes';
import { LAUNCH_OPTIONS } from '../test/browser/support/chromium';

function emblem({ body, accent, ground = 'none', scale = 1 }) {
  const ticks = Array.from(
    { length: 30 },
    (_, tick) =>
      `<path d="M0 -41v${tick % 5 === 0 ? 5 : 2.5}" transform="rotate(${tick * 12})" opacity="${tick <= 20 ? 1 : 0.35}"/>`,
  );
  return `<svg viewBox="-50 -50 100 100" style="display: block; background: ${ground}">
    <g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <g stroke="${accent}" stroke-width="2">${ticks.join('')}</g>
      <path d="M-5 -24h10l12 44h-34z" stroke="${body}" stroke-width="3.4"/>
      <path d="M0 11L17 -18" stroke="${accent}" stroke-width="3"/>
      <circle cx="12.3" cy="-10" r="4" fill="${accent}"/>
      <path d="M-14 10h28l3 10h-34z" fill="${body}"/>
    </g>
  </svg>`;
}

const onInk = { body: LIGHT.ground, accent: DARK.brass };
const PICTURES = {
  'assets/icon.png': [1024, { ...onInk, ground: LIGHT.ink }],
  // Android crops an adaptive icon to its middle two thirds.
  'assets/icon-foreground.png': [1024, { ...onInk, scale: 0.66 }],
  'assets/splash-light.png': [768, { body: LIGHT.ink, accent: LIGHT.brass, scale: 0.78 }],
  'assets/splash-dark.png': [768, { ...onInk, scale: 0.78 }],
};

async function main() {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const [path, [size, look]] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0">${emblem(look)}</body>`);
    await page.screenshot({ path, omitBackground: !look.ground });
  }
  await browser.close();
}

main();
