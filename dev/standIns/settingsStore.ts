import type { SettingsStore } from '../../src/models/Services';

export interface SettingsStoreStandIn extends SettingsStore {
  items: Map<string, string>;
  isFailing: boolean;
}

export function createSettingsStoreStandIn(
  initialItems: Record<string, string> = {},
): SettingsStoreStandIn {
  const standIn: SettingsStoreStandIn = {
    items: new Map(Object.entries(initialItems)),
    isFailing: false,
    async getItem(key) {
      if (standIn.isFailing) throw new Error(`Injected failure reading key ${key}`);
      return standIn.items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (standIn.isFailing) throw new Error(`Injected failure writing key ${key}`);
      standIn.items.set(key, value);
    },
  };
  return standIn;
}
