export const FORM_MESSAGES = {
  cannotConvert: 'Fill in the other fields first, or clear this one, to switch it.',
  reset: 'Fields cleared',
  tapeReset: 'Tape cleared',
  invalidRecord: 'These saved inputs no longer work. Correct them, then calculate.',
} as const;

const MAX_QUOTED_LENGTH = 24;

export function describeUnreadableText(text: string, cause: string): string {
  const quoted = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `Couldn't read “${quoted}”. ${cause}`;
}
