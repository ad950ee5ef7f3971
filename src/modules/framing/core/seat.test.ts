import { toPitch } from '../../../../dev/testing/roofArbitraries';
import {
  calculateSeatLength,
  listSeatNotices,
  resolveSeat,
  resolveSharedSeat,
  validateSeat,
} from './seat';

const TWO_BY_SIX = { rafterThickness: 1.5, rafterDepth: 5.5, plateWidth: 3.5 };

// A 9/12 slope is a 3-4-5 triangle, and the plumb cut of a 2×6 on it is 6-7/8" long.
const NINE_IN_TWELVE = toPitch(9);
const TWO_PITCHES = [toPitch(8), toPitch(12)];

function resolveLumber(given, pitches) {
  const lumber = { ...TWO_BY_SIX, ...given };
  return { ...lumber, ...resolveSharedSeat(lumber, pitches) };
}

function listNoticeCodes(given, pitch) {
  const lumber = { ...TWO_BY_SIX, ...given };
  return listSeatNotices({ ...lumber, ...resolveSeat(lumber, pitch) }, [pitch]).map(
    ({ code }) => code,
  );
}

describe('one pitch', () => {
  test('seats a flat rafter on the whole plate', () => {
    expect(resolveSeat(TWO_BY_SIX, toPitch(3)).seatLength).toBe(3.5);
  });

  test('notches a steeper rafter by a quarter of its depth', () => {
    expect(resolveSeat(TWO_BY_SIX, NINE_IN_TWELVE).heightAbovePlate).toBeCloseTo(0.75 * 6.875, 9);
  });

  test('finds the seat that leaves a typed height above the plate', () => {
    const given = { ...TWO_BY_SIX, heightAbovePlate: 3.875 };
    expect(resolveSeat(given, NINE_IN_TWELVE).seatLength).toBeCloseTo(4, 9);
  });

  test('refuses a seat that cuts through the rafter', () => {
    expect(
      validateSeat(resolveLumber({ seatLength: 10 }, [NINE_IN_TWELVE]), [NINE_IN_TWELVE]),
    ).toEqual([
      {
        inputKey: 'seatLength',
        code: 'seatTooLong',
        parameters: { maximum: expect.closeTo(5.5 / 0.6) },
      },
    ]);
  });

  test('refuses a height above the plate that is more than the plumb cut', () => {
    expect(
      validateSeat(resolveLumber({ heightAbovePlate: 7 }, [NINE_IN_TWELVE]), [NINE_IN_TWELVE]),
    ).toEqual([
      {
        inputKey: 'heightAbovePlate',
        code: 'heightAbovePlateTooLarge',
        parameters: { maximum: expect.closeTo(6.875) },
      },
    ]);
  });
});

describe('two pitches', () => {
  test('shares the larger of the two default heights', () => {
    const pitches = [toPitch(6), toPitch(7)];
    expect(resolveLumber({}, pitches).heightAbovePlate).toBeCloseTo(
      resolveSeat(TWO_BY_SIX, toPitch(7)).heightAbovePlate,
      9,
    );
  });

  test('caps the height to leave the shallower side a 1-1/2" seat', () => {
    expect(calculateSeatLength(resolveLumber({}, TWO_PITCHES), toPitch(8))).toBeCloseTo(1.5, 9);
  });

  test('gives a typed seat to the steeper side', () => {
    const lumber = resolveLumber({ seatLength: 3 }, TWO_PITCHES);
    expect(calculateSeatLength(lumber, toPitch(12))).toBeCloseTo(3, 9);
  });

  test('refuses a seat that leaves the shallower side none', () => {
    const errors = validateSeat(resolveLumber({ seatLength: 1 }, TWO_PITCHES), TWO_PITCHES);
    expect(errors).toMatchObject([{ inputKey: 'seatLength', code: 'noShallowSeat' }]);
  });
});

describe('notices', () => {
  test('has none for the default seat', () => {
    expect(listNoticeCodes({}, NINE_IN_TWELVE)).toEqual([]);
  });

  test('warns of a notch deeper than a quarter of the rafter', () => {
    expect(listNoticeCodes({ seatLength: 3.5 }, NINE_IN_TWELVE)).toEqual(['notchTooDeep']);
  });

  test('warns of a seat under 1-1/2"', () => {
    expect(listNoticeCodes({}, toPitch(48))).toEqual(['seatTooShort']);
  });

  test('warns of a seat longer than the plate is wide', () => {
    expect(listNoticeCodes({ seatLength: 5 }, toPitch(2))).toEqual(['seatPastPlate']);
  });
});
