import { fireEvent, screen } from '@testing-library/react-native';

import {
  calculate,
  fillFields,
  openCalculator,
  pressKeys,
} from '../../../dev/testing/calculatorScreen';
import { openTab, press } from '../../../dev/testing/renderApp';

const HIP_ROOF = 'Equal-pitch hip roof';
const CARPENTER = 'Carpenter’s calculator';
const SIX_BY_TWELVE_FEET = { Pitch: '6', Run: `12'` };

async function reopenCalculator(calculatorName: string) {
  await press('Back');
  await press(calculatorName);
  await screen.findByRole('button', { name: 'Reset' });
}

async function reopenInMetric(calculatorName: string) {
  await press('Back');
  await openTab('Settings');
  await press(/^Metric/, 'radio');
  await openTab('Calculators');
  await press(calculatorName);
  await screen.findByRole('button', { name: 'Reset' });
}

async function saveResults() {
  await press('Save');
  fillFields({ 'New project name': 'Garage' });
  await press('Save calculation');
  await screen.findByText(/^Saved/);
}

async function saveHipRoof() {
  await calculate(HIP_ROOF, SIX_BY_TWELVE_FEET);
  await saveResults();
}

async function changeSavedRun() {
  await saveHipRoof();
  await press('Edit');
  fillFields({ Run: `14'` });
}

describe('an unsaved form', () => {
  test('comes back with the field that was being typed', async () => {
    await openCalculator(HIP_ROOF);
    fillFields(SIX_BY_TWELVE_FEET);
    await reopenCalculator(HIP_ROOF);

    expect(screen.getByLabelText('Run')).toHaveDisplayValue(`12'`);
  });

  test('comes back on its variant', async () => {
    await openCalculator('Groin vault');
    await press('Gothic', 'radio');
    await reopenCalculator('Groin vault');

    expect(screen.getByRole('radio', { name: 'Gothic' })).toBeChecked();
  });

  test('is the same length after a change of units', async () => {
    await calculate(HIP_ROOF, { Pitch: '6', Run: '100' });
    await reopenInMetric(HIP_ROOF);

    expect(await screen.findByLabelText('Run')).toHaveDisplayValue('2540 mm');
  });

  test('does not fill another calculator', async () => {
    await calculate(HIP_ROOF, SIX_BY_TWELVE_FEET);
    await reopenCalculator('Common rafter');

    expect(screen.getByLabelText('Run')).toHaveDisplayValue('');
  });
});

describe('a saved calculation', () => {
  test('leaves an empty form for the next one', async () => {
    await saveHipRoof();
    await reopenCalculator(HIP_ROOF);

    expect(screen.getByLabelText('Run')).toHaveDisplayValue('');
  });

  test('keeps its changes when the user decides to stay', async () => {
    await changeSavedRun();
    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Run')).toHaveDisplayValue(`14'`);
  });

  test('asks about changes to a variant that is no longer on screen', async () => {
    await openCalculator(CARPENTER);
    await press('Triangle', 'radio');
    fillFields({ Rise: `3'`, Run: `4'` });
    await press('Calculate');
    await saveResults();
    await press('Edit');
    fillFields({ Run: `5'` });
    await press('Arithmetic', 'radio');
    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes when the user discards its changes', async () => {
    await changeSavedRun();
    await press('Back');
    await press('Discard');

    expect(screen.queryByLabelText('Run')).toBeNull();
  });

  test('closes without a question once the changes are saved', async () => {
    await changeSavedRun();
    await press('Calculate');
    await press('Save');
    await press(/^Update/);
    await screen.findByText(/updated$/);
    await press('Back');

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

describe('the arithmetic tape', () => {
  test('comes back after the calculator was closed', async () => {
    await openCalculator(CARPENTER);
    pressKeys('417');
    await reopenCalculator(CARPENTER);

    expect(screen.getByDisplayValue('417')).toBeOnTheScreen();
  });

  test('keeps a sum in the units that its bare numbers were read in', async () => {
    await openCalculator(CARPENTER);
    fireEvent.changeText(screen.getByLabelText('Number or sum'), `12' + 6`);
    await press('Equals');
    await reopenInMetric(CARPENTER);

    expect(screen.getByRole('button', { name: /equals 12 feet 6 inches$/ })).toBeOnTheScreen();
  });

  test('is cleared by Reset', async () => {
    await openCalculator(CARPENTER);
    pressKeys('417');
    await press('Reset');

    expect(screen.queryByDisplayValue('417')).toBeNull();
  });

  test('comes back on Undo', async () => {
    await openCalculator(CARPENTER);
    pressKeys('417');
    await press('Reset');
    await press('Undo');

    expect(screen.getByDisplayValue('417')).toBeOnTheScreen();
  });
});
