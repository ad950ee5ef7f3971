import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { PREVIEW_CONFIG } from '../../e2e/support/browser';
import type { Colors } from '../../src/constants/theme';
import type { Tile } from './contactSheetTiles';

const FONT_PATH =
  require.resolve('@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf');
const SHEET_WIDTH = 1500;

/** Writes the tiles side by side into one PNG. */
export async function writeContactSheet(tiles: Tile[], colors: Colors, outputPath: string) {
  const font = readFileSync(FONT_PATH).toString('base64');
  const html = `<style>
    @font-face { font-family: 'Barlow Semi Condensed'; font-weight: 600; src: url(data:font/ttf;base64,${font}); }
    body { display: flex; flex-wrap: wrap; align-items: start; gap: 8px; margin: 8px; font: 600 13px 'Barlow Semi Condensed';
      background: ${colors.background}; color: ${colors.textMuted}; }
    svg { display: block; background: ${colors.canvas}; outline: 1px solid ${colors.border}; border-radius: 16px; }
  </style>${tiles.map(({ title, svg }) => `<div>${title}${svg}</div>`).join('')}`;

  const browser = await chromium.launch(PREVIEW_CONFIG.use.launchOptions);
  try {
    const viewport = { width: SHEET_WIDTH, height: 100 };
    const page = await browser.newPage({ viewport, deviceScaleFactor: 1.5 });
    await page.setContent(html);
    await page.evaluate('document.fonts.ready');
    await page.screenshot({ path: outputPath, fullPage: true });
  } finally {
    await browser.close();
  }
}
