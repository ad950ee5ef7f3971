export const DATABASE_NAME = 'kingpost.db';

/** The key of the `Settings` JSON in `settingsStore`. */
export const SETTINGS_KEY = 'settings';
