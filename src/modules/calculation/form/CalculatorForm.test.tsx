import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fillFields, openCalculator, pressKeys } from '../../../../dev/testing/calculatorScreen';
import { press } from '../../../../dev/testing/renderApp';

const HIP_ROOF = 'Equal-pitch hip roof';

function listHostElements(root = screen.root) {
  return root.findAll(({ type }) => typeof type === 'string');
}

test('a key press re-renders only the focused field and the guide drawing', async () => {
  await openCalculator(HIP_ROOF);
  await press('6/12');
  pressKeys('14');
  // React gives an element new props whenever the component that renders it runs again.
  const propsBefore = new Set(listHostElements().map(({ props }) => props));

  pressKeys('4');

  const renderedElements = listHostElements().filter(({ props }) => !propsBefore.has(props));
  const allowedElements = ['field-run', 'guide-drawing'].flatMap((testId) =>
    listHostElements(screen.getByTestId(testId)),
  );
  expect(screen.getByLabelText('Run')).toHaveDisplayValue('144');
  expect(renderedElements.length).toBeGreaterThan(0);
  expect(renderedElements.filter((element) => !allowedElements.includes(element))).toHaveLength(0);
});

test('keeps the system keyboard away from its fields', async () => {
  await openCalculator(HIP_ROOF);
  expect(screen.getByLabelText('Run')).toHaveProp('showSoftInputOnFocus', false);
});

test('marks the focused field in the guide drawing', async () => {
  await openCalculator(HIP_ROOF);
  await press('6/12');
  const guide = within(screen.getByTestId('guide-drawing'));
  expect(guide.getByLabelText(/with the run marked/)).toBeOnTheScreen();
});

test('converts the run when it is switched to the span', async () => {
  await openCalculator(HIP_ROOF);
  fillFields({ Run: `12'` });
  await press('Switch to span');
  expect(screen.getByLabelText('Span')).toHaveDisplayValue(`24' 0"`);
});

test('converts the pitch when its chip is pressed', async () => {
  await openCalculator(HIP_ROOF);
  pressKeys('6');
  await press('Unit of pitch: rise per 12');
  expect(screen.getByLabelText('Pitch')).toHaveDisplayValue('26.57');
});

test('sums up a chosen stock size in the lumber line', async () => {
  await openCalculator(HIP_ROOF);
  await press(/^Lumber and spacing/);
  await press('Next');
  await press('Next');
  await press('2×10');
  expect(screen.getByText(/^2×10 at 16"/)).toBeOnTheScreen();
});

test('brings back the earlier value after unreadable text, and says why', async () => {
  await openCalculator(HIP_ROOF);
  fillFields({ Run: `12'`, Pitch: '6' });
  fillFields({ Run: '12x' });
  await press('Next');

  expect(screen.getByLabelText('Run')).toHaveDisplayValue(`12'`);
  expect(screen.getByText(/^Couldn't read “12x”/)).toBeOnTheScreen();
});

describe('an error', () => {
  test('gives a haptic', async () => {
    const { haptics } = await openCalculator(HIP_ROOF);
    await press('Next');
    expect(haptics.events).toEqual(['error']);
  });

  test('is announced with its field', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await openCalculator(HIP_ROOF);
    await press('Next');
    expect(announce).toHaveBeenCalledWith('Pitch: Enter a value greater than 0');
  });
});
