import fc from 'fast-check';

import { calculateValid } from '../../../../dev/testing/calculatorCases';
import { createCornerRoofs, createHipAxes } from '../../../../dev/testing/cornerVectors';
import {
  checkRandomFrames,
  createLengths,
  getEntry,
  toPitch,
} from '../../../../dev/testing/roofArbitraries';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import {
  asinDegrees,
  cosDegrees,
  getDotProduct,
  getSignedDistance,
  sinDegrees,
} from '../../geometry';
import { buildLayoutRuns, calculate, describeMessage, getVariant } from '..';

// The ridge is 30" + 4" + 24" = 58" above the main roof at the face, and meets it 87" back.
const DORMER = {
  mainPitch: toPitch(8),
  dormerPitch: toPitch(6),
  dormerWidth: 96,
  mainRun: 180,
  setback: 24,
  wallHeight: 30,
  heightAbovePlate: 4,
};

function createRequest(variant, changes = {}) {
  return {
    calculatorId: 'cut-in-dormer',
    variant,
    inputs: { ...DORMER, ...changes },
    unitSystem: 'imperialFraction',
  };
}

function calculateDormer(variant, changes) {
  return calculateValid(createRequest(variant, changes));
}

function listPieces({ cutList }) {
  return cutList.map(({ mark, quantity }) => `${quantity} ${mark}`);
}

function checkDormers(variant, check) {
  const pitchArbitrary = fc.integer({ min: 4, max: 12 }).map(toPitch);
  const inputsArbitrary = fc.record({
    mainPitch: pitchArbitrary,
    dormerPitch: pitchArbitrary,
    dormerWidth: createLengths(144, 240),
    mainRun: fc.constant(1200),
    wallHeight: createLengths(0, 48),
  });
  checkRandomFrames({ calculatorId: 'cut-in-dormer', variant }, inputsArbitrary, (frame, dormer) =>
    check(dormer, dormer.completeInputs, frame.site),
  );
}

function getLastJack({ cutList }) {
  return cutList.filter(({ kind }) => kind === 'jack').at(-1);
}

describe('the results', () => {
  test('measure both ridges from the main roof over its wall', () => {
    expect(calculateDormer('valley').values).toMatchObject({
      dormerRidgeHeight: expect.closeTo(16 + 58),
      mainRidgeHeight: expect.closeTo(120),
      dormerRidgeLength: expect.closeTo(87),
    });
  });

  test('run the valley from the wall line to the ridge', () => {
    // In plan it crosses 48" of the dormer and 36" of the main roof.
    expect(calculateDormer('valley').values).toMatchObject({
      valleyPlanLength: expect.closeTo(60),
      valleyLength: expect.closeTo(Math.hypot(60, 24)),
    });
  });

  test('lay out points that are on both roofs', () => {
    checkDormers('valley', ({ values }, { mainPitch, wallHeight, dormerWidth }, { right }) => {
      const getGap = (x, distance) =>
        getSignedDistance(right.roofPlane.surface, {
          x,
          y: distance * cosDegrees(mainPitch),
          z: distance * sinDegrees(mainPitch) - wallHeight,
        });
      expect([
        getGap(dormerWidth / 2, values.valleyFootDistance),
        getGap(0, values.valleyPeakDistance),
      ]).toEqual([expect.closeTo(0, 6), expect.closeTo(0, 6)]);
    });
  });

  test('give the valley the slope of the line that both roofs share', () => {
    checkDormers('valley', ({ values }, { mainPitch, dormerPitch }) => {
      const { first, second } = createCornerRoofs(mainPitch, dormerPitch, 90);
      expect(values.valleyPlumbAngle).toBeCloseTo(
        asinDegrees(createHipAxes(first, second.normal).length.z),
        6,
      );
    });
  });

  test('bevel the sleeper into the plane of the dormer', () => {
    checkDormers('sleeper', ({ values }, _inputs, { main, right }) => {
      const tilt = asinDegrees(getDotProduct(main.surface.normal, right.roofPlane.surface.normal));
      expect(values.sleeperBevelAngle).toBeCloseTo(tilt, 6);
    });
  });
});

