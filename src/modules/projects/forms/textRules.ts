import type { ZodType } from 'zod/v3';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../constants/projectLimits';
import { nameSchema, noteSchema } from '../../../models/userText';

export interface TextRule {
  schema: ZodType<string>;
  maxLength: number;
  isMultiline: boolean;
}

export const NAME_RULE: TextRule = {
  schema: nameSchema,
  maxLength: MAX_NAME_LENGTH,
  isMultiline: false,
};

export const NOTE_RULE: TextRule = {
  schema: noteSchema,
  maxLength: MAX_NOTE_LENGTH,
  isMultiline: true,
};

export function findTextError(rule: TextRule, text: string): string | undefined {
  return rule.schema.safeParse(text).error?.issues[0]?.message;
}
