import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/browser';

const NIGHT = 'radial-gradient(circle at 50% 66%, #35491A, #1B1B1B 58%)';

/** `lamp` is the drawing's share of the width. Android's masks may keep only a circle 61% as wide as an adaptive icon. */
const PICTURES = [
  { name: 'icon', size: 1024, lamp: 0.72, ground: NIGHT, radius: '0' },
  { name: 'adaptive-icon', size: 1024, lamp: 0.52, ground: 'none', radius: '0' },
  { name: 'splash', size: 640, lamp: 0.68, ground: NIGHT, radius: '50%' },
  { name: 'favicon', size: 96, lamp: 0.84, ground: '#1B1B1B', radius: '22%' },
];

async function drawIcons(): Promise<void> {
  const lampSvg = readFileSync('app/assets/lamp.svg', 'utf8');
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { name, size, lamp, ground, radius } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center; background: ${ground}; border-radius: ${radius} }
        svg { width: ${lamp * size}px }
      </style>
      <div>${lampSvg}</div>`);
    await page.screenshot({ path: `app/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
