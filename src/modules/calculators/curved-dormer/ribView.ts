import { MAX_DRAWN_RIB_COUNT } from '../../../constants/curves';
import type { Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import {
  createHeightDimension,
  createWidthDimension,
  decimateItems,
  drawCoordinates,
  drawStations,
  findSelectedRow,
  getCellKey,
  makePermanent,
  mergeDrawings,
  mirrorHalf,
  traceCurve,
} from '../../drawing';
import type { Dormer } from './dormer';
import type { RibRow } from './ribs';
import type { DormerSolution, DormerView } from './solver';

/** The face curve lowered to the rib's height, and cut off at the base line. */
function traceRib(dormer: Dormer, rib: RibRow): Point[] {
  const drop = dormer.faceHeight - rib.height;
  const loweredCurve = traceCurve(dormer.faceCurve).map(({ x, y }) => ({ x, y: y - drop }));
  return mirrorHalf([...loweredCurve.filter(({ y }) => y > 0), { x: rib.width / 2, y: 0 }]);
}

function drawSelectedRib({ dormer, tables }: DormerSolution, selectedKey?: string): Drawing[] {
  const selected = findSelectedRow('ribs', tables.ribs, selectedKey);
  if (!selected) return [];
  const { row: rib, stationKey } = selected;
  return [
    {
      shapes: [{ role: 'beam', points: traceRib(dormer, rib), keys: [stationKey] }],
      annotations: [
        createWidthDimension(getCellKey(stationKey, 'width'), [-rib.width / 2, rib.width / 2]),
        createHeightDimension(getCellKey(stationKey, 'height'), [0, rib.height], { side: 'right' }),
      ],
    },
  ];
}

function drawSelectedOrdinate({ dormer, tables }: DormerSolution, selectedKey?: string): Drawing[] {
  const selected = findSelectedRow('ribOrdinates', tables.ribOrdinates, selectedKey);
  const rib = selected && tables.ribs[selected.row.ribNumber - 1];
  if (!selected || !rib) return [];
  const { row, stationKey } = selected;
  const point = { x: row.x, y: row.y };
  return [
    {
      shapes: [{ role: 'beam', points: traceRib(dormer, rib), keys: [stationKey] }],
      annotations: [{ type: 'station', key: stationKey, point }],
    },
    drawCoordinates(stationKey, point, ['x', 'y']),
  ];
}

export const ribView: DormerView = {
  id: 'ribs',
  label: 'Ribs',
  description: 'The {ribCount} ribs on one base line, each {ribDrop} lower than the one before.',
  buildDrawing(_inputs, solution, selectedKey) {
    const { dormer, values, tables } = solution;
    const { faceHeight } = dormer;
    const { halfWidth } = dormer.arch;
    const curves = decimateItems(tables.ribs, MAX_DRAWN_RIB_COUNT).map((rib): Shape => ({
      role: 'rafter',
      points: traceRib(dormer, rib),
    }));
    const crowns = tables.ribs.map(({ height }) => ({ x: 0, y: height }));
    const ribs: Drawing = {
      shapes: [
        { role: 'wall', points: [-halfWidth, halfWidth].map((x) => ({ x, y: 0 })) },
        { role: 'guide', points: [0, faceHeight].map((y) => ({ x: 0, y })) },
        ...curves,
      ],
      annotations: [
        makePermanent(createWidthDimension('width', [-halfWidth, halfWidth])),
        ...drawStations('ribs', crowns),
      ],
    };
    if (dormer.ribCount > 1) {
      ribs.annotations.push(
        makePermanent(createHeightDimension('ribDrop', [faceHeight - values.ribDrop, faceHeight])),
      );
    }
    return mergeDrawings(
      ribs,
      ...drawSelectedRib(solution, selectedKey),
      ...drawSelectedOrdinate(solution, selectedKey),
    );
  },
};
