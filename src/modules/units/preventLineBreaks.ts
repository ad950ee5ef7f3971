const NO_BREAK_SPACE = '\u00A0';
/** With one space, `11' 1"` would read as `11'1"`, and `4 1/2` as `41/2`. */
const WIDE_GAP = NO_BREAK_SPACE.repeat(2);
/** Invisible. It stands in for the non-breaking hyphen, which Barlow lacks. */
const WORD_JOINER = '\u2060';

/**
 * Joins the parts of each length and angle in displayed text, so that no line ends inside one. A
 * lumber size stays with the word after it, and no line starts with a separator.
 */
export function preventLineBreaks(text: string): string {
  return text
    .replace(/(\d') (?=[\d/-]+")/g, `$1${WIDE_GAP}`)
    .replace(/(\d) (?=\d+\/\d)/g, `$1${WIDE_GAP}`)
    .replace(/(\d°) (?=\d+')/g, `$1${NO_BREAK_SPACE}`)
    .replace(/(\d) (?=(mm|cm|m)\b)/g, `$1${NO_BREAK_SPACE}`)
    .replace(/(\d×\d+) (?=[a-z])/g, `$1${NO_BREAK_SPACE}`)
    .replace(/ (?=· )/g, NO_BREAK_SPACE)
    .replace(/(\d-)(?=\d+\/\d)/g, `$1${WORD_JOINER}`);
}
