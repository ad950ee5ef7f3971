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

/** What one kind of face adds to the drawing. */
export interface FaceMarks {
  /** Marks the inputs and results that only this kind of dormer has. */
  annotateFace: (dormer: Dormer) => Annotation[];
  /** The ends of the arc that `arcAngle` measures, which shares its center with the crown. */
  locateArcEnds: (dormer: Dormer) => [Point, Point];
}

function locateCrownCenter({ arch, faceHeight }: Dormer): Point {
  return { x: 0, y: faceHeight - arch.arcRadius };
}

function annotateArch(dormer: Dormer): Annotation[] {
  const { arch, wallHeight, faceHeight, faceCurve } = dormer;
  const { x, y } = faceCurve(0.25);
  return [
    makePermanent(createHeightDimension('rise', [wallHeight, faceHeight])),
    createRadiusCallout('arcRadius', { x: -x, y }, locateCrownCenter(dormer), arch.arcRadius),
  ];
}

function drawArcAngle(dormer: Dormer, [from, to]: [Point, Point]): Drawing {
  const vertex = locateCrownCenter(dormer);
  return {
    shapes: [{ role: 'layoutLine', points: [from, vertex, to] }],
    annotations: [{ type: 'angle', key: 'arcAngle', vertex, from, to }],
  };
}

export function createFaceView({ annotateFace, locateArcEnds }: FaceMarks): DormerView {
  return {
    id: 'face',
    label: 'Face',
    description:
      'The dormer’s face, {width} wide with a rise of {rise}, and numbered stations out from its center line.',
    buildDrawing(_inputs, { dormer, values, tables }, selectedKey) {
      const annotations = [
        ...annotateArch(dormer),
        ...annotateFace(dormer),
        createWidthDimension('stepLength', [0, values.stepLength]),
      ];
      const face = mergeDrawings(
        drawOutline(traceCurve(dormer.faceCurve), dormer.arch.halfWidth, 'arcLength'),
        { shapes: [], annotations },
        drawOrdinates({
          tableKey: 'valley',
          rows: tables.valley,
          columns: ['x', 'height'],
          selectedKey,
        }),
      );
      // The arc's center can lie far below the face, and would shrink the drawing at other times.
      return selectedKey === 'arcAngle'
        ? mergeDrawings(face, drawArcAngle(dormer, locateArcEnds(dormer)))
        : face;
    },
  };
}

export const valleyView: DormerView = {
  id: 'valley',
  label: 'Valley',
  description:
    'The valley laid out flat on the main roof, {width} wide and reaching {crownSlopeDistance} up the slope.',
  buildDrawing({ mainPitch }, { dormer, values, tables }, selectedKey) {
    const { halfWidth } = dormer.arch;
    const ribLines = decimateItems(tables.ribs, MAX_DRAWN_RIB_COUNT).map((rib): Shape => {
      const y = rib.distance / cosDegrees(mainPitch);
      return { role: 'rafter', points: [-rib.width / 2, rib.width / 2].map((x) => ({ x, y })) };
    });
    const annotations = [
      makePermanent(createHeightDimension('crownSlopeDistance', [0, values.crownSlopeDistance])),
    ];
    if (dormer.ribCount > 1) {
      annotations.push(createHeightDimension('ribSlopeSpacing', [0, values.ribSlopeSpacing]));
    }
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
