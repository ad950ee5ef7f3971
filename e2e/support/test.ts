import { test as baseTest, expect, type Page } from '@playwright/test';

import type {} from '../../dev/preview/PreviewControls';
import type { PreviewOptions } from '../../dev/preview/previewOptions';

const APP_START_TIMEOUT_MS = 200_000;

/** Chromium's own notes on software WebGL, which no page can prevent. */
const GRAPHICS_DRIVER_MESSAGE = /GL Driver Message|GPU stall due to ReadPixels/;

export interface PreviewFixtures {
  defaultPreviewOptions: PreviewOptions;
  /** Opens the preview on Home. Calling it again restarts the app with its stored data. */
  openApp: (options?: PreviewOptions) => Promise<void>;
}

function isOutsideUrl({ protocol, hostname }: URL): boolean {
  return /^(http|ws)s?:$/.test(protocol) && hostname !== 'localhost';
}

/** Every test fails on a request that would leave this machine, and on any console warning. */
export const test = baseTest.extend<PreviewFixtures>({
  defaultPreviewOptions: [{}, { option: true }],

  page: async ({ page, context }, runTest) => {
    const problems: string[] = [];
    await context.route(isOutsideUrl, (route) => {
      problems.push(`Request to ${route.request().url()}`);
      return route.abort();
    });
    page.on('pageerror', (error) => problems.push(`Uncaught ${error.stack ?? error.message}`));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !GRAPHICS_DRIVER_MESSAGE.test(message.text())) {
        problems.push(`Console ${message.type()}: ${message.text()}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },

  openApp: async ({ page, defaultPreviewOptions }, runTest) => {
    await runTest(async (options) => {
      const allOptions = {
        links: 'online',
        documents: 'complete',
        ...defaultPreviewOptions,
        ...options,
      };
      const query = Object.entries(allOptions).map(([key, value]) => `${key}=${value}`);
      await page.goto(`/app.html?${query.join('&')}`);
      await Promise.race([
        page.getByRole('heading', { name: 'Kingpost' }).waitFor({ timeout: APP_START_TIMEOUT_MS }),
        // Fails at once when the app crashes while it starts.
        new Promise((_, reject) => page.once('pageerror', reject)),
      ]);
    });
  },
});

export { expect };

/** Presses the control with exactly this accessible name. */
export async function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

export function openTab(page: Page, name: 'Calculators' | 'Projects' | 'Knowledge' | 'Settings') {
  return press(page, name, 'tab');
}
