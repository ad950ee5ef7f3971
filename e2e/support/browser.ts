import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const PORT = process.env['KINGPOST_PORT'] ?? '8081';
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Without a result, Playwright uses the browser from `npx playwright install chromium`. */
export function findChromium(): string | undefined {
  const searchPath: string = process.env['PATH'] ?? '';
  const directories = searchPath.split(delimiter);
  const candidates = BROWSER_NAMES.flatMap((name) => directories.map((path) => join(path, name)));
  return process.env['CHROMIUM_PATH'] ?? candidates.find(existsSync);
}

/** What the flows and the screenshots share: the preview server and the browser. */
export const PREVIEW_CONFIG = {
  // The first test waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: process.env['CI'] ? 2 : 1,
  forbidOnly: Boolean(process.env['CI']),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      // Skia needs WebGL, which a machine without a GPU provides in software.
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}/app.html`,
    reuseExistingServer: true,
    timeout: 120_000,
  },
} satisfies PlaywrightTestConfig;
