export { SettingsProvider } from './SettingsProvider';
export { SettingsScreen } from './SettingsScreen';
