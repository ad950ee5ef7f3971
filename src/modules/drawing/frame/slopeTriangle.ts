import type { Annotation, Dimension, Drawing } from '../../../models/Drawing';
import type { RoofPlane } from '../../../models/Frame';
import type { Point } from '../../../models/Geometry';
import { cosDegrees, sinDegrees, tanDegrees } from '../../geometry';

/** The input or output key of each measurement. One without a key is not drawn. */
interface SlopeKeys {
  pitch?: string;
  run?: string;
  rise?: string;
  lineLength?: string;
  overhang?: string;
  tailLength?: string;
}

interface SlopeOptions {
  run: number;
  keys: SlopeKeys;
  /** Other lengths by key: up the top edge from the heel line, and up from the plate at the center. */
  cutLengths?: Record<string, number | undefined>;
  heights?: Record<string, number | undefined>;
}

export function createDimension(
  key: string | undefined,
  [from, to]: [Point, Point],
  side: Dimension['side'],
  isPermanent = false,
): Dimension[] {
  const hasLength = from.x !== to.x || from.y !== to.y;
  return key && hasLength ? [{ type: 'dimension', key, from, to, side, isPermanent }] : [];
}

/** The run, rise and line length of `roofPlane`, to lay over `drawFrameElevation` of that plane. */
export function drawSlopeTriangle(roofPlane: RoofPlane, options: SlopeOptions): Drawing {
  const { pitch, plateHeight, heightAbovePlate, overhang } = roofPlane;
  const { run, keys, cutLengths = {}, heights = {} } = options;
  const heel = { x: 0, y: plateHeight + heightAbovePlate };
  const center = { x: run, y: heel.y };
  const peak = { x: run, y: heel.y + run * tanDegrees(pitch) };
  const tail = { x: -overhang, y: heel.y - overhang * tanDegrees(pitch) };
  const plate = { x: 0, y: plateHeight };

  const pitchMarks: Annotation[] = keys.pitch
    ? [{ type: 'angle', key: keys.pitch, vertex: heel, from: center, to: peak, isPermanent: true }]
    : [];
  const cutDimensions = Object.entries(cutLengths).flatMap(([key, length = 0]) => {
    const longPoint = { x: length * cosDegrees(pitch), y: heel.y + length * sinDegrees(pitch) };
    return createDimension(key, [heel, longPoint], 'aligned');
  });
  const heightDimensions = Object.entries(heights).flatMap(([key, height = 0]) =>
    createDimension(
      key,
      [
        { x: run, y: plateHeight },
        { x: run, y: plateHeight + height },
      ],
      'right',
    ),
  );
  return {
    shapes: [{ role: 'guide', points: [heel, center, peak], isClosed: true }],
    annotations: [
      ...pitchMarks,
      ...createDimension(keys.run, [plate, center], 'bottom', true),
      ...createDimension(keys.rise, [center, peak], 'right', true),
      ...createDimension(keys.lineLength, [heel, peak], 'aligned', true),
      ...createDimension(keys.overhang, [tail, plate], 'bottom'),
      ...createDimension(keys.tailLength, [tail, heel], 'aligned'),
      ...cutDimensions,
      ...heightDimensions,
    ],
  };
}
