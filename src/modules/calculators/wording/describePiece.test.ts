import { calculateValid } from '../../../../dev/testing/calculatorCases';
import { calculateRoof, getEntry, toPitch } from '../../../../dev/testing/roofArbitraries';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { describePiece, describePieceMarks, describeSawCuts } from '..';

const pitch = toPitch(8);
const bay = calculateRoof('bay-hip', { pitch, frontWidth: 72, projection: 30, overhang: 12 });

const dormer = calculateValid({
  calculatorId: 'cut-in-dormer',
  variant: 'sleeper',
  inputs: {
    mainPitch: pitch,
    dormerPitch: toPitch(10),
    dormerWidth: 96,
    mainRun: 192,
    wallHeight: 30,
    overhang: 12,
  },
  unitSystem: 'imperialFraction',
});

function listMarks(entry) {
  const marks = describePieceMarks(entry, DEFAULT_SETTINGS);
  return Object.fromEntries(marks.map(({ label, text }) => [label, text]));
}

test('gives a single piece no hand in its quantity', () => {
  expect(describePiece(getEntry(bay, 'L'), DEFAULT_SETTINGS).quantity).toBe('1 piece');
});

test('names the face that has the short point of a beveled tail', () => {
  // A wall rafter is long against the house at its top cut, and so is its tail.
  const wallRafter = getEntry(bay, 'W');
  expect(wallRafter.hand).toBe('right');
  expect(listMarks(wallRafter)['Tail cut, short point on the left']).toBe(`5' 3-1/8"`);
});

describe('a hip that bears on a narrow king post and on its neighbors', () => {
  const hip = getEntry(
    calculateRoof('polygon', { sideCount: 6, pitch, run: 60, kingPostWidth: 2 }),
    'H',
  );

  test('has its flat centered on the top edge', () => {
    expect(hip.head.longPointOffset).toBeCloseTo(0.75, 8);
  });

  test('names the flat between its cheeks', () => {
    const names = describeSawCuts(hip, DEFAULT_SETTINGS).map(({ name }) => name);
    expect(names.slice(0, 3)).toEqual([
      'Top cut, left cheek',
      'Top cut, flat',
      'Top cut, right cheek',
    ]);
  });
});

describe('a dormer common whose tail sits on the main roof', () => {
  const common = getEntry(dormer, 'C2');

  test('comes in two hands', () => {
    expect(describePiece(common, DEFAULT_SETTINGS).quantity).toBe('1 left, 1 right');
  });

  test('marks the level cut where the main roof passes under each face', () => {
    // Heights above the main roof at the dormer's face. The rafter lies 32" to 33.5" behind that.
    const tailTop = 30 + dormer.values.heightAbovePlate - 10;
    expect(common.foot.levelCutDrops).toEqual({
      right: expect.closeTo(tailTop - (32 * 8) / 12, 8),
      left: expect.closeTo(tailTop - (33.5 * 8) / 12, 8),
    });
  });

  test('has the level cut among its marks', () => {
    expect(listMarks(common)).toMatchObject({
      'Level line, right face': '4-1/16"',
      'Level line, left face': '3-1/16"',
    });
  });
});

describe('a sleeper', () => {
  const sleeper = getEntry(dormer, 'S');

  test('has no framing square figures, which would give a wrong top cut', () => {
    expect(listMarks(sleeper)).not.toHaveProperty('Framing square');
  });

  test('is ripped at the sleeper bevel of the results', () => {
    expect(sleeper.edgeBevel.sawBevelAngle).toBeCloseTo(dormer.values.sleeperBevelAngle, 8);
  });

  test('has the rip among its marks', () => {
    expect(listMarks(sleeper)['Rip the top edge']).toBe('39.73°');
  });
});

test('says which figure of the square a side cut is marked on', () => {
  const [topCut] = describeSawCuts(getEntry(bay, 'WJ1'), DEFAULT_SETTINGS);
  expect(topCut.sideCut.squarePair).toBe('10 and 12, mark on the 12');
});
