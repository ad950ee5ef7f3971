import type { Page } from '@playwright/test';

import {
  calculate,
  fillFields,
  getCalculateKey,
  getField,
  pressKeys,
  scrollTo,
  scrollToRow,
} from '../support/calculator';
import { defineScene } from '../support/defineScene';
import { openTab, press } from '../support/test';

const HIP_ROOF = 'Equal-pitch hip roof';
const GARAGE = { Pitch: '6', Run: `12'`, 'Building length': `36'`, Overhang: '18' };
const NO_BLADE = { bladeSpeed: 0 } as const;

/** `changeStorage` runs in the page, after the project has loaded and before the record does. */
async function openSampleRecord(
  page: Page,
  projectName: RegExp,
  recordName: RegExp,
  changeStorage?: () => unknown,
) {
  await openTab(page, 'Projects');
  await page.getByRole('button', { name: projectName }).first().click();
  const record = page.getByRole('button', { name: recordName }).first();
  await record.waitFor();
  if (changeStorage) await page.evaluate(changeStorage);
  await record.click();
}

defineScene('calculation-empty', {}, (page) => press(page, HIP_ROOF));

defineScene('calculation-typing', {}, async (page) => {
  await press(page, HIP_ROOF);
  await press(page, '6/12');
  await pressKeys(page, `12'`);
});

defineScene('calculation-metric', { unitSystem: 'metric' }, async (page) => {
  await press(page, HIP_ROOF);
  await press(page, '22.5°');
  await pressKeys(page, '3600');
});

defineScene('calculation-errors', {}, async (page) => {
  await press(page, HIP_ROOF);
  await fillFields(page, { Pitch: '50', Run: '63/16' });
  await press(page, 'Next');
});

defineScene('calculation-conflict', {}, async (page) => {
  await press(page, HIP_ROOF);
  await fillFields(page, { Pitch: '6', Run: `12' 6-3/8"`, 'Building length': `20'` });
});

defineScene('calculation-lumber', {}, async (page) => {
  await press(page, HIP_ROOF);
  await fillFields(page, GARAGE);
  await press(page, /^Lumber and spacing/);
  await getField(page, 'Ridge depth').click();
});

defineScene('calculation-metric-lumber', { unitSystem: 'metric' }, async (page) => {
  await press(page, HIP_ROOF);
  await press(page, /^Lumber and spacing/);
  await getField(page, 'Rafter depth').click();
});

defineScene('calculation-reset', {}, async (page) => {
  await press(page, HIP_ROOF);
  await fillFields(page, GARAGE);
  await press(page, 'Reset');
});

defineScene('calculation-offline-help', { links: 'offline' }, async (page) => {
  await press(page, HIP_ROOF);
  await press(page, 'Help');
});

defineScene('calculation-blade', { bladeSpeed: 1 }, async (page) => {
  await page.clock.install();
  await press(page, HIP_ROOF);
  await fillFields(page, GARAGE);
  await page.clock.pauseAt(Date.now() + 60_000);
  await getCalculateKey(page).click();
  await page.clock.runFor(300);
});

defineScene('calculation-results', NO_BLADE, async (page) => {
  await calculate(page, HIP_ROOF, GARAGE);
  await (await scrollToRow(page, /^Hip rafter,/)).click();
});

defineScene('calculation-pinned-drawing', NO_BLADE, async (page) => {
  await calculate(page, HIP_ROOF, GARAGE);
  await (await scrollToRow(page, /^Hip backing/)).click();
});

defineScene('calculation-cut-list', NO_BLADE, async (page) => {
  await calculate(page, HIP_ROOF, GARAGE);
  await press(page, '3D', 'tab');
  await press(page, 'Cut list', 'tab');
  await (await scrollToRow(page, 'Show J1 in the drawing')).click();
});

defineScene('calculation-order-and-layout', NO_BLADE, async (page) => {
  await calculate(page, HIP_ROOF, GARAGE);
  await press(page, 'Cut list', 'tab');
  await scrollTo(page, page.getByRole('heading', { name: 'Layout marks' }));
});

defineScene('calculation-empty-cut-list', NO_BLADE, async (page) => {
  await calculate(page, HIP_ROOF, { Pitch: '6', Run: '1"' });
  await press(page, 'Cut list', 'tab');
});

defineScene('calculation-steps', NO_BLADE, async (page) => {
  await calculate(page, HIP_ROOF, GARAGE);
  await press(page, 'Steps', 'tab');
  await scrollToRow(page, /^Step 3,/);
});

defineScene('calculation-table', NO_BLADE, async (page) => {
  await calculate(page, 'Groin vault', { Span: `10'` });
  await press(page, /^Table/, 'tab');
  await (await scrollToRow(page, /^Station 4,/)).click();
});

defineScene('calculation-invalid-record', { data: 'sample' }, (page) =>
  openSampleRecord(page, /^Lake house/, /^Boathouse/),
);

defineScene('calculation-loading-record', { data: 'sample' }, (page) =>
  openSampleRecord(page, /^Garage/, /^Main roof/, () => {
    window.kingpost.repo.findRecord = () => new Promise(() => undefined);
  }),
);

defineScene('calculation-record-error', { data: 'sample' }, (page) =>
  openSampleRecord(page, /^Garage/, /^Main roof/, () => {
    window.kingpost.faults.mode = 'all';
  }),
);

defineScene('calculation-missing-record', { data: 'sample' }, (page) =>
  openSampleRecord(page, /^Garage/, /^Main roof/, () =>
    window.kingpost.repo.deleteProject('sample-garage'),
  ),
);

defineScene('calculation-discard-changes', { data: 'sample' }, async (page) => {
  await openSampleRecord(page, /^Garage/, /^Main roof/);
  await press(page, 'Edit');
  await fillFields(page, { Run: `11'` });
  await press(page, 'Back');
});
