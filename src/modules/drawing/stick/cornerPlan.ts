import type { Annotation, Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { cosDegrees, sinDegrees } from '../../geometry';
import { createCaption, mergeDrawings } from './angleMark';
import { offsetPoint, ORIGIN } from './polar';

interface PlanSide {
  wallName: string;
  pitchKey: string;
  planAngleKey: string;
  planAngle: number;
}

interface CornerPlan {
  /** The side on the right. The corner points down, which suits a wide canvas. */
  first: PlanSide;
  second: PlanSide;
  cornerAngleKey: string;
  selectedKey: string | undefined;
}

const PLAN_HIP_LENGTH = 48;
const RAFTER_SPACING = 10;
const COMMON_COUNT = 3;

/** `turn` is 1 when the roof lies counterclockwise from the wall, and -1 when clockwise. */
function drawSide(side: PlanSide, wallDirection: number, turn: 1 | -1): Drawing {
  const inward = wallDirection + 90 * turn;
  const locatePoint = (along: number, run: number): Point =>
    offsetPoint(offsetPoint(ORIGIN, wallDirection, along), inward, run);
  const peakStation = PLAN_HIP_LENGTH * cosDegrees(side.planAngle);
  const fullRun = PLAN_HIP_LENGTH * sinDegrees(side.planAngle);
  const firstCommon = Math.max(peakStation, 0);
  const wallLength = firstCommon + COMMON_COUNT * RAFTER_SPACING;
  const peak = locatePoint(peakStation, fullRun);

  const rafters: Shape[] = [];
  for (let station = wallLength; station > RAFTER_SPACING / 4; station -= RAFTER_SPACING) {
    const run = station < firstCommon ? (fullRun * station) / firstCommon : fullRun;
    rafters.push({ role: 'rafter', points: [locatePoint(station, 0), locatePoint(station, run)] });
  }
  const pitchStation = wallLength - RAFTER_SPACING;
  const wallEnd = locatePoint(wallLength, 0);
  const annotations: Annotation[] = [
    {
      type: 'angle',
      key: side.planAngleKey,
      vertex: ORIGIN,
      from: wallEnd,
      to: peak,
    },
    {
      type: 'callout',
      key: side.pitchKey,
      points: [locatePoint(pitchStation, 0), locatePoint(pitchStation, fullRun)],
      isPermanent: true,
    },
    createCaption(
      `${side.pitchKey}Wall`,
      side.wallName,
      locatePoint(wallLength / 2, 0),
      inward + 180,
    ),
  ];
  return {
    shapes: [
      {
        role: 'surface',
        points: [ORIGIN, wallEnd, locatePoint(wallLength, fullRun), peak],
        isClosed: true,
      },
      ...rafters,
      { role: 'wall', points: [ORIGIN, wallEnd] },
    ],
    annotations,
  };
}

/** One corner from above: two walls, the hip at its true plan angle, and each side's rafters. */
export function drawCornerPlan({
  first,
  second,
  cornerAngleKey,
  selectedKey,
}: CornerPlan): Drawing {
  const cornerAngle = first.planAngle + second.planAngle;
  const firstWall = 90 - cornerAngle / 2;
  const secondWall = 90 + cornerAngle / 2;
  const peak = offsetPoint(ORIGIN, firstWall + first.planAngle, PLAN_HIP_LENGTH);
  const corner: Drawing = {
    shapes: [{ role: 'beam', points: [ORIGIN, peak] }],
    annotations: [
      {
        type: 'angle',
        key: cornerAngleKey,
        vertex: ORIGIN,
        from: offsetPoint(ORIGIN, firstWall, PLAN_HIP_LENGTH),
        to: offsetPoint(ORIGIN, secondWall, PLAN_HIP_LENGTH),
        // A plan angle shares its vertex, and two arcs there would be mistaken for each other.
        isPermanent: selectedKey !== first.planAngleKey && selectedKey !== second.planAngleKey,
      },
    ],
  };
  return mergeDrawings(drawSide(first, firstWall, 1), drawSide(second, secondWall, -1), corner);
}
