import { fireEvent, screen } from '@testing-library/react-native';

import type { SettingsStoreStandIn } from '../../../dev/standIns/settingsStore';
import { openTab, press, renderApp } from '../../../dev/testing/renderApp';
import { THEMES } from '../../constants/theme';

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const standIns = await renderApp(options);
  await openTab('Settings');
  return standIns;
}

function readStoredSettings(settingsStore: SettingsStoreStandIn): unknown {
  return JSON.parse(settingsStore.items.get('settings') ?? '');
}

test.each([
  ['Metric', { unitSystem: 'metric' }],
  ['Imperial decimal', { unitSystem: 'imperialDecimal' }],
  ['1/32', { fractionDenominator: 32 }],
  ['Degrees-minutes', { angleFormat: 'dms' }],
  ['Light', { theme: 'light' }],
])('stores the choice %s', async (name, expected) => {
  const { settingsStore } = await openSettings();

  await press(name, 'radio');

  expect(readStoredSettings(settingsStore)).toMatchObject(expected);
});

test('shows an example length at the chosen precision', async () => {
  await openSettings();

  await press('1/8', 'radio');

  expect(screen.getByText(`12' 6-3/8"`)).toBeOnTheScreen();
});

test('applies the theme at once', async () => {
  const { systemUi } = await openSettings();

  await press('Light', 'radio');

  expect(screen.getByText('Units')).toHaveStyle({ color: THEMES.light.colors.text });
  expect(systemUi.themeName).toBe('light');
});

test('restores a choice after a restart', async () => {
  const { settingsStore } = await openSettings();
  await press('Metric', 'radio');
  screen.unmount();

  await openSettings({ settingsStore });

  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('stores the blade speed from the slider', async () => {
  const { settingsStore } = await openSettings();

  fireEvent(screen.getByLabelText('Blade speed'), 'valueChange', 0);

  expect(await screen.findByText('Results appear at once.')).toBeOnTheScreen();
  expect(readStoredSettings(settingsStore)).toMatchObject({ bladeSpeed: 0 });
});

test('keeps the screen awake from the start when the setting is on', async () => {
  const { keepAwake } = await renderApp({ settings: { keepAwake: true } });

  expect(keepAwake.isEnabled).toBe(true);
});

test('lets the screen sleep once the setting is turned off', async () => {
  const { keepAwake } = await openSettings({ settings: { keepAwake: true } });

  await press('Keep screen awake', 'switch');

  expect(keepAwake.isEnabled).toBe(false);
});

test('reports a change that could not be stored, and still applies it', async () => {
  const { settingsStore } = await openSettings();
  settingsStore.isFailing = true;

  await press('Metric', 'radio');

  expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('states that no data is collected', async () => {
  await openSettings();

  expect(screen.getByText('No data is collected')).toBeOnTheScreen();
});
