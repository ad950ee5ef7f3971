import { calculateValid } from '../../../../dev/testing/calculatorCases';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { atanDegrees } from '../../geometry';
import { calculate, describeResults } from '..';

const REQUEST = {
  calculatorId: 'carpenter',
  variant: 'convert',
  unitSystem: 'imperialFraction',
} as const;

function listResultTexts(inputs, settings = DEFAULT_SETTINGS) {
  const groups = describeResults(calculateValid({ ...REQUEST, inputs }), settings);
  return groups.flatMap(({ rows }) => rows.map(({ text }) => text));
}

test.each(['imperialFraction', 'imperialDecimal', 'metric'])(
  'shows a length in every unit when the setting is %s',
  (unitSystem) => {
    expect(listResultTexts({ length: 150.375 }, { ...DEFAULT_SETTINGS, unitSystem })).toEqual([
      `12' 6-3/8"`,
      '150-3/8"',
      '150.375"',
      `12.5313'`,
      '4.1771 yd',
      '3819.5 mm',
      '381.95 cm',
      '3.8195 m',
    ]);
  },
);

test('shows a pitch in every form', () => {
  expect(listResultTexts({ pitch: atanDegrees(6 / 12) })).toEqual([
    '6/12',
    '500/1000',
    '26.57°',
    `26° 34'`,
    '50%',
    '1.118',
  ]);
});

test('asks for a length or a pitch when it has neither', () => {
  expect(calculate({ ...REQUEST, inputs: {} })).toMatchObject({
    errors: [{ inputKey: 'length', code: 'nothingToConvert' }],
  });
});
