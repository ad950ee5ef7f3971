import type { Drawing, Shape } from '../../../models/Drawing';
import type { Frame } from '../../../models/Frame';
import type { Point } from '../../../models/Geometry';
import { rotatePoint } from '../stick/polar';
import { drawCenterLine, labelSelectedMark, type MemberSelection } from './memberShapes';

interface FramePlanOptions extends MemberSelection {
  /** The edge of the roof in plan. */
  outline: Point[];
  /** The center lines of hips, valleys and ridges, which are drawn when the frame has no members. */
  roofLines: Point[][];
  /** Turns the walls and members counterclockwise about the origin, in degrees. */
  rotation?: number;
}

/** The frame from above, in its own x and y: the roof, its walls, and each member's center line. */
export function drawFramePlan({ roofPlanes, members }: Frame, options: FramePlanOptions): Drawing {
  const { rotation } = options;
  const projectPoint = (point: Point) =>
    rotation ? rotatePoint(point, rotation) : { x: point.x, y: point.y };
  const roofLines = members.length > 0 ? [] : options.roofLines;
  return {
    shapes: [
      { role: 'surface', points: options.outline, keys: ['roofArea'] },
      ...roofPlanes.map(({ from, to }): Shape => ({
        role: 'wall',
        points: [from, to].map(projectPoint),
      })),
      ...roofLines.map((points): Shape => ({ role: 'beam', points })),
      ...members.map((member) => drawCenterLine(member, projectPoint, options)),
    ],
    annotations: labelSelectedMark(members, projectPoint, options),
  };
}
