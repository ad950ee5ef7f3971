import { createSettingsStoreStandIn } from '../../../dev/standIns/settingsStore';
import { loadSettings } from './loadSettings';

const DEFAULTS = {
  unitSystem: 'imperialFraction',
  fractionDenominator: 16,
  angleFormat: 'decimal',
  bladeSpeed: 3,
  keepAwake: false,
  theme: 'dark',
};

test('uses the defaults on a fresh install', async () => {
  expect(await loadSettings(createSettingsStoreStandIn())).toEqual(DEFAULTS);
});

test.each(['', '{"theme":', 'null', '[]', '7'])(
  'uses the defaults for the text %j',
  async (json) => {
    expect(await loadSettings(createSettingsStoreStandIn({ settings: json }))).toEqual(DEFAULTS);
  },
);

test('uses the defaults when the read fails', async () => {
  const store = createSettingsStoreStandIn({ settings: '{"theme":"light"}' });
  store.isFailing = true;

  expect(await loadSettings(store)).toEqual(DEFAULTS);
});

test('keeps the valid settings beside an invalid one', async () => {
  const store = createSettingsStoreStandIn({ settings: '{"theme":"light","bladeSpeed":9}' });

  expect(await loadSettings(store)).toEqual({ ...DEFAULTS, theme: 'light' });
});