describe('a dormer whose ridge reaches the main ridge', () => {
  const request = createRequest('valley', { mainRun: 111 });
  const texts = calculate(request).errors.map((error) =>
    describeMessage(getVariant(request).definition, error, DEFAULT_SETTINGS),
  );

  test('is refused with its exact message', () => {
    expect(texts[0]).toBe('Dormer ridge exceeds main ridge.');
  });

  test('is told the main run that it needs', () => {
    expect(texts[1]).toMatch(/main run over 9' 3"/);
  });
});

describe('with valleys', () => {
  test('lists commons, valleys, jacks and the ridge', () => {
    expect(listPieces(calculateDormer('valley'))).toEqual(['8 C', '2 V', '2 J1', '2 J2', '1 R']);
  });

  test('cuts each jack plumb, at the bevel of the results', () => {
    checkDormers('valley', (dormer) => {
      expect(getLastJack(dormer).foot.cheeks).toMatchObject([
        { line: 'plumb', sawBevelAngle: expect.closeTo(dormer.values.jackSawBevelAngle, 6) },
      ]);
    });
  });

  test('measures a jack from long point to long point', () => {
    // Its near face is 23" from the peak. The valley's face is 3/4" off its line, or 1-1/4" along the jack.
    const run = (23 * 48) / 36 - 1.25 - 0.75;
    expect(getEntry(calculateDormer('valley'), 'J1')).toMatchObject({
      lengthBasis: 'longPointToLongPoint',
      cutLength: expect.closeTo(run / cosDegrees(DORMER.dormerPitch), 6),
    });
  });

  test('steps the jacks by the common difference', () => {
    const dormer = calculateDormer('valley');
    expect(getEntry(dormer, 'J1').cutLength - getEntry(dormer, 'J2').cutLength).toBeCloseTo(
      dormer.values.jackDifference,
      6,
    );
  });

  test('cuts or leaves off the tails that meet the main roof', () => {
    const commons = calculateDormer('valley', { overhang: 12 }).cutList.filter(
      ({ kind }) => kind === 'common',
    );
    expect(commons.map(({ label }) => label)).toEqual([
      'Common',
      'Common, tail on the roof',
      'Common, no tail',
    ]);
  });

  test('marks the ridge from the face', () => {
    const { marks } = buildLayoutRuns(calculateDormer('valley')).find(
      ({ title }) => title === 'Ridge',
    );
    expect(marks.map(({ distance }) => distance)).toEqual(
      [0, 16, 32, 48, 64, 80].map((distance) => expect.closeTo(distance)),
    );
  });
});

describe('with sleepers', () => {
  test('cuts each jack level, beveled at the main pitch', () => {
    checkDormers('sleeper', (dormer, { mainPitch }) => {
      expect(getLastJack(dormer).foot.cheeks).toMatchObject([
        { line: 'level', sawBevelAngle: expect.closeTo(mainPitch, 6) },
      ]);
    });
  });

  test('has no commons without a wall to seat them on', () => {
    const { cutList } = calculateDormer('sleeper', { wallHeight: 0 });
    expect([...new Set(cutList.map(({ kind }) => kind))]).toEqual(['sleeper', 'jack', 'ridge']);
  });

  test('runs a sleeper the length of the valley when there is no overhang', () => {
    const dormer = calculateDormer('sleeper');
    expect(getEntry(dormer, 'S').cutLength).toBeCloseTo(dormer.values.valleyLength, 6);
  });

  test('warns of a sleeper that is narrower than the level cuts', () => {
    expect(calculateDormer('sleeper', { hipDepth: 5.5 }).notices.map(({ code }) => code)).toContain(
      'sleeperTooShallow',
    );
  });

  test('has a left and a right sleeper when only the edge bevel tells them apart', () => {
    const inputs = {
      mainPitch: 10,
      dormerPitch: 18,
      wallHeight: 0,
      overhang: 0,
      heightAbovePlate: 5.25,
    };
    const sleeper = calculateDormer('sleeper', inputs).cutList.find(({ mark }) => mark === 'S');
    expect(sleeper).toMatchObject({ leftCount: 1, rightCount: 1 });
  });

  test('marks a jack that is cut off at the eave up the main roof', () => {
    const dormer = calculateDormer('sleeper', { ridgeThickness: 0, wallHeight: 0, overhang: 0 });
    const { marks } = buildLayoutRuns(dormer).find(({ title }) => title === 'Main roof');
    expect(marks).toEqual([{ mark: 'J1', distance: expect.closeTo(0) }]);
  });

  test('marks the jacks down the sleeper, one spacing of the ridge apart', () => {
    const dormer = calculateDormer('sleeper');
    const [first, second] = buildLayoutRuns(dormer).find(({ title }) => title === 'Sleepers').marks;
    expect(second.distance - first.distance).toBeCloseTo((dormer.values.valleyLength * 16) / 36, 6);
  });
});
