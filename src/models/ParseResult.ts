export type ParseErrorCode =
  | 'empty'
  | 'tooLong'
  | 'unreadable'
  | 'ambiguousComma'
  | 'ambiguousPoint'
  | 'improperFraction'
  | 'zeroDenominator'
  | 'missingUnit'
  | 'unitOrder'
  | 'unreadablePitch'
  | 'ambiguousPitch'
  | 'unreadableAngle';

export type ParseResult = { ok: true; value: number } | { ok: false; reason: ParseErrorCode };
