import { z } from 'zod/v3';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../constants/projectLimits';

/** Counts code points, so that an emoji outside the Basic Multilingual Plane is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Shortens `name` as far as needed for the result to be a valid name. */
export function appendNameSuffix(name: string, suffix: string): string {
  const characters = Array.from(name).slice(0, MAX_NAME_LENGTH - countCharacters(suffix));
  return characters.join('').trimEnd() + suffix;
}

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer`,
  );

export const noteSchema = z.string().refine(
  (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
  // A function, so that the app does not load the locale's data while it starts.
  () => ({ message: `Use ${MAX_NOTE_LENGTH.toLocaleString('en-US')} characters or fewer` }),
);
