// Renders apps/mobile/assets/logo.svg into every picture that the app's config names.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findBrowser } from './browser.mjs';

const assets = new URL('../apps/mobile/assets/', import.meta.url);
const ORANGE = '#D74100';

// `logo` is the share of the picture's width. Android crops an adaptive icon
// to a circle of 61% at worst, and a splash icon to one of 67%.
const PICTURES = {
  icon: { size: 1024, logo: '64%', ground: ORANGE },
  'adaptive-icon': { size: 1024, logo: '46%' },
  'monochrome-icon': { size: 1024, logo: '46%' },
  'notification-icon': { size: 96, logo: '88%' },
  'splash-icon': { size: 512, logo: '64%', ground: ORANGE, radius: '22%' },
  favicon: { size: 96, logo: '76%', ground: ORANGE, radius: '22%' }
};

const svg = readFileSync(new URL('logo.svg', assets), 'utf8');
const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage();

for (const [name, picture] of Object.entries(PICTURES)) {
  const { size, logo, ground = 'none', radius = 0 } = picture;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { height: 100vh; display: grid; place-items: center; background: ${ground}; border-radius: ${radius} }
      svg { width: ${logo} }
    </style>
    <div>${svg}</div>`);
  await page.screenshot({
    path: fileURLToPath(new URL(`images/${name}.png`, assets)),
    omitBackground: true
  });
}
await browser.close();
