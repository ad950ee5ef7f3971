import type { Settings } from '../../models/Settings';

export interface SettingsSectionProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}
