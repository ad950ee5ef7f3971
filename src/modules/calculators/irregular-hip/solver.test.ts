import fc from 'fast-check';

import { findEdgesOffPlane } from '../../../../dev/testing/frameInvariants';
import {
  calculateRoof,
  checkRandomFrames,
  createLengths,
  getEntry,
  overhangArbitrary,
  toPitch,
} from '../../../../dev/testing/roofArbitraries';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { getCenterLine } from '../../framing';
import { cosDegrees, getSignedDistance, tanDegrees } from '../../geometry';
import { buildLayoutRuns, calculate, describeMessage, getVariant } from '..';

const HOUSE = {
  mainPitch: toPitch(8),
  adjacentPitch: toPitch(12),
  mainRun: 144,
  buildingLength: 480,
  overhang: 18,
  rafterDepth: 7.25,
};
const STEEP_SIDES = { mainPitch: toPitch(12), adjacentPitch: toPitch(8) };

function calculateHouse(changes = {}) {
  return calculateRoof('irregular-hip', { ...HOUSE, ...changes });
}

function describeOutcome(changes) {
  const request = {
    calculatorId: 'irregular-hip',
    inputs: { ...HOUSE, ...changes },
    unitSystem: 'imperialFraction',
  };
  const { errors, notices } = calculate(request);
  return (errors ?? notices).map((message) =>
    describeMessage(getVariant(request).definition, message, DEFAULT_SETTINGS),
  );
}

function checkRoofs(check) {
  const pitchArbitrary = fc.integer({ min: 4, max: 14 }).map(toPitch);
  const inputsArbitrary = fc.record({
    mainPitch: pitchArbitrary,
    adjacentPitch: pitchArbitrary,
    mainRun: createLengths(144, 180),
    overhang: overhangArbitrary,
  });
  checkRandomFrames({ calculatorId: 'irregular-hip' }, inputsArbitrary, (_frame, calculation) =>
    check(calculation, calculation.completeInputs),
  );
}

