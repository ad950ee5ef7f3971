import type { ParseErrorCode } from '../models/ParseResult';
import { MAX_VALUE_TEXT_LENGTH } from './limits';

export const PARSE_ERROR_MESSAGES: Record<ParseErrorCode, string> = {
  empty: 'Enter a value.',
  tooLong: `A value can have at most ${MAX_VALUE_TEXT_LENGTH} characters.`,
  unreadable: 'That isn’t a number Kingpost can read.',
  ambiguousComma: 'That comma could mean thousands or a decimal. Leave it out, or use a point.',
  ambiguousPoint: 'That could be millimeters or meters. Leave the point out, or add m.',
  improperFraction:
    'That fraction is one or more. Put a space after the whole number, as in 6 3/16.',
  zeroDenominator: 'A fraction can’t have 0 on the bottom.',
  missingUnit: `Two numbers need their units, as in 12' 6".`,
  unitOrder: `Put the larger unit first, as in 12' 6", and don’t mix in metric.`,
  unreadablePitch: 'Type a pitch as 6, 6/12 or 22.5°.',
  ambiguousPitch:
    'A fraction alone could be the rise or the whole pitch. Type it over 12, as in 0.5/12.',
  unreadableAngle: `Type an angle as 22.5 or 22° 30'.`,
};
