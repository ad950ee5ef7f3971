import fc from 'fast-check';

import { calculateValid } from '../../../../dev/testing/calculatorCases';
import {
  createAngleArbitrary,
  createCornerRoofs,
  createHipAxes,
  listMismatches,
  measureBevel,
  measureCornerAngles,
  measureTrace,
  pitchArbitrary,
  reverseVector,
} from '../../../../dev/testing/cornerVectors';

function calculateBay(inputs) {
  return calculateValid({ calculatorId: 'bay-angles', inputs, unitSystem: 'imperialFraction' });
}

/** The house wall is parallel to the front wall, so its normal is the front roof's `inward`. */
function checkRandomBays(check) {
  fc.assert(
    fc.property(
      pitchArbitrary,
      pitchArbitrary,
      createAngleArbitrary(10, 89.9),
      (pitch, sidePitch, wallAngle) => {
        const { first: front, second: side } = createCornerRoofs(pitch, sidePitch, 180 - wallAngle);
        const sideFromHouse = { ...side, eave: reverseVector(side.eave) };
        check(calculateBay({ pitch, sidePitch, wallAngle }).values, front, side, sideFromHouse);
      },
    ),
  );
}

test('gives the hip corner that the front and side planes make in 3-D', () => {
  checkRandomBays((values, front, side) => {
    expect([
      ...listMismatches(values, measureCornerAngles(front, side.normal), 'front'),
      ...listMismatches(values, measureCornerAngles(side, front.normal), 'side'),
    ]).toEqual([]);
  });
});

test('gives the angles where the side plane meets the house in 3-D', () => {
  checkRandomBays((values, front, _side, sideFromHouse) => {
    const angles = measureCornerAngles(sideFromHouse, front.inward);
    const measured = {
      wallRafterPlumbAngle: angles.hipPlumbAngle,
      wallRafterLevelAngle: angles.hipLevelAngle,
      wallRafterBackingAngle: angles.backingAngle,
      wallRafterSideCutAngle: angles.hipSideCutAngle,
      wallRafterSawBevelAngle: angles.hipSawBevelAngle,
      wallJackSideCutAngle: angles.jackSideCutAngle,
      wallJackSawBevelAngle: angles.jackSawBevelAngle,
      wallSheathingAngle: angles.sheathingAngle,
    };
    expect(listMismatches(values, measured)).toEqual([]);
  });
});

test('gives the cheeks that fit the hip to the house and the wall rafter to the hip', () => {
  checkRandomBays((values, front, side, sideFromHouse) => {
    const hip = createHipAxes(front, side.normal);
    const wallRafter = createHipAxes(sideFromHouse, front.inward);
    const measured = {
      hipHouseCutAngle: measureTrace(front.inward, hip.length, hip.side),
      hipHouseBevelAngle: measureBevel(reverseVector(front.inward), hip.side),
      wallRafterHipCutAngle: measureTrace(
        hip.side,
        wallRafter.length,
        reverseVector(wallRafter.side),
      ),
      wallRafterHipBevelAngle: measureBevel(hip.side, wallRafter.side),
    };
    expect(listMismatches(values, measured)).toEqual([]);
  });
});

test('takes a 45° bay with one pitch by default', () => {
  expect(calculateBay({ pitch: 30 }).completeInputs).toEqual({
    pitch: 30,
    sidePitch: 30,
    wallAngle: 45,
  });
});

test('gives a square bay no cuts between the side’s rafters and the wall rafter', () => {
  const { wallRafterSideCutAngle, wallJackSideCutAngle } = calculateBay({
    pitch: 30,
    wallAngle: 90,
  }).values;
  expect([wallRafterSideCutAngle, wallJackSideCutAngle]).toEqual([undefined, undefined]);
});

test('warns when a steep side pushes the hip past square to the front', () => {
  expect(calculateBay({ pitch: 20, sidePitch: 50 }).notices).toMatchObject([
    { code: 'frontSideLeans' },
  ]);
});
