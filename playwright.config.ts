import { defineConfig } from '@playwright/test';

import { PREVIEW_CONFIG } from './e2e/support/browser';

export default defineConfig(PREVIEW_CONFIG, { testDir: 'e2e', testMatch: '*.spec.ts' });
