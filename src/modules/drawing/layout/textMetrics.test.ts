import { readFileSync } from 'node:fs';

import CanvasKitInit, { type Font } from 'canvaskit-wasm';

import { ADVANCE_WIDTHS, measureText, splitTextRuns, widenFeetGap } from './textMetrics';

const FONT_PATH =
  'node_modules/@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf';
const CHARACTERS = Object.keys(ADVANCE_WIDTHS);

let font: Font;

beforeAll(async () => {
  const canvasKit = await CanvasKitInit();
  const fontData = Uint8Array.from(readFileSync(FONT_PATH)).buffer;
  font = new canvasKit.Font(canvasKit.Typeface.MakeTypefaceFromData(fontData), 1000);
  font.setLinearMetrics(true);
  font.setSubpixel(true);
});

test('the bundled font has a glyph for every listed character', () => {
  expect(CHARACTERS.filter((character) => font.getGlyphIDs(character)[0] === 0)).toEqual([]);
});

test('measures text as the bundled font does', () => {
  const measureInFont = (character: string) =>
    Math.round(font.getGlyphWidths(font.getGlyphIDs(character))[0] ?? NaN);
  expect(CHARACTERS.map((character) => measureText(character, 1000))).toEqual(
    CHARACTERS.map(measureInFont),
  );
});

test('starts a feet mark clear of the digit before it', () => {
  const [, markRun] = splitTextRuns(`11' 10"`, 14);
  expect(markRun.offset).toBeGreaterThan(measureText('11', 14));
});

test('ends the last run at the measured width', () => {
  const text = `11' 10"`;
  const [, lastRun] = splitTextRuns(text, 14);
  expect(lastRun.offset + measureText(lastRun.text, 14)).toBeCloseTo(measureText(text, 14));
});

test('doubles the space between feet and inches only', () => {
  expect(widenFeetGap(`Run 11' 1"`)).toBe(`Run 11'\u00a0\u00a01"`);
});
