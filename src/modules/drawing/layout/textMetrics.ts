/** Advance widths of Barlow Semi Condensed SemiBold, in thousandths of the font size. */
// prettier-ignore
export const ADVANCE_WIDTHS: Record<string, number> = {
  0: 509, 1: 313, 2: 488, 3: 478, 4: 522, 5: 478, 6: 479, 7: 440, 8: 484, 9: 480,
  A: 552, B: 542, C: 533, D: 545, E: 513, F: 489, G: 537, H: 557, I: 243, J: 512, K: 549, L: 493,
  M: 627, N: 588, O: 544, P: 526, Q: 521, R: 537, S: 513, T: 516, U: 557, V: 540, W: 771, X: 538,
  Y: 528, Z: 480,
  a: 478, b: 498, c: 477, d: 498, e: 484, f: 333, g: 490, h: 491, i: 235, j: 231, k: 478, l: 219,
  m: 747, n: 491, o: 490, p: 502, q: 502, r: 342, s: 446, t: 328, u: 489, v: 460, w: 677, x: 466,
  y: 446, z: 412,
  ' ': 200, '\u00a0': 200, '!': 302, '"': 315, '#': 642, '%': 802, '&': 635, "'": 153, '(': 298,
  ')': 298, '*': 380, '+': 465, ',': 232, '-': 364, '.': 242, '/': 417, ':': 304, ';': 266,
  '<': 465, '=': 465, '>': 465, '?': 456, '@': 789, '|': 180, '°': 368, '′': 487, '″': 361,
  '×': 413, '—': 630, '–': 422, '−': 465, '√': 742, '²': 298, '½': 741, '¼': 758, '¾': 841,
  '÷': 465, '·': 220, '’': 173, '“': 322, '”': 322, '…': 755, '±': 465, 'π': 592, '≈': 501,
};

/** No glyph is wider than this, so that an unlisted character never overflows its label. */
const FALLBACK_ADVANCE_WIDTH = 1000;

/** The height of digits and capitals, as a fraction of the font size. */
export const CAP_HEIGHT = 0.7;

/** The font sets a feet mark so close to a 1 or a 7 that they merge. In thousandths of the font size. */
const FEET_MARK_GAP = 70;
const BEFORE_FEET_MARK = /(?=')/;

interface TextRun {
  text: string;
  /** From the start of the whole text to the start of this run. */
  offset: number;
}

function measureRun(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += ADVANCE_WIDTHS[character] ?? FALLBACK_ADVANCE_WIDTH;
  return (width * fontSize) / 1000;
}

export function getFeetMarkGap(fontSize: number): number {
  return (FEET_MARK_GAP * fontSize) / 1000;
}

/** Splits `text` before each feet mark, and spaces the runs apart. */
export function splitTextRuns(text: string, fontSize: number): TextRun[] {
  let nextOffset = 0;
  return text.split(BEFORE_FEET_MARK).map((run) => {
    const offset = nextOffset;
    nextOffset += measureRun(run, fontSize) + getFeetMarkGap(fontSize);
    return { text: run, offset };
  });
}

/** The width of `text`, with the gaps of `splitTextRuns`. */
export function measureText(text: string, fontSize: number): number {
  const gapCount = text.split(BEFORE_FEET_MARK).length - 1;
  return measureRun(text, fontSize) + gapCount * getFeetMarkGap(fontSize);
}

/** The font's space is so narrow that `11' 1"` would read as `11'1"`, so it is doubled there. */
export function widenFeetGap(text: string): string {
  return text.replace(/'\s(?=\d)/g, "'\u00a0\u00a0");
}
