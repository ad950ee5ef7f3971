import { SETTINGS_KEY } from '../../constants/storageKeys';
import type { SettingsStore } from '../../models/Services';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../../models/Settings';

/** Never rejects: a failed read or invalid JSON gives the defaults. */
export async function loadSettings(settingsStore: SettingsStore): Promise<Settings> {
  try {
    const json = await settingsStore.getItem(SETTINGS_KEY);
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}
