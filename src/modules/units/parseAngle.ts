import type { ParseErrorCode, ParseResult } from '../../models/ParseResult';
import type { PitchUnit } from '../../models/Quantity';
import { atan2Degrees } from '../geometry';
import { mapValue, parseSignedText } from './normalizeText';
import { parseAmount } from './parseNumber';

const DEGREES = /^(.+?) ?(?:°|deg\.?|degrees?)(?: ?([\d.]+) ?(?:'(?: ?([\d.]+) ?")?)?)?$/;
const SLOPE_IN_DEGREES = /\/(12|1000) ?(°|deg)/;
const PERCENT = /^(.+?) ?%$/;
const RISE_OVER_STANDARD_RUN = /^(.+?)"?[/-](12|1000)"?$/;
const RISE_TO_RUN = /^(.+?)"? ?(?::|in|on|over|to|and) ?([\d.,]+)"?$/;
const RISE_PER_FOOT = /^(.+?) ?(?:"|in\.?|inch|inches)(?:\/| per )(?:ft\.?|foot)$/;
const PITCH_SUFFIX = / ?(?:pitch|slope)$/;
const LONE_FRACTION = /^\d+\/\d+$/;

const RUNS = { risePer12: 12, risePer1000: 1000 };

/** Keeps a specific cause, and replaces a general one with `reason`, which shows the right forms. */
function withReason(result: ParseResult, reason: ParseErrorCode): ParseResult {
  const isGeneral = !result.ok && ['unreadable', 'missingUnit'].includes(result.reason);
  return isGeneral ? { ok: false, reason } : result;
}

function parseDegrees(text: string): ParseResult {
  const [, degreesText = text, minutesText = '0', secondsText = '0'] = DEGREES.exec(text) ?? [];
  const minutes = Number(minutesText);
  const seconds = Number(secondsText);
  if (!(minutes < 60 && seconds < 60)) return { ok: false, reason: 'unreadableAngle' };
  return mapValue(parseAmount(degreesText), (degrees) => degrees + minutes / 60 + seconds / 3600);
}

function parseSlope(riseText: string, run: number): ParseResult {
  return mapValue(parseAmount(riseText), (rise) => atan2Degrees(rise, run));
}

function parsePitchMagnitude(text: string, pitchUnit: PitchUnit): ParseResult {
  if (SLOPE_IN_DEGREES.test(text)) return { ok: false, reason: 'unreadablePitch' };
  if (DEGREES.test(text)) return parseDegrees(text);

  const [, percentText] = PERCENT.exec(text) ?? [];
  if (percentText) return parseSlope(percentText, 100);

  const [, risePerFootText] = RISE_PER_FOOT.exec(text) ?? [];
  if (risePerFootText) return parseSlope(risePerFootText, RUNS.risePer12);

  const [, riseText, runText] = RISE_OVER_STANDARD_RUN.exec(text) ?? RISE_TO_RUN.exec(text) ?? [];
  if (riseText && runText) {
    const run = parseAmount(runText);
    if (!run.ok) return run;
    return run.value > 0
      ? parseSlope(riseText, run.value)
      : { ok: false, reason: 'zeroDenominator' };
  }

  // "1/4" is 1/4 in 12 to one framer and a quarter pitch, 6/12, to another.
  if (LONE_FRACTION.test(text)) return { ok: false, reason: 'ambiguousPitch' };
  return pitchUnit === 'degrees' ? parseAmount(text) : parseSlope(text, RUNS[pitchUnit]);
}

/** Reads a pitch as its slope in degrees. `pitchUnit` applies only to a bare number. */
export function parsePitch(text: string, pitchUnit: PitchUnit): ParseResult {
  const result = parseSignedText(text, (pitchText) =>
    parsePitchMagnitude(pitchText.replace(PITCH_SUFFIX, ''), pitchUnit),
  );
  return withReason(result, 'unreadablePitch');
}

/** Reads decimal degrees, or degrees with minutes and seconds. */
export function parseAngle(text: string): ParseResult {
  return withReason(parseSignedText(text, parseDegrees), 'unreadableAngle');
}
