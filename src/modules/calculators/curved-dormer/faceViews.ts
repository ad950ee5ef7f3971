import { MAX_DRAWN_RIB_COUNT } from '../../../constants/curves';
import type { Annotation, Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import {
  createHeightDimension,
  createRadiusCallout,
  createWidthDimension,
  decimateItems,
  drawOrdinates,
  makePermanent,
  mergeDrawings,
  mirrorHalf,
  traceCurve,
} from '../../drawing';
import { cosDegrees } from '../../geometry';
import type { Dormer } from './dormer';
import type { DormerView } from './solver';

/** `halfCurve` mirrored about the center line, on straight sides down to the base line. */
function drawOutline(halfCurve: Point[], halfWidth: number, lengthKey: string): Drawing {
  const curve = mirrorHalf(halfCurve);
  const outline = [{ x: -halfWidth, y: 0 }, ...curve, { x: halfWidth, y: 0 }];
  return {
    shapes: [
      { role: 'surface', points: outline, isClosed: true },
      { role: 'wall', points: outline, isClosed: true },
      { role: 'beam', points: curve },
    ],
    annotations: [
      makePermanent(createWidthDimension('width', [-halfWidth, halfWidth])),
      { type: 'callout', key: lengthKey, points: curve },
    ],
  };
}

function annotateFace({ arch, wallHeight, faceHeight, faceCurve }: Dormer): Annotation[] {
  const { x, y } = faceCurve(0.25);
  const center = { x: 0, y: faceHeight - arch.arcRadius };
  return [
    makePermanent(createHeightDimension('rise', [wallHeight, faceHeight])),
    createRadiusCallout('arcRadius', { x: -x, y }, center, faceHeight),
  ];
}

/** `annotateShape` marks the inputs and results that only one kind of dormer has. */
export function createFaceView(annotateShape: (dormer: Dormer) => Annotation[]): DormerView {
  return {
    id: 'face',
    label: 'Face',
    description:
      'The dormer’s face, {width} wide with a rise of {rise}, and numbered stations out from its center line.',
    draw(_inputs, { dormer, values, tables }, selectedKey) {
      const annotations = [
        ...annotateFace(dormer),
        ...annotateShape(dormer),
        createWidthDimension('stepLength', [0, values.stepLength]),
      ];
      return mergeDrawings(
        drawOutline(traceCurve(dormer.faceCurve), dormer.arch.halfWidth, 'arcLength'),
        { shapes: [], annotations },
        drawOrdinates({
          tableKey: 'valley',
          rows: tables.valley,
          columns: ['x', 'height'],
          selectedKey,
        }),
      );
    },
  };
}

export const valleyView: DormerView = {
  id: 'valley',
  label: 'Valley',
  description:
    'The valley laid out flat on the main roof, {width} wide and reaching {crownSlopeDistance} up the slope.',
  draw({ mainPitch }, { dormer, values, tables }, selectedKey) {
    const { halfWidth } = dormer.arch;
    const ribLines = decimateItems(tables.ribs, MAX_DRAWN_RIB_COUNT).map((rib): Shape => {
      const y = rib.distance / cosDegrees(mainPitch);
      return { role: 'rafter', points: [-rib.width / 2, rib.width / 2].map((x) => ({ x, y })) };
    });
    const annotations = [
      makePermanent(createHeightDimension('crownSlopeDistance', [0, values.crownSlopeDistance])),
      createHeightDimension('ribSlopeSpacing', [0, values.ribSlopeSpacing], { x: -halfWidth }),
    ];
    if (values.wallSlopeDistance !== undefined) {
      annotations.push(
        createHeightDimension('wallSlopeDistance', [0, values.wallSlopeDistance], {
          x: -halfWidth,
        }),
      );
    }
    return mergeDrawings(
      drawOutline(traceCurve(dormer.valleyCurve), halfWidth, 'valleyLength'),
      { shapes: ribLines, annotations },
      drawOrdinates({
        tableKey: 'valley',
        rows: tables.valley,
        columns: ['x', 'slopeDistance'],
        selectedKey,
      }),
    );
  },
};
