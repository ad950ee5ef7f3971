import fc from 'fast-check';

import { calculateValid } from '../../../../dev/testing/calculatorCases';
import {
  calculateRoof,
  checkRandomFrames,
  createLengths,
  getEntry,
  overhangArbitrary,
  pitchArbitrary,
  toPitch,
} from '../../../../dev/testing/roofArbitraries';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { cosDegrees, sinDegrees, tanDegrees } from '../../geometry';
import { formatLength } from '../../units';
import { buildLayoutRuns, calculate } from '..';

const HOUSE = { pitch: toPitch(6), run: 144, buildingLength: 432, overhang: 18, rafterSpacing: 24 };

function calculateHouse(changes = {}) {
  return calculateRoof('equal-hip', { ...HOUSE, ...changes });
}

function listNoticeCodes({ notices }) {
  return notices.map(({ code }) => code);
}

function checkRoofs(check) {
  const inputsArbitrary = fc.record({
    pitch: pitchArbitrary,
    run: createLengths(60, 180),
    buildingLength: createLengths(372, 480),
    overhang: overhangArbitrary,
  });
  checkRandomFrames({ calculatorId: 'equal-hip' }, inputsArbitrary, (_frame, calculation) =>
    check(calculation, calculation.completeInputs),
  );
}

describe('the lengths measured from the frame', () => {
  test('take half the ridge off a common', () => {
    checkRoofs((roof, { run, ridgeThickness, pitch }) => {
      expect(getEntry(roof, 'C').cutLength).toBeCloseTo(
        (run - ridgeThickness / 2) / cosDegrees(pitch),
        6,
      );
    });
  });

  test('take half a common off a hip, on the diagonal', () => {
    checkRoofs((roof, { rafterThickness }) => {
      const { hipLength, hipPlumbAngle } = roof.values;
      const deduction = ((rafterThickness / 2) * Math.SQRT2) / cosDegrees(hipPlumbAngle);
      expect(getEntry(roof, 'H').cutLength).toBeCloseTo(hipLength - deduction, 6);
    });
  });

  test('put the long point of a jack on the face of the hip', () => {
    checkRoofs((roof, { hipThickness, rafterThickness, pitch }) => {
      const lineLength = roof.values.commonLength - 2 * roof.values.jackDifference;
      const deduction =
        (hipThickness / 2 / sinDegrees(45) - rafterThickness / 2) / cosDegrees(pitch);
      expect(getEntry(roof, 'J2')).toMatchObject({
        lineLength: expect.closeTo(lineLength, 6),
        cutLength: expect.closeTo(lineLength - deduction, 6),
      });
    });
  });

  test('agree with the results for the heel and tail of a hip', () => {
    checkRoofs((roof) => {
      expect(getEntry(roof, 'H')).toMatchObject({
        tailLength: expect.closeTo(roof.values.hipTailLength, 6),
        birdsmouth: { heightAbovePlate: expect.closeTo(roof.values.hipHeightAbovePlate, 6) },
      });
    });
  });

  test('agree with the results for the birdsmouth of a common', () => {
    checkRoofs((roof) => {
      expect(getEntry(roof, 'C').birdsmouth).toMatchObject({
        seatLength: expect.closeTo(roof.values.seatLength, 6),
        heightAbovePlate: expect.closeTo(roof.values.heightAbovePlate, 6),
      });
    });
  });

  test('cut a sheet to follow the hip', () => {
    checkRoofs((roof, { pitch }) => {
      // A sheet covers `48 cos` of run, and the hip moves as far along the eave.
      expect(roof.values.sheathingOffset).toBeCloseTo(48 * cosDegrees(pitch), 6);
    });
  });

  test('rip the tail of a hip to the plumb depth of the commons', () => {
    const roof = calculateHouse();
    const { tailRipDepth } = getEntry(roof, 'H').birdsmouth;
    const { heightAbovePlate, seatLength, hipPlumbAngle } = roof.values;
    expect(tailRipDepth / cosDegrees(hipPlumbAngle)).toBeCloseTo(
      heightAbovePlate + seatLength * tanDegrees(HOUSE.pitch),
      6,
    );
  });
});

