import { readFileSync } from 'node:fs';

import CanvasKitInit, { type Font } from 'canvaskit-wasm';

import { ADVANCE_WIDTHS, measureText, widenFeetGap } from './textMetrics';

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

test('doubles the space between feet and inches only', () => {
  expect(widenFeetGap(`Run 11' 1"`)).toBe(`Run 11'\u00a0\u00a01"`);
});
