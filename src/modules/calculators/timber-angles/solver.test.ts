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
  UP,
} from '../../../../dev/testing/cornerVectors';
import { getDotProduct } from '../../geometry';

function calculateCorner(inputs) {
  return calculateValid({ calculatorId: 'timber-angles', inputs, unitSystem: 'imperialFraction' });
}

/** A purlin's side has the normal `rafter`, a common's side `eave`, and a face along the eave `inward`. */
function measureTimberAngles(roof, otherNormal) {
  const { eave, inward, rafter, normal } = roof;
  const hip = createHipAxes(roof, otherNormal);
  const down = reverseVector(hip.top);
  // The foot's cheek changes hand when the hip leans past square.
  const footHand = Math.sign(getDotProduct(hip.length, eave));
  return {
    ...measureCornerAngles(roof, otherNormal),
    purlinHousingAngle: measureTrace(rafter, down, hip.length),
    purlinHousingTopAngle: measureTrace(rafter, hip.side, hip.length),
    housingTopSawBevelAngle: measureBevel(rafter, hip.top),
    hipFootSideCutAngle: measureTrace(inward, hip.length, hip.side),
    hipFootSawBevelAngle: footHand * measureBevel(inward, down),
    hipPeakSawBevelAngle: measureBevel(eave, down),
    hipPeakHousingAngle: measureTrace(hip.top, inward, UP),
    hipFootHousingAngle: measureTrace(hip.top, eave, UP),
    plumbBackingAngle: measureTrace(normal, hip.side, reverseVector(UP)),
    purlinFaceAngle: measureTrace(hip.side, reverseVector(normal), eave),
    purlinLipAngle: measureTrace(hip.top, eave, normal),
    purlinSawBevelAngle: measureBevel(hip.side, reverseVector(rafter)),
  };
}

test('gives the angles that the hip, the purlins and the planes make in 3-D', () => {
  fc.assert(
    fc.property(
      pitchArbitrary,
      pitchArbitrary,
      createAngleArbitrary(10, 170),
      (mainPitch, adjacentPitch, cornerAngle) => {
        const { values } = calculateCorner({ mainPitch, adjacentPitch, cornerAngle });
        const { first, second } = createCornerRoofs(mainPitch, adjacentPitch, cornerAngle);
        expect([
          ...listMismatches(values, measureTimberAngles(first, second.normal), 'main'),
          ...listMismatches(values, measureTimberAngles(second, first.normal), 'adjacent'),
        ]).toEqual([]);
      },
    ),
  );
});

test('takes the main pitch for both sides of a square corner by default', () => {
  expect(calculateCorner({ mainPitch: 30 }).completeInputs).toEqual({
    mainPitch: 30,
    adjacentPitch: 30,
    cornerAngle: 90,
  });
});

test('stores no adjacent pitch that only follows the main one', () => {
  expect(calculateCorner({ mainPitch: 30 }).resolvedInputs).not.toHaveProperty('adjacentPitch');
});
