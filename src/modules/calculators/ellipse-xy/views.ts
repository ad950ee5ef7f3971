import type { Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import type { DrawingView } from '../../../models/Solver';
import {
  createHeightDimension,
  createWidthDimension,
  drawOrdinates,
  drawTemplate,
  makePermanent,
  mergeDrawings,
  traceCurve,
  traceOval,
} from '../../drawing';
import { cosDegrees, sinDegrees } from '../../geometry';
import type { EllipseInputs, EllipseSolution } from './solver';

type EllipseView = DrawingView<EllipseInputs, EllipseSolution>;

const CENTER = { x: 0, y: 0 };

/** The angle to the long axis at which the trammel is drawn. It also positions the string's pencil. */
const TRAMMEL_ANGLE = 50;

/** Converts distances along the long and the short axis to the drawing's x and y. */
function orientPoint(inputs: EllipseInputs, alongMajor: number, alongMinor: number): Point {
  return inputs.semiAxisA >= inputs.semiAxisB
    ? { x: alongMajor, y: alongMinor }
    : { x: alongMinor, y: alongMajor };
}

function locatePencil(inputs: EllipseInputs, { values }: EllipseSolution): Point {
  return orientPoint(
    inputs,
    values.trammelLongMark * cosDegrees(TRAMMEL_ANGLE),
    values.trammelShortMark * sinDegrees(TRAMMEL_ANGLE),
  );
}

function drawWholeEllipse({ arch }: EllipseSolution): Shape[] {
  const outline = traceOval(arch);
  const { halfWidth, rise } = arch;
  return [
    { role: 'surface', points: outline, isClosed: true, keys: ['area'] },
    { role: 'guide', points: [-halfWidth, halfWidth].map((x) => ({ x, y: 0 })) },
    { role: 'guide', points: [-rise, rise].map((y) => ({ x: 0, y })) },
    { role: 'beam', points: outline, isClosed: true, keys: ['perimeter'] },
  ];
}

const ordinatesView: EllipseView = {
  id: 'ordinates',
  label: 'Ordinates',
  description:
    'A quarter of an ellipse, {semiAxisA} by {semiAxisB}, with numbered stations out from its center.',
  buildDrawing({ semiAxisA, semiAxisB }, { arch, values, tables }, selectedKey) {
    const curve = traceCurve(arch.getPoint);
    const quadrant: Drawing = {
      shapes: [
        { role: 'surface', points: [CENTER, ...curve], isClosed: true },
        { role: 'wall', points: [arch.getPoint(0), CENTER, arch.getPoint(1)] },
        { role: 'beam', points: curve },
      ],
      annotations: [
        makePermanent(createWidthDimension('semiAxisA', [0, semiAxisA])),
        makePermanent(createHeightDimension('semiAxisB', [0, semiAxisB])),
        createWidthDimension('stepLength', [0, values.stepLength]),
      ],
    };
    return mergeDrawings(
      quadrant,
      drawOrdinates({
        tableKey: 'ordinates',
        rows: tables.ordinates,
        columns: ['x', 'y'],
        selectedKey,
      }),
    );
  },
};

const stringView: EllipseView = {
  id: 'string',
  label: 'String',
  description:
    'The whole ellipse, drawn with a string {stringLength} long between two pins {focusDistance} from the center.',
  buildDrawing(inputs, solution) {
    const { focusDistance } = solution.values;
    const focus = orientPoint(inputs, focusDistance, 0);
    const oppositeFocus = orientPoint(inputs, -focusDistance, 0);
    const string = [oppositeFocus, locatePencil(inputs, solution), focus];
    const side = inputs.semiAxisA >= inputs.semiAxisB ? 'bottom' : 'left';
    return {
      shapes: [...drawWholeEllipse(solution), { role: 'rafter', points: string }],
      annotations: [
        makePermanent({ type: 'dimension', key: 'focusDistance', from: CENTER, to: focus, side }),
        { type: 'callout', key: 'stringLength', points: string, isPermanent: true },
      ],
    };
  },
};

const trammelView: EllipseView = {
  id: 'trammel',
  label: 'Trammel',
  description:
    'The whole ellipse, drawn with a stick marked {trammelShortMark} and {trammelLongMark} from the pencil.',
  buildDrawing(inputs, solution) {
    const markSpacing = solution.values.trammelLongMark - solution.values.trammelShortMark;
    const pencil = locatePencil(inputs, solution);
    const nearMark = orientPoint(inputs, markSpacing * cosDegrees(TRAMMEL_ANGLE), 0);
    const farMark = orientPoint(inputs, 0, -markSpacing * sinDegrees(TRAMMEL_ANGLE));
    const aligned = { type: 'dimension', side: 'aligned', isPermanent: true } as const;
    return {
      shapes: [
        ...drawWholeEllipse(solution),
        { role: 'guide', points: [CENTER, farMark] },
        { role: 'beam', points: [farMark, pencil] },
      ],
      annotations: [
        { ...aligned, key: 'trammelShortMark', from: nearMark, to: pencil },
        { ...aligned, key: 'trammelLongMark', from: pencil, to: farMark },
      ],
    };
  },
};

export const ELLIPSE_VIEWS = [ordinatesView, stringView, trammelView];

export const ELLIPSE_TEMPLATES: EllipseView[] = [
  {
    id: 'ellipse',
    label: 'Quarter ellipse',
    description: 'A quarter of the ellipse, {semiAxisA} by {semiAxisB}. Flip it over each axis.',
    buildDrawing: (_inputs, { arch }) => drawTemplate(arch.getPoint),
  },
];
