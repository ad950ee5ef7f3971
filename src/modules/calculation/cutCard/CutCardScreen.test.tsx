import { screen } from '@testing-library/react-native';

import { calculate } from '../../../../dev/testing/calculatorScreen';
import { press } from '../../../../dev/testing/renderApp';

async function openCommonCard() {
  await calculate('Equal-pitch hip roof', { Pitch: '6', Run: "12'", Overhang: '18' });
  await press('Cut list', 'tab');
  await press(/^Common C,/);
  await screen.findByRole('heading', { name: 'Common C' });
}

test('shows the length that the cut list gives', async () => {
  await openCommonCard();
  expect(screen.getByText(`13' 4-3/16"`)).toBeOnTheScreen();
});

test('steps to the next piece', async () => {
  await openCommonCard();
  await press('Next piece');
  expect(screen.getByRole('heading', { name: 'Hip H' })).toBeOnTheScreen();
});

test('has no piece before the first', async () => {
  await openCommonCard();
  expect(screen.getByRole('button', { name: 'Previous piece' })).toBeDisabled();
});
