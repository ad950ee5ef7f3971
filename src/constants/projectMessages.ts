export const NO_PROJECTS_MESSAGE = 'No projects yet — save a calculation to start one.';

export const NEWER_DATABASE_MESSAGE =
  'Your projects were saved by a newer version of Kingpost. They are untouched. Update the app to open them.';

export const STORAGE_FAILED_MESSAGE =
  'Nothing was lost. Check that this device has free space, then try again.';

export const UNKNOWN_CALCULATOR_MESSAGE =
  "This version of Kingpost doesn't have this calculator. Update the app to open it.";
