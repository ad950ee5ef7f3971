import { screen } from '@testing-library/react-native';

import {
  calculate,
  fillFields,
  openCalculator,
  pressKeys,
} from '../../../dev/testing/calculatorScreen';
import { press } from '../../../dev/testing/renderApp';
import { findCalculator } from '../calculators';

const HIP_ROOF = 'Equal-pitch hip roof';
const SIX_BY_TWELVE_FEET = { Pitch: '6', Run: `12'` };
const TALL_DORMER = {
  'Main roof pitch': '4',
  'Dormer pitch': '12',
  'Dormer width': `12'`,
  'Main run': `10'`,
};

function getCalculateKey() {
  return screen.getByRole('button', { name: 'Calculate' });
}

describe('the calculator screen', () => {
  test(`acceptance check 2: a 6/12 hip roof with a 12' run gives its lengths and plumb angle`, async () => {
    await openCalculator(HIP_ROOF);
    pressKeys('6');
    await press('Next');
    pressKeys(`12'`);
    await press('Calculate');

    expect(screen.getByRole('button', { name: /^Common rafter,/ })).toHaveTextContent(/13' 5"/);
    expect(screen.getByRole('button', { name: /^Hip plan length,/ })).toHaveTextContent(
      /16' 11-5\/8"/,
    );
    expect(screen.getByRole('button', { name: /^Common plumb cut,/ })).toHaveTextContent(/26\.57°/);
  });

  test('acceptance check 3: a polygon refuses 17 sides', async () => {
    await openCalculator('Polygon roof');
    fillFields({ ...SIX_BY_TWELVE_FEET, Sides: '17' });

    expect(screen.getByText('Sides must be 3–16.')).toBeOnTheScreen();
    expect(getCalculateKey()).toBeDisabled();
  });

  test('acceptance check 4: an octagon has a top miter of 22.5°', async () => {
    await calculate('Octagon roof', SIX_BY_TWELVE_FEET);
    expect(screen.getByRole('button', { name: /^Top miter,/ })).toHaveTextContent(/22\.50°/);
  });

  test('acceptance check 9: Help while offline shows the no-connection toast', async () => {
    const { linkOpener } = await openCalculator(HIP_ROOF, { links: 'offline' });
    await press('Help');

    expect(screen.getByText('No connection — link will open when online.')).toBeOnTheScreen();
    expect(linkOpener.openedUrls).toEqual([]);
  });

  test('acceptance check 10: at blade speed 0 the results appear at once', async () => {
    await calculate(HIP_ROOF, SIX_BY_TWELVE_FEET, { settings: { bladeSpeed: 0 } });

    expect(screen.queryByRole('progressbar', { name: 'Calculating' })).toBeNull();
    expect(screen.getByText(`13' 5"`)).toBeOnTheScreen();
  });

  test('acceptance check 11: a dormer above the main ridge is refused, with no results', async () => {
    await calculate('Cut-in dormer', TALL_DORMER);

    expect(screen.getByText(/^Dormer ridge exceeds main ridge\./)).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Results' })).toBeNull();
  });

  test(`acceptance check 12: a Gothic vault with a 10' span asks for a radius of at least 5'`, async () => {
    await openCalculator('Groin vault');
    await press('Gothic', 'radio');
    fillFields({ Span: `10'`, 'Arc radius': `4'` });

    expect(screen.getByText(/at least .*5' 0"/)).toBeOnTheScreen();
    expect(getCalculateKey()).toBeDisabled();
  });
});

test('spins the blade before the results', async () => {
  await calculate(HIP_ROOF, SIX_BY_TWELVE_FEET, { settings: { bladeSpeed: 1 } });

  expect(screen.getByRole('progressbar', { name: 'Calculating' })).toBeOnTheScreen();
  expect(screen.queryByText(`13' 5"`)).toBeNull();
  expect(await screen.findByText(`13' 5"`, {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('gives a haptic tap on Calculate', async () => {
  const { haptics } = await calculate(HIP_ROOF, SIX_BY_TWELVE_FEET);
  expect(haptics.events).toEqual(['tap']);
});

test("opens the calculator's own help page", async () => {
  const { linkOpener } = await openCalculator(HIP_ROOF);
  await press('Help');
  expect(linkOpener.openedUrls).toEqual([findCalculator('equal-hip')?.helpUrl]);
});

test('Edit brings back the inputs and removes the results', async () => {
  await calculate(HIP_ROOF, SIX_BY_TWELVE_FEET);
  await press('Edit');

  expect(screen.getByLabelText('Run')).toHaveDisplayValue(`12'`);
  expect(screen.queryByText(`13' 5"`)).toBeNull();
});

describe('Reset', () => {
  test('clears the fields and the results', async () => {
    await calculate(HIP_ROOF, SIX_BY_TWELVE_FEET);
    await press('Reset');

    expect(screen.getByLabelText('Run')).toHaveDisplayValue('');
    expect(getCalculateKey()).toBeDisabled();
  });

  test('can be undone', async () => {
    await openCalculator(HIP_ROOF);
    fillFields(SIX_BY_TWELVE_FEET);
    await press('Reset');
    await press('Undo');

    expect(screen.getByLabelText('Run')).toHaveDisplayValue(`12'`);
  });
});

describe('remembered lumber and overhang', () => {
  async function reopenCalculator(calculatorName: string) {
    await press('Back');
    await press(calculatorName);
    return screen.findByLabelText('Overhang');
  }

  test('fill the next calculator', async () => {
    await calculate(HIP_ROOF, { ...SIX_BY_TWELVE_FEET, Overhang: '18' });
    expect(await reopenCalculator('Common rafter')).toHaveDisplayValue('18"');
  });

  test('are still there after a restart', async () => {
    const { settingsStore } = await calculate(HIP_ROOF, { ...SIX_BY_TWELVE_FEET, Overhang: '18' });
    screen.unmount();
    await openCalculator(HIP_ROOF, { settingsStore });

    expect(screen.getByLabelText('Overhang')).toHaveDisplayValue('18"');
  });

  test('are forgotten on Reset', async () => {
    await calculate(HIP_ROOF, { ...SIX_BY_TWELVE_FEET, Overhang: '18' });
    await press('Reset');
    expect(await reopenCalculator(HIP_ROOF)).toHaveDisplayValue('');
  });

  test('do not hold up the results when they cannot be stored', async () => {
    const { settingsStore } = await openCalculator(HIP_ROOF);
    settingsStore.isFailing = true;
    fillFields({ ...SIX_BY_TWELVE_FEET, Overhang: '18' });
    await press('Calculate');

    expect(screen.getByText(`13' 5"`)).toBeOnTheScreen();
  });
});

test('keeps the arithmetic entry while another variant is shown', async () => {
  await openCalculator('Carpenter’s calculator');
  pressKeys('417');
  await press('Triangle', 'radio');
  expect(screen.queryByDisplayValue('417')).toBeNull();
  await press('Arithmetic', 'radio');

  expect(screen.getByDisplayValue('417')).toBeOnTheScreen();
});
