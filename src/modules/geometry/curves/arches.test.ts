import fc from 'fast-check';

import { fractionArbitrary, lengthArbitrary } from '../../../../dev/testing/curveCases';
import { createEllipticalArch, createGothicArch, createParabolicArch, stretchArch } from './arches';
import { createEyebrowArch, createSegmentalArch } from './circularArches';

const ARCH_FACTORIES = {
  elliptical: (halfWidth: number, ratio: number) =>
    createEllipticalArch(halfWidth, halfWidth / ratio),
  parabolic: (halfWidth: number, ratio: number) =>
    createParabolicArch(halfWidth, halfWidth * ratio),
  gothic: (halfWidth: number, ratio: number) => createGothicArch(halfWidth, halfWidth / ratio),
  segmental: (halfWidth: number, ratio: number) =>
    createSegmentalArch(halfWidth, halfWidth * ratio),
  eyebrow: (halfWidth: number, ratio: number) => createEyebrowArch(halfWidth, halfWidth * ratio),
  stretched: (halfWidth: number, ratio: number) =>
    stretchArch(createSegmentalArch(60, 60 * ratio), halfWidth),
};

describe.each(Object.entries(ARCH_FACTORIES))('%s arch', (_name, createArch) => {
  const archArbitrary = fc
    .tuple(lengthArbitrary, fractionArbitrary)
    .map(([halfWidth, ratio]) => createArch(halfWidth, ratio));

  test('is exact at its crown and both feet', () => {
    fc.assert(
      fc.property(archArbitrary, ({ halfWidth, rise, getHeight }) => {
        expect([-halfWidth, 0, halfWidth].map(getHeight)).toEqual([0, rise, 0]);
      }),
    );
  });

  test('traces the same curve that its heights describe', () => {
    fc.assert(
      fc.property(archArbitrary, fractionArbitrary, (arch, fraction) => {
        const { x, y } = arch.getPoint(fraction);
        expect(arch.getHeight(x)).toBeCloseTo(y, 4);
      }),
    );
  });

  test('reaches its crown and its foot without a jump', () => {
    fc.assert(
      fc.property(archArbitrary, ({ halfWidth, rise, getPoint }) => {
        expect([getPoint(1e-12), getPoint(1 - 1e-12)]).toEqual([
          { x: expect.closeTo(0, 4), y: expect.closeTo(rise, 4) },
          { x: expect.closeTo(halfWidth, 4), y: expect.closeTo(0, 4) },
        ]);
      }),
    );
  });
});

describe.each([createSegmentalArch, createEyebrowArch])('%p', (createArch) => {
  test('finds the offset at which it has a given height', () => {
    fc.assert(
      fc.property(
        fc.tuple(lengthArbitrary, fractionArbitrary, fractionArbitrary),
        ([halfWidth, ratio, heightFraction]) => {
          const arch = createArch(halfWidth, halfWidth * ratio);
          const height = heightFraction * arch.rise;
          expect(arch.getHeight(arch.getOffset(height))).toBeCloseTo(height, 4);
        },
      ),
    );
  });
});

test('a nearly flat arc keeps its digits', () => {
  // So flat an arc is a parabola: three quarters of the rise remains halfway to the foot.
  expect(createSegmentalArch(6000, 0.001).getHeight(3000)).toBeCloseTo(0.00075, 12);
});
