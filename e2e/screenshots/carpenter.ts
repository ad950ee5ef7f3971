import type { Page } from '@playwright/test';

import { fillFields, showResults } from '../support/calculator';
import { defineScene } from '../support/defineScene';
import { press } from '../support/test';

const CARPENTER = 'Carpenter’s calculator';

async function enterSums(page: Page, sums: string[]): Promise<void> {
  await press(page, CARPENTER);
  for (const sum of sums) {
    await fillFields(page, { 'Number or sum': sum });
    await press(page, 'Equals');
  }
}

async function fillVariant(page: Page, variant: string, texts: Record<string, string>) {
  await press(page, CARPENTER);
  await press(page, variant, 'radio');
  await fillFields(page, texts);
}

defineScene('carpenter-empty', {}, (page) => press(page, CARPENTER));

defineScene('carpenter-tape', {}, async (page) => {
  await enterSums(page, ['4 1/2 + 9', `24' × 36'`, `12' 6-3/8" + 3' 8-1/2"`]);
  await press(page, 'Divided by');
  await press(page, '3');
});

defineScene('carpenter-long-sum', {}, async (page) => {
  await enterSums(page, []);
  await fillFields(page, { 'Number or sum': `112' 6-3/8" + 13' 8-15/16" + 2400 mm + 9' 11-1/16"` });
  await press(page, 'Minus');
  await press(page, '7');
});

defineScene('carpenter-refused', {}, (page) => enterSums(page, [`2' + 3' × 4'`]));

defineScene('carpenter-metric', { unitSystem: 'metric' }, (page) =>
  enterSums(page, ['2.4 m + 450']),
);

defineScene('carpenter-triangle-refused', {}, (page) =>
  fillVariant(page, 'Triangle', { Rise: `3'`, Run: `4'`, Diagonal: `5'` }),
);

defineScene('carpenter-triangle-steps', { bladeSpeed: 0 }, async (page) => {
  await fillVariant(page, 'Triangle', { Run: `4'`, Diagonal: `5'` });
  await showResults(page);
  await press(page, 'Steps', 'tab');
  await page.mouse.wheel(0, 300);
});
