import { type ColorName, THEMES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const BACKGROUNDS: ColorName[] = ['background', 'surface', 'surfaceRaised', 'canvas', 'selection'];
const TEXT_COLORS: ColorName[] = [
  'text',
  'textMuted',
  'accentText',
  'timber',
  'dimension',
  'error',
];

const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((color) =>
    BACKGROUNDS.map((background): [ColorName, ColorName] => [color, background]),
  ),
  ['onAccent', 'accent'],
  ['onError', 'error'],
];

/** WCAG 2 relative luminance of a #RRGGBB color. */
function calculateLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function calculateContrast(...colors: [string, string]): number {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('measures the known contrast of #767676 on white', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(Object.values(THEMES))('the $name theme', ({ colors }) => {
  test.each(COLOR_PAIRS)('keeps %s readable on %s', (color, background) => {
    expect(calculateContrast(colors[color], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
