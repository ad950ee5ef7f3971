import publishedCases from '../../../../dev/fixtures/publishedCases.json';
import { calculateValid } from '../../../../dev/testing/calculatorCases';

function calculateCase({ calculatorId, variant, inputs }) {
  return calculateValid({ calculatorId, variant, inputs, unitSystem: 'imperialFraction' });
}

function isWithinTolerance(actual, expected, tolerance) {
  return Object.keys(expected).every((key) => Math.abs(actual[key] - expected[key]) <= tolerance);
}

const valueCases = publishedCases.flatMap((publishedCase) =>
  Object.entries(publishedCase.expected).map(([key, value]) => ({ ...publishedCase, key, value })),
);

const rowCases = publishedCases.flatMap((publishedCase) =>
  Object.entries(publishedCase.expectedRows ?? {}).flatMap(([tableKey, rows]) =>
    rows.map((row) => ({ ...publishedCase, tableKey, row })),
  ),
);

test.each(valueCases)('$id gives the published $key', (publishedCase) => {
  const { key, value, tolerance } = publishedCase;
  expect(Math.abs(calculateCase(publishedCase).values[key] - value)).toBeLessThanOrEqual(tolerance);
});

test.each(rowCases)('$id lists the published row $row', (publishedCase) => {
  const { tableKey, row, tolerance } = publishedCase;
  const rows = calculateCase(publishedCase).tables[tableKey];
  expect(rows.filter((actual) => isWithinTolerance(actual, row, tolerance))).toHaveLength(1);
});
