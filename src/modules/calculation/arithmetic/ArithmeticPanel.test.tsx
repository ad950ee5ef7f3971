import { fireEvent, screen, within } from '@testing-library/react-native';

import { press, renderApp } from '../../../../dev/testing/renderApp';
import { ArithmeticPanel } from './ArithmeticPanel';

function renderPanel(settings = {}) {
  return renderApp({ settings, children: <ArithmeticPanel /> });
}

async function pressKeys(...names: string[]) {
  for (const name of names) await press(name);
}

function getReadout() {
  return within(screen.getByTestId('readout'));
}

test('explains the empty tape', async () => {
  await renderPanel();
  expect(screen.getByText(/Answers stay here/)).toBeOnTheScreen();
});

test('shows the running result before equals is pressed', async () => {
  await renderPanel();
  await pressKeys('6', 'Feet', '5', '3/8', 'Inches', 'Divided by', '2');
  expect(getReadout().getByText(`3' 2-11/16"`)).toBeOnTheScreen();
});

test('adds mixed numbers that have no units', async () => {
  await renderPanel();
  await pressKeys('4', 'space', '1', 'Fraction slash', '2', 'Plus', '9', 'Equals');
  expect(getReadout().getByText('13-1/2')).toBeOnTheScreen();
});

test('mixes metric into an imperial sum', async () => {
  await renderPanel();
  await pressKeys('1', 'Feet', 'Plus', 'Show metric keys', '1', 'Meters');
  expect(getReadout().getByText(`4' 3-3/8"`)).toBeOnTheScreen();
});

test('starts with metric keys and results in metric', async () => {
  await renderPanel({ unitSystem: 'metric' });
  await pressKeys('2', 'Meters', 'Minus', '4', '5');
  expect(getReadout().getByText('1955 mm')).toBeOnTheScreen();
});

test('evaluates a pasted sum', async () => {
  await renderPanel();
  fireEvent.changeText(screen.getByLabelText('Number or sum'), `12' 6-3/8" + 3' 8-1/2"`);
  expect(getReadout().getByText(`16' 2-7/8"`)).toBeOnTheScreen();
});

test('reuses a line of the tape without rounding it', async () => {
  await renderPanel();
  await pressKeys('1', 'Feet', 'Divided by', '7', 'Equals', 'Clear', '7', '0', 'Times');
  await press(/^1 foot divided by 7 equals/);
  expect(getReadout().getByText(`10' 0"`)).toBeOnTheScreen();
});

test('says why a division by zero has no result', async () => {
  await renderPanel();
  await pressKeys('8', 'Divided by', '0', 'Equals');
  expect(screen.getByRole('alert')).toHaveTextContent('You can’t divide by zero.');
});

test('gives a haptic tap with a refusal', async () => {
  const { haptics } = await renderPanel();
  await pressKeys('8', 'Divided by', '0', 'Equals');
  expect(haptics.events).toEqual(['error']);
});

test('deletes an operator with a hardware keyboard’s backspace', async () => {
  await renderPanel();
  await pressKeys('8', 'Plus');
  fireEvent(screen.getByLabelText('Number or sum'), 'keyPress', {
    nativeEvent: { key: 'Backspace' },
  });
  expect(screen.getByLabelText('Number or sum')).toHaveDisplayValue('8');
});
