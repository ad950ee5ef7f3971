import type { Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import {
  createDimension,
  decimateItems,
  findSelectedRow,
  getCellKey,
  mergeDrawings,
} from '../../drawing';
import { getPolarPoint } from '../../geometry';
import type { RoundTowerInputs, RoundTowerSolution } from './solver';

const PEAK = { x: 0, y: 0 };
const DEGREES_PER_SEGMENT = 4;
const MAX_DRAWN_COURSES = 16;

/** The pattern hangs from its peak, so its arcs are centered on straight down. */
function traceArc(radius: number, angle: number): Point[] {
  const segmentCount = Math.ceil(angle / DEGREES_PER_SEGMENT);
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    getPolarPoint(radius, -90 + angle * (index / segmentCount - 0.5)),
  );
}

function drawSelectedCourse(
  solution: RoundTowerSolution,
  selectedKey: string | undefined,
): Drawing {
  const selection = findSelectedRow('courses', solution.tables.courses, selectedKey);
  if (!selection) return { shapes: [], annotations: [] };
  const { stationKey, row } = selection;
  const { flatPatternAngle } = solution.values;
  const band = [
    ...traceArc(row.outerRadius, flatPatternAngle),
    ...traceArc(row.innerRadius, flatPatternAngle).reverse(),
  ];
  const radius = [PEAK, getPolarPoint(row.outerRadius, -90)];
  return {
    shapes: [{ role: 'stock', isClosed: true, points: band, keys: [stationKey] }],
    annotations: [{ type: 'callout', key: getCellKey(stationKey, 'outerRadius'), points: radius }],
  };
}

/** The cone's surface unrolled flat, with its rafter lines and sheathing courses. */
export function drawPattern(
  { rafterCount, courseWidth }: RoundTowerInputs,
  solution: RoundTowerSolution,
  selectedKey: string | undefined,
): Drawing {
  const { patternRadius, flatPatternAngle, bayPatternAngle } = solution.values;
  const getRafterEnd = (index: number) =>
    getPolarPoint(patternRadius, -90 - flatPatternAngle / 2 + index * bayPatternAngle);
  const outline = [PEAK, ...traceArc(patternRadius, flatPatternAngle)];
  const rafterLines = Array.from({ length: rafterCount - 1 }, (_, index): Shape => ({
    role: 'rafter',
    points: [PEAK, getRafterEnd(index + 1)],
  }));
  const courseLines = decimateItems(solution.tables.courses, MAX_DRAWN_COURSES).map(
    ({ outerRadius }): Shape => ({ role: 'wall', points: traceArc(outerRadius, flatPatternAngle) }),
  );
  const eaveMiddle = { x: 0, y: -patternRadius };
  const firstCourseTop = { x: 0, y: courseWidth - patternRadius };
  const pattern: Drawing = {
    shapes: [
      { role: 'surface', points: outline },
      ...rafterLines,
      ...courseLines,
      { role: 'beam', isClosed: true, points: outline },
    ],
    annotations: [
      ...createDimension('patternRadius', [eaveMiddle, PEAK], 'right', true),
      ...createDimension('courseWidth', [eaveMiddle, firstCourseTop], 'left'),
      // An angle mark shows at most 180°, and this angle is usually more.
      {
        type: 'callout',
        key: 'flatPatternAngle',
        points: traceArc(patternRadius * 0.45, flatPatternAngle),
        isPermanent: true,
      },
      {
        type: 'angle',
        key: 'bayPatternAngle',
        vertex: PEAK,
        from: getRafterEnd(0),
        to: getRafterEnd(1),
      },
    ],
  };
  return mergeDrawings(pattern, drawSelectedCourse(solution, selectedKey));
}
