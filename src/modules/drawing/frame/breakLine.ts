import type { Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { getDistance, getDirection, offsetPoint } from '../layout/screenGeometry';

/** Along the line from its middle, and across it, in multiples of `zigzagSize`. */
const ZIGZAG: [number, number][] = [
  [-1, 0],
  [-1 / 3, 1],
  [1 / 3, -1],
  [1, 0],
];

/** The sign that a thing is drawn shorter than it is: a zigzag line across it, past both edges. */
export function drawBreakLine(from: Point, to: Point, zigzagSize: number): Shape {
  const direction = getDirection(from, to);
  const normal = { x: -direction.y, y: direction.x };
  const middle = offsetPoint(from, direction, getDistance(from, to) / 2);
  const zigzag = ZIGZAG.map(([along, across]) =>
    offsetPoint(offsetPoint(middle, direction, along * zigzagSize), normal, across * zigzagSize),
  );
  return {
    role: 'wall',
    points: [
      offsetPoint(from, direction, -zigzagSize),
      ...zigzag,
      offsetPoint(to, direction, zigzagSize),
    ],
  };
}
