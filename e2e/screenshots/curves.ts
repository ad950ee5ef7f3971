import type { Page } from '@playwright/test';

import { fillFields, scrollToRow, showResults } from '../support/calculator';
import { defineScene } from '../support/defineScene';
import { press } from '../support/test';

interface CurveJob {
  calculatorName: string;
  variantLabel?: string;
  texts: Record<string, string>;
}

const BARREL_DORMER: CurveJob = {
  calculatorName: 'Barrel dormer roof',
  texts: { Width: `6'`, Rise: `2'`, 'Main roof pitch': '10', 'Wall height': '18' },
};

const JOBS: Record<string, CurveJob> = {
  barrel: BARREL_DORMER,
  eyebrow: {
    calculatorName: 'Eyebrow dormer roof',
    texts: { Width: `8'`, Rise: '20', 'Main roof pitch': '8', 'Dormer pitch': '2' },
  },
  ellipse: {
    calculatorName: 'Elliptical X-Y coordinates',
    texts: { 'Semi-axis a': `5'`, 'Semi-axis b': `3'` },
  },
  oval: {
    calculatorName: 'Elliptical hip rafters',
    texts: { 'Semi-axis a': `12'`, 'Semi-axis b': `7'`, Rise: `6'` },
  },
  profile: {
    calculatorName: 'Elliptical hip rafters',
    variantLabel: 'Curved hip',
    texts: { Run: `4'`, Rise: `3'` },
  },
  gothic: {
    calculatorName: 'Groin vault',
    variantLabel: 'Gothic',
    texts: { Span: `10'`, 'Arc radius': `8'`, 'Cross span': `12'` },
  },
};

const NO_BLADE = { bladeSpeed: 0 } as const;

async function fillForm(page: Page, { calculatorName, variantLabel, texts }: CurveJob) {
  await press(page, calculatorName);
  if (variantLabel) await page.getByRole('radio', { name: variantLabel }).click();
  await fillFields(page, texts);
}

async function openResultsTab(page: Page, job: CurveJob, tabName: RegExp) {
  await fillForm(page, job);
  await showResults(page);
  await page.getByRole('tab', { name: tabName }).click();
}

for (const [name, job] of Object.entries(JOBS)) {
  defineScene(`curves-${name}-table`, NO_BLADE, async (page) => {
    await openResultsTab(page, job, /^Table/);
    await (await scrollToRow(page, /^Station 4,/)).click();
  });
}

defineScene('curves-barrel-steps', NO_BLADE, (page) =>
  openResultsTab(page, BARREL_DORMER, /^Steps/),
);

defineScene('curves-barrel-ribs', NO_BLADE, async (page) => {
  await openResultsTab(page, BARREL_DORMER, /^Table/);
  await (await scrollToRow(page, /^Station 3, Distance/)).click();
});

defineScene('curves-barrel-refused', NO_BLADE, async (page) => {
  await fillForm(page, BARREL_DORMER);
  await fillFields(page, { Rise: `4'`, 'Dormer pitch': '10' });
});
