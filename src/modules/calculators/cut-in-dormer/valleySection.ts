import { DORMER_CAPTIONS } from '../../../constants/dormerCaptions';
import type { Annotation, Drawing } from '../../../models/Drawing';
import { cosDegrees, createRectangle, sinDegrees } from '../../geometry';
import type { StickAngle } from '../corner/stickDrawers';

/** The length of each roof line, in thicknesses of the valley. */
const ROOF_LINE_LENGTH = 2.5;

/** A square cut across the valley, with the two roofs rising from its center line. */
export function drawValleySection({ getValue }: StickAngle): Drawing {
  const vertex = { x: 0, y: 0 };
  const sides = [
    { sign: -1, key: 'dormerBackingAngle', text: DORMER_CAPTIONS.dormer },
    { sign: 1, key: 'mainBackingAngle', text: DORMER_CAPTIONS.mainRoof },
  ].map((side) => {
    const angle = getValue(side.key);
    const length = side.sign * ROOF_LINE_LENGTH;
    const roofEnd = { x: length * cosDegrees(angle), y: ROOF_LINE_LENGTH * sinDegrees(angle) };
    return { ...side, roofEnd, levelEnd: { x: length, y: 0 } };
  });
  return {
    shapes: [
      { role: 'stock', isClosed: true, points: createRectangle(-0.5, -1.25, 0.5, 0) },
      { role: 'guide', points: sides.map(({ levelEnd }) => levelEnd) },
      ...sides.map(({ key, roofEnd }) => ({
        role: 'wall' as const,
        points: [vertex, roofEnd],
        keys: [key],
      })),
    ],
    annotations: sides.flatMap(({ key, text, roofEnd, levelEnd }): Annotation[] => [
      { type: 'angle', key, vertex, from: levelEnd, to: roofEnd, isPermanent: true },
      {
        type: 'caption',
        key: `${key}Caption`,
        text,
        point: { x: 0.7 * levelEnd.x, y: -0.75 },
        isPermanent: true,
      },
    ]),
  };
}