describe(`a 24' × 36' house at 6/12`, () => {
  test(`has a first jack of 11' 1-13/16"`, () => {
    expect(formatLength(getEntry(calculateHouse(), 'J1').cutLength, DEFAULT_SETTINGS)).toBe(
      `11' 1-13/16"`,
    );
  });

  test('lists each piece once, with its quantity', () => {
    const pieces = calculateHouse().cutList.map(({ mark, quantity }) => `${quantity} ${mark}`);
    expect(pieces).toEqual(['16 C', '4 H', '8 J1', '8 J2', '8 J3', '8 J4', '8 J5', '8 J6', '1 R']);
  });

  test('has as many left jacks as right ones', () => {
    expect(getEntry(calculateHouse(), 'J1')).toMatchObject({ leftCount: 4, rightCount: 4 });
  });

  test('makes the jack at the corner a tail jack', () => {
    expect(getEntry(calculateHouse(), 'J6')).toMatchObject({
      kind: 'tailJack',
      lengthBasis: 'longPointToTail',
      birdsmouth: undefined,
    });
  });

  test('leaves out a jack too short to nail', () => {
    expect(calculateHouse({ rafterSpacing: 16 }).cutList.map(({ mark }) => mark)).not.toContain(
      'J10',
    );
  });

  test('chooses 2×8 hips and ridge for 2×6 rafters', () => {
    expect(calculateHouse().resolvedInputs).toMatchObject({ hipDepth: 7.25, ridgeDepth: 7.25 });
  });

  test('chooses metric sizes in metric', () => {
    const { resolvedInputs } = calculateValid({
      calculatorId: 'equal-hip',
      inputs: HOUSE,
      unitSystem: 'metric',
    });
    expect(resolvedInputs.hipDepth * 25.4).toBeCloseTo(170, 6);
  });

  test('warns of a hip that is shallower than the plumb cut of the jacks', () => {
    expect(listNoticeCodes(calculateHouse({ hipDepth: 5.5 }))).toEqual(['hipTooShallow']);
  });

  test('gives the king common its own mark beside a thicker ridge', () => {
    expect(getEntry(calculateHouse({ ridgeThickness: 3.5 }), 'K').cutLength).toBeCloseTo(
      143.25 / cosDegrees(HOUSE.pitch),
      6,
    );
  });
});

describe('the building length', () => {
  test('frames one hip end when it is absent, and says so', () => {
    const roof = calculateRoof('equal-hip', { pitch: HOUSE.pitch, run: 144 });
    expect([
      getEntry(roof, 'H').quantity,
      getEntry(roof, 'C').quantity,
      listNoticeCodes(roof),
    ]).toEqual([2, 3, ['oneHipEnd']]);
  });

  test('is refused under the span, with the minimum', () => {
    const inputs = { ...HOUSE, buildingLength: 287 };
    expect(calculate({ calculatorId: 'equal-hip', inputs, unitSystem: 'metric' }).errors).toEqual([
      { inputKey: 'buildingLength', code: 'shorterThanSpan', parameters: { minimum: 288 } },
    ]);
  });

  test('leaves a block of ridge on a square building', () => {
    expect(calculateHouse({ buildingLength: 288 }).values.ridgeLength).toBeCloseTo(1.5, 6);
  });

  test('merges end pairs that would overlap, and says so', () => {
    const roof = calculateHouse({ buildingLength: 289 });
    expect([
      getEntry(roof, 'K').quantity,
      getEntry(roof, 'C').quantity,
      listNoticeCodes(roof),
    ]).toEqual([2, 2, ['endPairsMerged']]);
  });

  test('gives the cut list’s hip and ridge lengths when the end pairs merge', () => {
    const roof = calculateHouse({ buildingLength: 289 });
    expect(roof.values).toMatchObject({
      hipCutLength: expect.closeTo(getEntry(roof, 'H').cutLength, 6),
      ridgeLength: expect.closeTo(getEntry(roof, 'R').cutLength, 6),
    });
  });

  test('drops a common that would overlap the last pair', () => {
    expect(getEntry(calculateHouse({ buildingLength: 433 }), 'C').quantity).toBe(16);
  });
});

describe.each([
  ['stockTooLarge', { run: 2, buildingLength: 4 }],
  ['tooManyMembers', { run: 6000, buildingLength: 12000 }],
])('with the notice %s', (code, changes) => {
  test('the cut list is empty', () => {
    const roof = calculateHouse(changes);
    expect([roof.cutList, listNoticeCodes(roof)]).toEqual([[], [code]]);
  });

  test('the line lengths still show', () => {
    expect(calculateHouse(changes).values.hipLength).toBeCloseTo(1.5 * changes.run, 6);
  });
});

describe('layout marks', () => {
  const runs = buildLayoutRuns(calculateHouse());
  const listDistances = (title) =>
    runs.find((run) => run.title === title).marks.map(({ distance }) => distance);

  test('are half a rafter short of each center on the plate', () => {
    const expected = Array.from({ length: 17 }, (_, index) =>
      expect.closeTo(24 * (index + 1) - 0.75),
    );
    expect(listDistances('Side plates')).toEqual(expected);
  });

  test('start flush with the end of the ridge', () => {
    expect(listDistances('Ridge')).toEqual(
      [0, 24, 48, 72, 96, 120, 144].map((distance) => expect.closeTo(distance)),
    );
  });

  test('step down the hip by its length over one spacing', () => {
    const [first, second] = listDistances('Hips, both faces');
    expect(second - first).toBeCloseTo(36, 6);
  });

  test('put the first jack where its long point meets the hip', () => {
    // In plan, the jack's near face is 22-1/2" from the common's, and the hip's face 3/4" off center.
    const planDistance = 22.5 * Math.SQRT2 + 0.75;
    expect(listDistances('Hips, both faces')[0]).toBeCloseTo((planDistance * 1.5) / Math.SQRT2, 6);
  });
});
