import { PLATE_DEPTH } from '../../../constants/framing';
import type { Annotation, Drawing, Shape } from '../../../models/Drawing';
import type { RafterLumber } from '../../../models/Frame';
import type { Point } from '../../../models/Geometry';
import { calculateSeatLength, createRoofPlane, placeRafter } from '../../framing';
import {
  cosDegrees,
  createPlumbPlane,
  createRectangle,
  sinDegrees,
  tanDegrees,
} from '../../geometry';
import { mergeDrawings } from '../curves';
import { drawBreakLine } from './breakLine';
import { outlineProfile } from './frameElevation';
import { drawSection, drawSectionRow, listSectionKeys, type LumberSection } from './lumberSections';
import { createDimension } from './slopeTriangle';

export interface RafterDetail {
  pitch: number;
  overhang: number;
  lumber: Omit<RafterLumber, 'seatLength'>;
  /** What the top cut bears on. */
  ridge?: LumberSection;
  hip?: LumberSection;
  /** The keys of the seat, when they are not just `seatLength`. The first is always shown. */
  seatKeys?: string[];
  /** The key of the height on the heel line, when it is not `heightAbovePlate`. */
  heightKey?: string;
  tailKey?: string;
  /** Blocking on top of the plate, drawn with the key `plateHeightDifference`. */
  plateRaise?: number;
  /** Names the rafter's side of the roof. */
  caption?: string;
}

/** Lengths along the slope, in rafter depths: the longest tail shown whole, and the rafter's stub. */
const MAX_TAIL_DEPTHS = 2.5;
const STUB_DEPTHS = 2;

/** In rafter depths. */
const ZIGZAG_DEPTHS = 0.13;

function drawRafterBreak(top: Point, pitch: number, depth: number): Shape {
  const bottom = { x: top.x + depth * sinDegrees(pitch), y: top.y - depth * cosDegrees(pitch) };
  return drawBreakLine(top, bottom, ZIGZAG_DEPTHS * depth);
}

/** The top of the plate is y = 0, and the outside of the wall x = 0. */
function drawWall({ lumber: { plateWidth }, plateRaise = 0 }: RafterDetail): Drawing {
  const plateBottom = -plateRaise - PLATE_DEPTH;
  const plate = createRectangle(0, plateBottom, plateWidth, -plateRaise);
  const blocking = createRectangle(0, -plateRaise, plateWidth, 0);
  const studSides = [0, plateWidth].map((x): Shape => ({
    role: 'guide',
    points: [
      { x, y: plateBottom },
      { x, y: plateBottom - PLATE_DEPTH / 2 },
    ],
  }));
  const insideCorner = { x: plateWidth, y: 0 };
  return {
    shapes: [
      { role: 'wall', isClosed: true, points: plate, keys: ['plateWidth'] },
      { role: 'wall', isClosed: true, points: plateRaise > 0 ? blocking : [] },
      ...studSides,
    ],
    annotations: [
      ...createDimension('plateWidth', [{ x: 0, y: 0 }, insideCorner], 'bottom'),
      ...createDimension(
        'plateHeightDifference',
        [insideCorner, { x: plateWidth, y: -plateRaise }],
        'right',
        true,
      ),
    ],
  };
}

function markBirdsmouth(detail: RafterDetail, seatLength: number): Drawing {
  const { heightKey = 'heightAbovePlate', seatKeys = ['seatLength'] } = detail;
  const corner = { x: 0, y: 0 };
  const heel = { x: 0, y: detail.lumber.heightAbovePlate };
  return {
    shapes: [{ role: 'layoutLine', points: [corner, heel], keys: [heightKey] }],
    annotations: [
      ...createDimension(heightKey, [corner, heel], 'left', true),
      ...seatKeys.flatMap((key, index) =>
        createDimension(key, [corner, { x: seatLength, y: 0 }], 'bottom', index === 0),
      ),
    ],
  };
}

function drawProfile(detail: RafterDetail): Drawing {
  const { pitch, lumber, ridge, tailKey, caption } = detail;
  const { rafterThickness: thickness, rafterDepth: depth, heightAbovePlate } = lumber;
  const [cosine, sine] = [cosDegrees(pitch), sinDegrees(pitch)];
  const seatLength = calculateSeatLength(lumber, pitch);
  // A steep plumb cut reaches far down the slope, and a break line must clear it.
  const plumbCutRun = depth * sine;
  const overhang = Math.min(detail.overhang, MAX_TAIL_DEPTHS * depth * cosine + plumbCutRun / 2);
  const stubRun = STUB_DEPTHS * depth * cosine + plumbCutRun;
  const run = Math.max(seatLength, lumber.plateWidth) + stubRun;
  const getTop = (x: number) => ({ x, y: heightAbovePlate + x * tanDegrees(pitch) });

  const wall = { from: { x: 0, y: 1 }, to: { x: 0, y: 0 } };
  const roofPlane = createRoofPlane({ ...wall, pitch, heightAbovePlate, overhang });
  const rafter = placeRafter(roofPlane, {
    mark: 'C',
    kind: 'common',
    label: 'Common',
    lineLength: run / cosine,
    thickness,
    depth,
    position: 0,
    head: [createPlumbPlane({ x: run, y: 0 }, roofPlane.inward)],
  });
  const isTailWhole = overhang === detail.overhang;
  const breakRuns = [run - stubRun / 2, ...(isTailWhole ? [] : [-overhang / 2])];
  const peak = getTop(run);
  const captions: Annotation[] = caption
    ? [
        {
          type: 'caption',
          key: 'side',
          text: caption,
          point: { x: 0, y: peak.y },
          isPermanent: true,
        },
      ]
    : [];
  return mergeDrawings(
    {
      shapes: [
        {
          role: 'stock',
          isClosed: true,
          points: outlineProfile(rafter, ({ x, z }) => ({ x, y: z })),
        },
        ...breakRuns.map((x) => drawRafterBreak(getTop(x - plumbCutRun / 2), pitch, depth)),
      ],
      annotations: [
        ...(isTailWhole ? createDimension(tailKey, [getTop(-overhang), getTop(0)], 'aligned') : []),
        ...captions,
      ],
    },
    drawWall(detail),
    markBirdsmouth(detail, seatLength),
    ...(ridge?.thickness
      ? [
          drawSection(ridge, peak, {
            point: { x: run + ridge.thickness / 2, y: peak.y },
            direction: 90,
          }),
        ]
      : []),
  );
}

/**
 * A common rafter's tail, birdsmouth and top cut at true scale, with its middle left out. While a
 * thickness or depth is selected, it shows the stock end on instead.
 */
export function drawRafterDetail(detail: RafterDetail, selectedKey: string | undefined): Drawing {
  const { rafterThickness: thickness, rafterDepth: depth } = detail.lumber;
  const sections = [
    { key: 'rafter', caption: 'Rafter', thickness, depth },
    detail.hip,
    detail.ridge,
  ].flatMap((section) => (section?.thickness ? [section] : []));
  const isSizeSelected = sections.flatMap(listSectionKeys).some((key) => key === selectedKey);
  return isSizeSelected ? drawSectionRow(sections) : drawProfile(detail);
}
