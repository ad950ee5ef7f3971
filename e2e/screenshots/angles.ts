import { calculate, scrollToRow } from '../support/calculator';
import { defineScene } from '../support/defineScene';
import { press } from '../support/test';

const PITCHES = { 'Main pitch': '8', 'Adjacent pitch': '12' };

defineScene('angles-selected', { bladeSpeed: 0 }, async (page) => {
  await calculate(page, 'Timber framing angles', PITCHES);
  await (await scrollToRow(page, /^Hip side cut at the peak/)).click();
});

defineScene('angles-steps', { bladeSpeed: 0 }, async (page) => {
  await calculate(page, 'Irregular hip rafter angles', PITCHES);
  await press(page, 'Steps', 'tab');
  await page.mouse.wheel(0, 400);
});

defineScene('angles-leaning', { bladeSpeed: 0 }, (page) =>
  calculate(page, 'Irregular hip rafter angles', {
    'Main pitch': '4',
    'Adjacent pitch': '8',
    'Corner angle': '135',
  }),
);
