import type { PreviewOptions } from '../dev/preview/previewOptions';
import { calculate } from './support/calculator';
import { shareCutSheet } from './support/documents';
import { expect, test } from './support/test';

interface Job {
  name: string;
  calculatorName: string;
  texts: Record<string, string>;
  options?: PreviewOptions;
  /** A figure on its cut sheet, worked out in the comment beside it. */
  expectedText: string;
}

const JOBS: Job[] = [
  {
    name: `a 24' × 36' 6/12 hip`,
    calculatorName: 'Equal-pitch hip roof',
    texts: { Pitch: '6', Run: `12'`, 'Building length': `36'`, Overhang: '18' },
    expectedText: `13' 4-3/16"`, // The common: (144 − 3/4) × √5 ÷ 2.
  },
  {
    name: 'an 8/12 with 12/12 hip',
    calculatorName: 'Irregular hip roof',
    texts: { 'Main pitch': '8', 'Adjacent pitch': '12', 'Main run': `12'`, Overhang: '18' },
    expectedText: `14' 5-1/16"`, // The main common: √(144² + 96²).
  },
  {
    name: `a 12' octagon gazebo`,
    calculatorName: 'Octagon roof',
    texts: { Pitch: '8', Run: `6'`, Overhang: '12' },
    expectedText: `4' 11-5/8"`, // One side: 144 × (√2 − 1).
  },
  {
    name: 'a 45° bay',
    calculatorName: 'Bay window hip roof',
    texts: { Pitch: '8', 'Front width': `6'`, Projection: `2'` },
    expectedText: `2' 4-7/8"`, // The common: √(24² + 16²).
  },
  {
    name: 'a gable dormer in a 10/12 roof',
    calculatorName: 'Cut-in dormer',
    texts: {
      'Main roof pitch': '10',
      'Dormer pitch': '10',
      'Dormer width': `6'`,
      'Main run': `14'`,
    },
    expectedText: `3' 10-7/8"`, // The common: √(36² + 30²).
  },
  {
    name: `an 8' eyebrow`,
    calculatorName: 'Eyebrow dormer roof',
    texts: { Width: `8'`, Rise: '18', 'Main roof pitch': '10' },
    expectedText: `3' 0-1/2"`, // The radius: (48² + 18²) ÷ (4 × 18).
  },
  {
    name: 'a metric 22.5° hip',
    calculatorName: 'Equal-pitch hip roof',
    texts: { Pitch: '22.5', Run: '3600', 'Building length': '10.8 m', Overhang: '450' },
    options: { unitSystem: 'metric' },
    expectedText: '3897 mm', // The common: 3600 ÷ cos 22.5°.
  },
];

for (const { name, calculatorName, texts, options, expectedText } of JOBS) {
  test(`from Home to the cut sheet of ${name}`, async ({ page, openApp }) => {
    await openApp(options);
    await calculate(page, calculatorName, texts);
    expect(await shareCutSheet(page)).toContain(expectedText);
  });
}
