import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';

import { SETTINGS_KEY } from '../../constants/storageKeys';
import { THEMES } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { SettingsContext } from '../../hooks/useSettings';
import { ThemeContext } from '../../hooks/useTheme';
import type { Settings } from '../../models/Settings';
import { loadSettings } from './loadSettings';

/** Renders nothing until the stored settings are read, so that the wrong theme never flashes. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const { settingsStore } = useServices();
  const [storedSettings, setStoredSettings] = useState<Settings>();

  useEffect(() => {
    void loadSettings(settingsStore).then(setStoredSettings);
  }, [settingsStore]);

  if (!storedSettings) return null;
  return (
    <LoadedSettingsProvider storedSettings={storedSettings}>{children}</LoadedSettingsProvider>
  );
}

interface LoadedSettingsProviderProps {
  storedSettings: Settings;
  children: ReactNode;
}

function LoadedSettingsProvider({ storedSettings, children }: LoadedSettingsProviderProps) {
  const { settingsStore, keepAwake, systemUi } = useServices();
  const [settings, setSettings] = useState(storedSettings);
  // Two updates can come before a render, and the second must build on the first.
  const latestSettingsRef = useRef(storedSettings);
  const theme = THEMES[settings.theme];

  useEffect(() => systemUi.applyTheme(theme), [systemUi, theme]);

  useEffect(() => {
    if (!settings.keepAwake) return undefined;
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [keepAwake, settings.keepAwake]);

  const contextValue = useMemo(
    () => ({
      settings,
      updateSettings(changes: Partial<Settings>) {
        latestSettingsRef.current = { ...latestSettingsRef.current, ...changes };
        setSettings(latestSettingsRef.current);
        return settingsStore.setItem(SETTINGS_KEY, JSON.stringify(latestSettingsRef.current));
      },
    }),
    [settings, settingsStore],
  );

  return (
    <SettingsContext value={contextValue}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </SettingsContext>
  );
}
