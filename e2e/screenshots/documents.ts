import { calculate } from '../support/calculator';
import { defineScene } from '../support/defineScene';
import { openCutCard } from '../support/documents';
import { press } from '../support/test';

const HIP_ROOF = { Pitch: '6', Run: "12'", 'Building length': "36'", Overhang: '18' };

for (const [name, mark] of [
  ['Jack', 'J1'],
  ['Hip', 'H'],
] as const) {
  defineScene(`cut-card-${name.toLowerCase()}`, { bladeSpeed: 0 }, async (page) => {
    await calculate(page, 'Equal-pitch hip roof', HIP_ROOF);
    await openCutCard(page, name, mark);
  });
}

defineScene('cut-card-marks', { bladeSpeed: 0 }, async (page) => {
  await calculate(page, 'Equal-pitch hip roof', HIP_ROOF);
  await openCutCard(page, 'Hip', 'H');
  await page.getByText('Framing square').scrollIntoViewIfNeeded();
});

defineScene('cut-card-steep-bevel', { bladeSpeed: 0, unitSystem: 'metric' }, async (page) => {
  await calculate(page, 'Octagon roof', { Pitch: '35', Run: '1800' });
  await openCutCard(page, 'Jack', 'J1');
});

defineScene('cut-sheet-failed', { bladeSpeed: 0, documents: 'fail' }, async (page) => {
  await calculate(page, 'Equal-pitch hip roof', HIP_ROOF);
  await press(page, 'Cut sheet');
  await press(page, 'Share PDF');
});

defineScene('cut-sheet-templates', { bladeSpeed: 0 }, async (page) => {
  await calculate(page, 'Eyebrow dormer roof', {
    Width: "30'",
    Rise: "8'",
    'Main roof pitch': '1',
  });
  await press(page, 'Cut sheet');
});
