import { defineConfig } from '@playwright/test';

import { PREVIEW_CONFIG } from './e2e/support/browser';
import type { PreviewFixtures } from './e2e/support/test';

const DEVICES = {
  '320': { viewport: { width: 320, height: 568 }, options: { insets: 'statusBar' } },
  '430': { viewport: { width: 430, height: 932 }, options: {} },
  tablet: { viewport: { width: 820, height: 1180 }, options: { insets: 'statusBar' } },
  landscape: { viewport: { width: 1180, height: 820 }, options: { insets: 'statusBar' } },
  'large-text': { viewport: { width: 390, height: 844 }, options: { fontScale: 2 } },
} as const;

export default defineConfig<PreviewFixtures>(PREVIEW_CONFIG, {
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  projects: (['dark', 'light'] as const).flatMap((theme) =>
    Object.entries(DEVICES).map(([deviceName, { viewport, options }]) => ({
      name: `${theme}-${deviceName}`,
      use: {
        viewport,
        deviceScaleFactor: Number(process.env['SCREENSHOT_SCALE'] ?? 2),
        defaultPreviewOptions: { build: 'production', theme, ...options },
      },
    })),
  ),
});
