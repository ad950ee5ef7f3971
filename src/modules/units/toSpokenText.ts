import { NOT_FINITE_TEXT } from './formatNumber';

const FRACTION_NAMES: Record<string, string> = {
  2: 'half',
  4: 'quarter',
  8: 'eighth',
  16: 'sixteenth',
  32: 'thirty-second',
};

function countUnit(amount: string, singular: string, plural = `${singular}s`): string {
  return `${amount} ${amount === '1' ? singular : plural}`;
}

function speakFraction(text: string, numerator: string, denominator: string): string {
  const name = FRACTION_NAMES[denominator];
  return name ? countUnit(numerator, name) : text;
}

/** Rewrites the lengths, pitches and angles in displayed text as words, for screen readers. */
export function toSpokenText(text: string): string {
  if (text === NOT_FINITE_TEXT) return 'not possible';
  return text
    .replace(/(^|[\s(])-(?=\d)/g, '$1minus ')
    .replace(/° 0?(\d+)'/g, (_match, minutes: string) => `° ${countUnit(minutes, 'minute')}`)
    .replace(/([\d.]+)°/g, (_match, degrees: string) => countUnit(degrees, 'degree'))
    .replace(/([\d.]+)'(?: 0")?/g, (_match, feet: string) => countUnit(feet, 'foot', 'feet'))
    .replace(/(^|\s)(?:0-)?(\d+\/\d+)"/g, '$1$2 of an inch')
    .replace(/(\d+)-(\d+\/\d+)/g, '$1 and $2')
    .replace(/([\d./]+)"/g, (_match, inches: string) => countUnit(inches, 'inch', 'inches'))
    .replace(/(\d)\/(12|1000)\b/g, '$1 in $2')
    .replace(/(\d+)\/(\d+)/g, speakFraction)
    .replace(/(\d)×(?=\d)/g, '$1 by ')
    .replace(/(\d) mm\b/g, '$1 millimeters')
    .replace(/(\d) m²/g, '$1 square meters')
    .replace(/(\d) m\b/g, '$1 meters')
    .replace(/\bsq ft\b/g, 'square feet')
    .replace(/\bsq in\b/g, 'square inches');
}