describe('8/12 sides with 12/12 ends, in 2×8s', () => {
  test('has both planes meeting on the hip', () => {
    expect(findEdgesOffPlane(calculateHouse().solution)).toEqual([]);
  });

  test('has both planes meeting at the end of the ridge line', () => {
    const { solution, values } = calculateHouse();
    const peak = { x: values.adjacentRun, y: 144, z: values.heightAbovePlate + values.rise };
    const { front, left } = solution.planes;
    expect([front, left].map(({ surface }) => getSignedDistance(surface, peak))).toEqual([
      expect.closeTo(0, 9),
      expect.closeTo(0, 9),
    ]);
  });

  test('says which plate is raised and where the hip lands', () => {
    expect(describeOutcome({})[0]).toMatch(/adjacent wall.* by 6".* 9" from the corner/);
  });

  test('says which way the hip shifts', () => {
    expect(describeOutcome({})[1]).toMatch(/5\/16" off the hip line toward the main side/);
  });

  test('marks the hips on the raised plate', () => {
    const { marks } = buildLayoutRuns(calculateHouse()).find(({ title }) => title === 'End plates');
    expect([marks[0].mark, marks.at(-1).mark]).toEqual(['H', 'H']);
  });

  test('marks a jack that hangs past the corner by its far face', () => {
    // The sixth jack is centered 1/2" from the corner, so its far face is 3/4" beyond that.
    const inputs = {
      mainPitch: toPitch(12),
      adjacentPitch: toPitch(6),
      mainRun: 96.5,
      overhang: 18,
    };
    const { marks } = buildLayoutRuns(calculateRoof('irregular-hip', inputs)).find(
      ({ title }) => title === 'End plate, at the corner',
    );
    expect(marks).toEqual([{ mark: 'A6', distance: expect.closeTo(1.25) }]);
  });

  test('has left and right hips', () => {
    expect(getEntry(calculateHouse(), 'H')).toMatchObject({ leftCount: 2, rightCount: 2 });
  });
});

describe('the notices', () => {
  test('raise the main plates when the sides are steeper', () => {
    expect(describeOutcome(STEEP_SIDES)[0]).toMatch(/^Raise the plates of the main walls/);
  });

  test('raise no plate without an overhang', () => {
    expect(describeOutcome({ overhang: 0 })[0]).toMatch(/no plate is raised/);
  });

  test('are none with equal pitches', () => {
    expect(describeOutcome({ adjacentPitch: HOUSE.mainPitch })).toEqual([]);
  });
});

describe('refusals', () => {
  test('give the least building length', () => {
    expect(describeOutcome({ buildingLength: 179 })).toEqual([
      expect.stringMatching(/overlap.*at least 15' 0"/),
    ]);
  });

  test('give the overhang that leaves the hip end a run', () => {
    const changes = { mainPitch: toPitch(4), adjacentPitch: toPitch(40) };
    expect(describeOutcome(changes)).toEqual([expect.stringMatching(/overhang under 1' 4"/)]);
  });
});

describe('any two pitches', () => {
  test('end every tail on one level fascia', () => {
    checkRoofs(({ members }) => {
      const heights = members
        .filter(({ kind }) => kind !== 'hip')
        .map((member) => getCenterLine(member)[0].z);
      expect(Math.max(...heights)).toBeCloseTo(Math.min(...heights), 6);
    });
  });

  test.each([
    ['main', 'M2'],
    ['adjacent', 'A2'],
  ])('put the long point of a %s jack on its own face of the hip', (side, mark) => {
    checkRoofs((roof, inputs) => {
      const { values } = roof;
      const planAngle = values[`${side}PlanAngle`];
      const tangentSum = tanDegrees(values.mainPlanAngle) + tanDegrees(values.adjacentPlanAngle);
      const edgeOffset = (inputs.hipThickness * tanDegrees(planAngle)) / tangentSum;
      const deduction =
        edgeOffset / cosDegrees(planAngle) - (inputs.rafterThickness / 2) * tanDegrees(planAngle);
      const lineLength = values[`${side}CommonLength`] - 2 * values[`${side}JackDifference`];
      const jack = roof.cutList.find((entry) => entry.mark === mark && entry.kind === 'jack');
      fc.pre(jack !== undefined);
      expect(jack.cutLength).toBeCloseTo(
        lineLength - deduction / cosDegrees(inputs[`${side}Pitch`]),
        6,
      );
    });
  });

  test('cut the jacks at the angles that the results give', () => {
    checkRoofs((roof) => {
      expect(getEntry(roof, 'A1').head.cheeks).toMatchObject([
        {
          miterAngle: expect.closeTo(roof.values.adjacentCommonPlumbAngle, 6),
          sawBevelAngle: expect.closeTo(roof.values.adjacentJackSawBevelAngle, 6),
          sideCutAngle: expect.closeTo(roof.values.adjacentJackSideCutAngle, 6),
        },
      ]);
    });
  });

  test('give the hip the heel and tail that the results give', () => {
    checkRoofs((roof) => {
      expect(getEntry(roof, 'H')).toMatchObject({
        tailLength: expect.closeTo(roof.values.hipTailLength, 6),
        birdsmouth: { heightAbovePlate: expect.closeTo(roof.values.hipHeightAbovePlate, 6) },
      });
    });
  });

  test('shift the hip off the hip line as the results say', () => {
    checkRoofs(({ members, values }, { mainRun }) => {
      const { origin, across } = members.find(({ kind }) => kind === 'hip');
      const offset = (origin.x - values.adjacentRun) * across.x + (origin.y - mainRun) * across.y;
      expect(Math.abs(offset)).toBeCloseTo(values.hipShift, 6);
    });
  });
});

test('has the area of the equal-pitch roof when the pitches are equal', () => {
  const { mainPitch: pitch, mainRun: run, buildingLength, overhang } = HOUSE;
  const equalRoof = calculateRoof('equal-hip', { pitch, run, buildingLength, overhang });
  expect(calculateHouse({ adjacentPitch: pitch }).values.roofArea).toBeCloseTo(
    equalRoof.values.roofArea,
    6,
  );
});
