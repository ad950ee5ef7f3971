import {
  fillFields,
  getCalculateKey,
  pressKeys,
  scrollToRow,
  showResults,
} from './support/calculator';
import { expect, press, test } from './support/test';

const CARPENTER = 'Carpenter’s calculator';

test.beforeEach(({ openApp }) => openApp({ bladeSpeed: 0 }));

test('adds two lengths on the keypad, then halves the answer from the tape', async ({ page }) => {
  await press(page, CARPENTER);
  await pressKeys(page, `12'6`);
  await press(page, '3/8');
  await press(page, 'Plus');
  await pressKeys(page, `3'8 1/2"`);
  await press(page, 'Equals');
  await expect(page.getByTestId('readout')).toContainText(`16' 2-7/8"`);

  await press(page, 'Clear');
  await press(page, /equals 16 feet/);
  await press(page, 'Divided by');
  await pressKeys(page, '2');
  await expect(page.getByTestId('readout')).toContainText(`8' 1-7/16"`);
});

test('takes a whole sum from a hardware keyboard', async ({ page }) => {
  await press(page, CARPENTER);
  await page.getByRole('textbox', { name: 'Number or sum' }).pressSequentially('6-3/8 * 2 - 1/4');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('readout')).toContainText('12-1/2');
});

test('converts a metric length to feet and inches', async ({ page }) => {
  await press(page, CARPENTER);
  await press(page, 'Convert', 'radio');
  await fillFields(page, { Length: '2.4 m' });
  await showResults(page);
  await expect(await scrollToRow(page, /^Feet and inches/)).toContainText(`7' 10-1/2"`);
});

test('solves a triangle from its run and diagonal', async ({ page }) => {
  await press(page, CARPENTER);
  await press(page, 'Triangle', 'radio');
  await fillFields(page, { Run: `4'`, Diagonal: `5'` });
  await showResults(page);
  await expect(await scrollToRow(page, /^Rise/)).toContainText(`3' 0"`);
});

test('refuses a diagonal that is shorter than its run', async ({ page }) => {
  await press(page, CARPENTER);
  await press(page, 'Triangle', 'radio');
  await fillFields(page, { Run: `4'`, Diagonal: `3'` });
  await press(page, 'Next');
  await expect(page.getByText(/The diagonal must be longer than the run/)).toBeVisible();
  await expect(getCalculateKey(page)).toBeDisabled();
});
