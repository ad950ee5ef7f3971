import { createContext } from 'react';

import type { Settings } from '../models/Settings';
import { useRequiredContext } from './useRequiredContext';

interface SettingsContextValue {
  settings: Settings;
  /** Applies the changes at once. Rejects when they could not be stored for the next start. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export const SettingsContext = createContext<SettingsContextValue | undefined>(undefined);

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
