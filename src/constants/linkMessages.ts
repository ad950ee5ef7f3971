export const LINK_MESSAGES = {
  offline: 'No connection — link will open when online.',
  refused: "Couldn't open link.",
} as const;
