import {
  calculate,
  fillFields,
  getCalculateKey,
  getField,
  pressKeys,
  scrollToRow,
  showResults,
} from './support/calculator';
import { expect, press, test } from './support/test';

const HIP_ROOF = 'Equal-pitch hip roof';
const SIX_BY_TWELVE_FEET = { Pitch: '6', Run: `12'` };

test(`acceptance check 2: a 6/12 hip roof with a 12' run`, async ({ page, openApp }) => {
  await openApp();
  await press(page, HIP_ROOF);
  await pressKeys(page, '6');
  await press(page, 'Next');
  await pressKeys(page, `12'`);
  await showResults(page);

  await expect(await scrollToRow(page, /^Common rafter,/)).toContainText(`13' 5"`);
  await expect(await scrollToRow(page, /^Hip plan length,/)).toContainText(`16' 11-5/8"`);
  await expect(await scrollToRow(page, /^Common plumb cut,/)).toContainText('26.57°');
});

test('acceptance check 3: a polygon of 17 sides', async ({ page, openApp }) => {
  await openApp();
  await press(page, 'Polygon roof');
  await fillFields(page, SIX_BY_TWELVE_FEET);
  await getField(page, 'Sides').click();
  await pressKeys(page, '17');

  await expect(page.getByText('Sides must be 3–16.')).toBeVisible();
  await expect(getCalculateKey(page)).toBeDisabled();
});

test('acceptance check 4: the top miter of an octagon', async ({ page, openApp }) => {
  await openApp();
  await calculate(page, 'Octagon roof', SIX_BY_TWELVE_FEET);

  await expect(await scrollToRow(page, /^Top miter,/)).toContainText('22.50°');
});

test('acceptance check 9: Help while offline', async ({ page, openApp }) => {
  await openApp({ links: 'offline' });
  await press(page, HIP_ROOF);
  await press(page, 'Help');

  await expect(page.getByText('No connection — link will open when online.')).toBeVisible();
  await expect(getField(page, 'Pitch')).toBeEditable();
});

test('acceptance check 10: no blade at speed 0', async ({ page, openApp }) => {
  await openApp({ bladeSpeed: 0 });
  await press(page, HIP_ROOF);
  await fillFields(page, SIX_BY_TWELVE_FEET);

  // The page's own next microtask sees what the tap rendered, before any timer can run.
  const rendered = await getCalculateKey(page).evaluate(async (key: HTMLElement) => {
    key.click();
    await Promise.resolve();
    return {
      hasBlade: document.querySelector('[aria-label="Calculating"]') !== null,
      hasResults: document.querySelector('[data-testid="results-list"]') !== null,
    };
  });

  expect(rendered).toEqual({ hasBlade: false, hasResults: true });
  await expect(page.getByRole('button', { name: /^Common rafter,/ })).toContainText(`13' 5"`);
});

test('acceptance check 11: a dormer above the main ridge', async ({ page, openApp }) => {
  await openApp();
  await press(page, 'Cut-in dormer');
  await fillFields(page, {
    'Main roof pitch': '4',
    'Dormer pitch': '12',
    'Dormer width': `12'`,
    'Main run': `10'`,
  });

  await expect(page.getByText('Dormer ridge exceeds main ridge.')).toBeInViewport();
  await expect(getCalculateKey(page)).toBeDisabled();
  await expect(page.getByRole('tab', { name: 'Results' })).toHaveCount(0);
});

test('acceptance check 12: a Gothic radius under half the span', async ({ page, openApp }) => {
  await openApp();
  await press(page, 'Groin vault');
  await press(page, 'Gothic', 'radio');
  await pressKeys(page, `10'`);
  await press(page, 'Next');
  await pressKeys(page, `4'`);

  await expect(page.getByText(/at least .*5'\s+0"/)).toBeVisible();
  await expect(getCalculateKey(page)).toBeDisabled();
});

test('Home to the whole cut list takes at most 8 taps', async ({ page, openApp }) => {
  await openApp();
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => counter.count++, { capture: true });
    return counter;
  });

  await press(page, HIP_ROOF);
  await press(page, '6/12');
  await pressKeys(page, `12'`);
  await showResults(page);
  await press(page, 'Cut list', 'tab');

  for (const piece of [/^Common C,/, /^Hip H,/, /^Jack J1,/, /^Jack J8,/]) {
    await expect(await scrollToRow(page, piece)).toBeVisible();
  }
  expect(await taps.evaluate(({ count }) => count)).toBeLessThanOrEqual(8);
});

test('a hardware keyboard fills the form', async ({ page, openApp }) => {
  await openApp();
  await press(page, HIP_ROOF);
  await expect(getField(page, 'Pitch')).toBeFocused();
  await page.keyboard.type('6\n');
  await expect(getField(page, 'Run')).toBeFocused();
  await page.keyboard.type(`12' 6-3/8"`);

  await expect(page.getByText('= 150-3/8"')).toBeVisible();
});

test('the focused field stays in view on a small phone', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ insets: 'statusBar' });
  await press(page, HIP_ROOF);
  await press(page, /^Lumber and spacing/);
  for (let count = 0; count < 7; count++) await press(page, 'Next');

  await expect(getField(page, 'Plate width')).toBeFocused();
  await expect(getField(page, 'Plate width')).toBeInViewport({ ratio: 1 });
});

test('a tap on the disabled Calculate shows what is missing', async ({ page, openApp }) => {
  await openApp();
  await press(page, HIP_ROOF);
  await pressKeys(page, '6');
  await getCalculateKey(page).click({ force: true });

  await expect(getField(page, 'Run')).toBeFocused();
  await expect(page.getByText('Enter a value greater than 0')).toBeVisible();
});

test('a toast leaves the keys free', async ({ page, openApp }) => {
  await openApp({ links: 'offline' });
  await press(page, HIP_ROOF);
  await press(page, 'Help');

  const toastBox = await page.getByText(/^No connection/).boundingBox();
  const keypadBox = await page.getByTestId('keypad').boundingBox();
  expect(toastBox && toastBox.y + toastBox.height).toBeLessThan(keypadBox?.y ?? 0);
});

test('the drawing comes back for a row far down the results', async ({ page, openApp }) => {
  await openApp({ bladeSpeed: 0 });
  await calculate(page, HIP_ROOF, SIX_BY_TWELVE_FEET);
  await (await scrollToRow(page, /^Hip drop,/)).click();

  await expect(page.getByTestId('pinned-drawing')).toBeInViewport({ ratio: 1 });
});

test('a piece opens its cut card', async ({ page, openApp }) => {
  await openApp({ bladeSpeed: 0 });
  await calculate(page, HIP_ROOF, SIX_BY_TWELVE_FEET);
  await press(page, 'Cut list', 'tab');
  await (await scrollToRow(page, /^Jack J1,/)).click();

  await expect(page.getByRole('heading', { name: 'Jack J1' })).toBeVisible();
});

test('a table of 201 rows mounts only those near the screen', async ({ page, openApp }) => {
  await openApp({ bladeSpeed: 0 });
  const ellipse = { 'Semi-axis a': `5'`, 'Semi-axis b': `3'`, 'Step count': '200' };
  await calculate(page, 'Elliptical X-Y coordinates', ellipse);
  await press(page, 'Table', 'tab');
  await scrollToRow(page, /^Station 40,/);

  expect(await page.getByRole('button', { name: /^Station/ }).count()).toBeLessThan(60);
});
