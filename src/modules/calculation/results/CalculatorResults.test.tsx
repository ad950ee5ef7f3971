import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { calculate, fillFields } from '../../../../dev/testing/calculatorScreen';
import { press } from '../../../../dev/testing/renderApp';

const HIP_ROOF = 'Equal-pitch hip roof';
const GARAGE = { Pitch: '6', Run: `12'`, 'Building length': `36'`, Overhang: '18' };

function getTab(name: string) {
  return screen.getByRole('tab', { name });
}

test('sums up the overhang, spacing and lumber', async () => {
  await calculate(HIP_ROOF, GARAGE);
  expect(screen.getByText(/^18" overhang · 2×6 at 16"/)).toBeOnTheScreen();
});

test('announces the main result in words', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await calculate(HIP_ROOF, GARAGE);
  expect(announce).toHaveBeenCalledWith('Results ready. common, 13 feet 5 inches.');
});

test('copies a value on a long press', async () => {
  const { clipboard } = await calculate(HIP_ROOF, GARAGE);
  fireEvent(screen.getByRole('button', { name: /^Hip rafter,/ }), 'longPress');

  expect(await screen.findByText(`Copied 18' 0"`)).toBeOnTheScreen();
  expect(clipboard.copiedTexts).toEqual([`18' 0"`]);
});

test('switches to the view that shows a selected result', async () => {
  await calculate(HIP_ROOF, GARAGE);
  await press(/^Rise,/);
  expect(getTab('Elevation')).toBeSelected();
});

test('stays in 3D for a selected piece', async () => {
  await calculate(HIP_ROOF, GARAGE);
  await press('3D', 'tab');
  await press('Cut list', 'tab');
  await press('Show J1 in the drawing');
  expect(getTab('3D')).toBeSelected();
});

test('selects a piece by its mark', async () => {
  await calculate(HIP_ROOF, GARAGE);
  await press('Cut list', 'tab');
  await press('Show J1 in the drawing');
  expect(screen.getByRole('button', { name: 'Show J1 in the drawing' })).toBeSelected();
});

test('comes back to the same tab after an edit', async () => {
  await calculate(HIP_ROOF, GARAGE);
  await press('Cut list', 'tab');
  await press('Edit');
  fillFields({ Overhang: '12' });
  await press('Calculate');
  expect(getTab('Cut list')).toBeSelected();
});

test('selects the station of a tapped table row', async () => {
  await calculate('Elliptical X-Y coordinates', { 'Semi-axis a': `5'`, 'Semi-axis b': `3'` });
  await press('Table', 'tab');
  await press(/^Station 4,/);
  expect(screen.getByRole('button', { name: /^Station 4,/ })).toBeSelected();
});
