// Draws the app icons and the splash image into assets/. Run with `npm run icons`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/browser';
import { LOGO_PATH, LOGO_STROKE_WIDTH } from '../../src/constants/logo';
import { THEMES } from '../../src/constants/theme';

const IMAGE_SIZE = 1024;
const LOGO_BOX_SIZE = 48;
const { colors } = THEMES.dark;

interface IconImage {
  fileName: string;
  /** The logo's box, as a fraction of the image's side. */
  logoFraction: number;
  color: string;
  background?: string;
}

// Android masks an adaptive icon to a circle as small as 61% of its side.
const IMAGES: IconImage[] = [
  { fileName: 'icon.png', logoFraction: 0.78, color: colors.accent, background: colors.background },
  { fileName: 'adaptive-icon.png', logoFraction: 0.5, color: colors.accent },
  { fileName: 'monochrome-icon.png', logoFraction: 0.5, color: '#FFFFFF' },
  { fileName: 'splash-icon.png', logoFraction: 0.8, color: colors.accent },
];

function renderPage({ logoFraction, color, background = 'transparent' }: IconImage): string {
  const boxSize = LOGO_BOX_SIZE / logoFraction;
  const left = (LOGO_BOX_SIZE - boxSize) / 2;
  // A triangle looks centered when it sits a little above the middle.
  const top = left + 2;
  return `<body style="margin: 0; background: ${background}">
    <svg style="display: block" viewBox="${left} ${top} ${boxSize} ${boxSize}">
      <path d="${LOGO_PATH}" fill="none" stroke="${color}" stroke-width="${LOGO_STROKE_WIDTH}"
        stroke-linecap="round" stroke-linejoin="round" />
    </svg>
  </body>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(renderPage(image));
    const png = await page.screenshot({ omitBackground: image.background === undefined });
    writeFileSync(join('assets', image.fileName), png);
  }
  await browser.close();
}

void drawIcons();
