import type { Annotation, Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import type { DrawingView } from '../../../models/Solver';
import {
  createHeightDimension,
  createWidthDimension,
  drawCoordinates,
  drawStations,
  drawTemplate,
  findSelectedRow,
  getCellKey,
  getStationKey,
  makePermanent,
  mergeDrawings,
  traceOval,
} from '../../drawing';
import type { PlanInputs, PlanSolution } from './planSolver';

type PlanView = DrawingView<PlanInputs, PlanSolution>;

const CENTER = { x: 0, y: 0 };

const planView: PlanView = {
  id: 'plan',
  label: 'Plan',
  description:
    'An oval plate, {semiAxisA} by {semiAxisB} from its center, with {rafterCount} numbered rafters running to the peak.',
  buildDrawing({ semiAxisA, semiAxisB }, { plate, tables }, selectedKey) {
    const outline = traceOval(plate);
    const feet = tables.hip.map(({ x, y }) => ({ x, y }));
    const rafters = feet.map((foot, rowIndex): Shape => ({
      role: 'rafter',
      points: [CENTER, foot],
      keys: ['rafterCount', getStationKey('hip', rowIndex)],
    }));
    const roof: Drawing = {
      shapes: [
        { role: 'surface', points: outline, isClosed: true },
        { role: 'beam', points: outline, isClosed: true, keys: ['perimeter'] },
        ...rafters,
      ],
      annotations: [
        makePermanent(createWidthDimension('semiAxisA', [-semiAxisA, 0])),
        makePermanent(createHeightDimension('semiAxisB', [-semiAxisB, 0])),
        { type: 'callout', key: 'footSpacing', points: feet.slice(0, 2) },
        ...drawStations('hip', feet),
      ],
    };
    const selected = findSelectedRow('hip', feet, selectedKey);
    return selected
      ? mergeDrawings(roof, drawCoordinates(selected.stationKey, selected.row, ['x', 'y']))
      : roof;
  },
};

function annotateRafter(foot: Point, peak: Point, [lengthKey, angleKey]: [string, string]) {
  const [from, to] = foot.x < 0 ? [foot, peak] : [peak, foot];
  return [
    { type: 'dimension', key: lengthKey, from, to, side: 'aligned' },
    { type: 'angle', key: angleKey, vertex: foot, from: CENTER, to: peak },
  ] satisfies Annotation[];
}

/** Each rafter swung into one plane: axis a and the rest on the right, axis b on the left. */
const rafterView: PlanView = {
  id: 'rafters',
  label: 'True lengths',
  description:
    'Every rafter at its true slope, rising {rise}: {lineLengthA} long on axis a and {lineLengthB} on axis b.',
  buildDrawing({ semiAxisA, semiAxisB, rise }, { tables }, selectedKey) {
    const peak = { x: 0, y: rise };
    const footA = { x: semiAxisA, y: 0 };
    const footB = { x: -semiAxisB, y: 0 };
    const rafters = tables.hip.map(({ run }, rowIndex): Shape => ({
      role: 'rafter',
      points: [peak, { x: run, y: 0 }],
      keys: [getStationKey('hip', rowIndex)],
    }));
    const annotations: Annotation[] = [
      makePermanent(createHeightDimension('rise', [0, rise])),
      ...annotateRafter(footA, peak, ['lineLengthA', 'plumbAngleA']),
      ...annotateRafter(footB, peak, ['lineLengthB', 'plumbAngleB']),
    ];
    const selected = findSelectedRow('hip', tables.hip, selectedKey);
    if (selected) {
      const { stationKey, row } = selected;
      annotations.push(
        createWidthDimension(getCellKey(stationKey, 'run'), [0, row.run]),
        ...annotateRafter({ x: row.run, y: 0 }, peak, [
          getCellKey(stationKey, 'lineLength'),
          getCellKey(stationKey, 'plumbAngle'),
        ]),
      );
    } else {
      annotations.push(
        makePermanent(createWidthDimension('semiAxisA', [0, semiAxisA])),
        makePermanent(createWidthDimension('semiAxisB', [-semiAxisB, 0])),
      );
    }
    return {
      shapes: [
        { role: 'surface', points: [footB, peak, footA], isClosed: true },
        { role: 'wall', points: [footB, { x: Math.max(semiAxisA, semiAxisB), y: 0 }] },
        { role: 'guide', points: [CENTER, peak] },
        { role: 'beam', points: [footB, peak, footA] },
        ...rafters,
      ],
      annotations,
    };
  },
};

export const PLAN_VIEWS = [planView, rafterView];

export const PLAN_TEMPLATES: PlanView[] = [
  {
    id: 'plate',
    label: 'Quarter plate',
    description:
      'A quarter of the plate’s outside edge, {semiAxisA} by {semiAxisB}. Flip it over each axis.',
    buildDrawing: (_inputs, { plate }) => drawTemplate(plate.getPoint),
  },
];
