import fc from 'fast-check';

import { calculateValid } from '../../../../dev/testing/calculatorCases';
import {
  createRequest,
  describeRefusals,
  findCircle,
  findLargestError,
  fractionArbitrary,
  lengthArbitrary,
  measureDistance,
  measureFinePolyline,
  stepCountArbitrary,
} from '../../../../dev/testing/curveCases';
import type { Quantities } from '../../../models/Calculation';
import type { Point } from '../../../models/Geometry';
import type { GroinRow } from './solver';

interface Section {
  inputs: Quantities;
  /** How far a point is from the main vault's section, with x measured from its left foot. */
  measureError: (point: Point) => number;
}

/** Each section is defined by its construction, and shares no formula with the app. */
const SECTIONS: Record<string, (span: number, ratio: number) => Section> = {
  barrel(span, ratio) {
    const rise = (ratio * span) / 2;
    const circle = findCircle({ x: 0, y: 0 }, { x: span / 2, y: rise }, { x: span, y: 0 });
    return {
      inputs: { rise },
      measureError: (point) => measureDistance(point, circle.center) - circle.radius,
    };
  },
  gothic(span, ratio) {
    const arcRadius = span / 2 / Math.max(ratio, 0.1);
    const locateCenter = (x: number) => ({ x: x <= span / 2 ? arcRadius : span - arcRadius, y: 0 });
    return {
      inputs: { arcRadius },
      measureError: (point) => measureDistance(point, locateCenter(point.x)) - arcRadius,
    };
  },
  parabolic(span, ratio) {
    const rise = 2 * ratio * span;
    const focalLength = span ** 2 / (16 * rise);
    const focus = { x: span / 2, y: rise - focalLength };
    const directrixHeight = rise + focalLength;
    return {
      inputs: { rise },
      measureError: (point) => measureDistance(point, focus) - (directrixHeight - point.y),
    };
  },
};

function calculateVault(variant: string, inputs: Quantities) {
  const { values, tables } = calculateValid(createRequest('groin-vault', inputs, variant));
  return { values, rows: tables.groin as GroinRow[] };
}

describe.each(Object.entries(SECTIONS))('%s', (variant, createSection) => {
  const vaultArbitrary = fc
    .tuple(lengthArbitrary, lengthArbitrary, fractionArbitrary, stepCountArbitrary)
    .map(([span, crossSpan, ratio, stepCount]) => {
      const { inputs, measureError } = createSection(span, ratio);
      const vault = calculateVault(variant, { ...inputs, span, crossSpan, stepCount });
      return { ...vault, span, crossSpan, stepCount, measureError };
    });

  test('every groin point lies on both vaults', () => {
    fc.assert(
      fc.property(vaultArbitrary, ({ span, crossSpan, rows, measureError }) => {
        const diagonalRadians = Math.atan2(crossSpan, span);
        const errors = rows.flatMap(({ x, y }) => [
          measureError({ x: x * Math.cos(diagonalRadians), y }),
          measureError({ x: (x * Math.sin(diagonalRadians) * span) / crossSpan, y }),
        ]);
        expect(findLargestError(errors)).toBeLessThan(1e-6);
      }),
    );
  });

  test('the ribs’ stations are the groin point’s plan coordinates', () => {
    fc.assert(
      fc.property(vaultArbitrary, ({ span, crossSpan, rows }) => {
        const diagonalRadians = Math.atan2(crossSpan, span);
        const errors = rows.flatMap(({ x, ribX, crossRibX }) => [
          x * Math.cos(diagonalRadians) - ribX,
          x * Math.sin(diagonalRadians) - crossRibX,
        ]);
        expect(findLargestError(errors)).toBeLessThan(1e-9);
      }),
    );
  });

  test('the table runs exactly from corner to corner', () => {
    fc.assert(
      fc.property(vaultArbitrary, ({ span, crossSpan, stepCount, values, rows }) => {
        expect([rows[0], ...rows.slice(stepCount)]).toEqual([
          { x: 0, y: 0, ribX: 0, crossRibX: 0 },
          { x: values.groinPlanLength, y: 0, ribX: span, crossRibX: crossSpan },
        ]);
      }),
    );
  });
});

test('a barrel vault is a half circle over a square room by default', () => {
  expect(calculateVault('barrel', { span: 120 }).values).toMatchObject({
    crownHeight: 60,
    groinPlanLength: expect.closeTo(120 * Math.SQRT2, 9),
    ribArcLength: expect.closeTo(60 * Math.PI, 6),
  });
});

test('the groin’s curve length equals a fine polyline over the diagonal', () => {
  const getPoint = (x: number) => ({ x: 100 * x, y: 60 * (1 - x ** 2) });
  const { values } = calculateVault('parabolic', { span: 120, crossSpan: 160, rise: 60 });
  expect(values.groinArcLength).toBeCloseTo(measureFinePolyline(getPoint, [-1, 1]), 5);
});

test('a Gothic radius of exactly half the span gives a half circle', () => {
  expect(calculateVault('gothic', { span: 120, arcRadius: 60 }).values.crownHeight).toBe(60);
});

describe('refusals', () => {
  const shortRadius = createRequest('groin-vault', { span: 120, arcRadius: 48 }, 'gothic');

  test('a 4′ Gothic radius on a 10′ span asks for 5′', () => {
    expect(describeRefusals(shortRadius)).toEqual({
      arcRadius: `Enter a radius of at least 5' 0", half the span.`,
    });
  });

  test('the least radius is given in the user’s units', () => {
    expect(describeRefusals(shortRadius, 'metric').arcRadius).toMatch(/at least 1524\smm/);
  });

  test('the least radius is rounded up, so that typing it is accepted', () => {
    const request = createRequest('groin-vault', { span: 120.02, arcRadius: 48 }, 'gothic');
    expect(describeRefusals(request).arcRadius).toContain('0-1/16"');
  });

  test('a barrel rise over half the span gives the greatest rise', () => {
    expect(describeRefusals(createRequest('groin-vault', { span: 96, rise: 49 }))).toEqual({
      rise: `Enter a rise of at most 4' 0", half the span.`,
    });
  });
});
