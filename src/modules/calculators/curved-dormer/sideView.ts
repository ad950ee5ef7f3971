import { MAX_DRAWN_RIB_COUNT } from '../../../constants/curves';
import type { Annotation, Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import {
  createHeightDimension,
  createWidthDimension,
  decimateItems,
  drawStations,
  findSelectedRow,
  getCellKey,
  makePermanent,
  mergeDrawings,
} from '../../drawing';
import { intersectSlopes, tanDegrees } from '../../geometry';
import type { DormerInputs } from './dormer';
import type { RibRow } from './ribs';
import type { DormerSolution, DormerView } from './solver';

const FACE_FOOT = { x: 0, y: 0 };

/** The main roof is drawn past both ends of the dormer by this share of the dormer's depth. */
const ROOF_MARGIN = 0.12;

function locateOnRoof({ mainPitch }: DormerInputs, distance: number): Point {
  return { x: distance, y: distance * tanDegrees(mainPitch) };
}

function traceRib(inputs: DormerInputs, rib: RibRow): [Point, Point] {
  const foot = locateOnRoof(inputs, rib.distance);
  return [foot, { x: foot.x, y: foot.y + rib.height }];
}

function drawRoofs(inputs: DormerInputs, { dormer }: DormerSolution): Drawing {
  const { crownPlanDepth: depth, faceHeight, wallHeight } = dormer;
  const crown = { x: 0, y: faceHeight };
  const valleyTop = locateOnRoof(inputs, depth);
  const levelFromFoot = { x: depth, y: 0 };
  const levelFromCrown = { x: depth / 2, y: faceHeight };
  const wallDepth = intersectSlopes(inputs.mainPitch, inputs.dormerPitch).getPlanDepth(wallHeight);
  const roofEnds = [-ROOF_MARGIN * depth, (1 + ROOF_MARGIN) * depth];
  return {
    shapes: [
      { role: 'surface', points: [FACE_FOOT, crown, valleyTop], isClosed: true },
      { role: 'guide', points: [FACE_FOOT, levelFromFoot] },
      { role: 'guide', points: [crown, levelFromCrown] },
      { role: 'wall', points: [{ x: 0, y: wallHeight }, locateOnRoof(inputs, wallDepth)] },
      {
        role: 'wall',
        points: roofEnds.map((x) => locateOnRoof(inputs, x)),
        keys: ['mainPitch', 'closingRate'],
      },
      {
        role: 'beam',
        points: [crown, valleyTop],
        keys: ['dormerPitch', 'crownBevelAngle', 'closingRate'],
      },
    ],
    annotations: [
      makePermanent({
        type: 'angle',
        key: 'mainPitch',
        vertex: FACE_FOOT,
        from: levelFromFoot,
        to: valleyTop,
      }),
      {
        type: 'angle',
        key: 'footBevelAngle',
        vertex: FACE_FOOT,
        from: levelFromFoot,
        to: valleyTop,
      },
      { type: 'angle', key: 'dormerPitch', vertex: crown, from: levelFromCrown, to: valleyTop },
      makePermanent({
        type: 'dimension',
        key: 'crownPlanDepth',
        from: FACE_FOOT,
        to: valleyTop,
        side: 'bottom',
      }),
      { type: 'callout', key: 'crownLength', points: [crown, valleyTop] },
      { type: 'callout', key: 'crownSlopeDistance', points: [FACE_FOOT, valleyTop] },
      makePermanent(createHeightDimension('rise', [wallHeight, faceHeight])),
    ],
  };
}

function drawSelectedRib(inputs: DormerInputs, rib: RibRow, stationKey: string): Drawing {
  const [foot, crown] = traceRib(inputs, rib);
  const annotations: Annotation[] = [
    createWidthDimension(getCellKey(stationKey, 'distance'), [0, rib.distance]),
    createHeightDimension(getCellKey(stationKey, 'height'), [foot.y, crown.y], {
      x: foot.x,
      side: 'right',
    }),
  ];
  return { shapes: [{ role: 'rafter', points: [foot, crown], keys: [stationKey] }], annotations };
}

export const sideView: DormerView = {
  id: 'side',
  label: 'Side',
  description:
    'The dormer from the side, running {crownPlanDepth} back into a {mainPitch} roof on {ribCount} ribs.',
  buildDrawing(inputs, solution, selectedKey) {
    const { ribs } = solution.tables;
    const ribLines = decimateItems(ribs, MAX_DRAWN_RIB_COUNT).map((rib): Shape => ({
      role: 'rafter',
      points: traceRib(inputs, rib),
      keys: ['ribCount'],
    }));
    const crowns = ribs.map((rib) => traceRib(inputs, rib)[1]);
    const annotations: Annotation[] = drawStations('ribs', crowns);
    if (ribs.length > 1) {
      annotations.push(createWidthDimension('rafterSpacing', [0, inputs.rafterSpacing]));
    }
    const side = mergeDrawings(drawRoofs(inputs, solution), { shapes: ribLines, annotations });
    const selected = findSelectedRow('ribs', ribs, selectedKey);
    return selected
      ? mergeDrawings(side, drawSelectedRib(inputs, selected.row, selected.stationKey))
      : side;
  },
};
