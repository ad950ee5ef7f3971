import { PLATE_DEPTH } from '../../../constants/framing';
import type { Drawing, Shape } from '../../../models/Drawing';
import type { RafterLumber } from '../../../models/Frame';
import type { Point, Vector3 } from '../../../models/Geometry';
import type { LumberSize } from '../../../models/Member';
import { calculateSeatLength, createRoofPlane, placeRafter } from '../../framing';
import {
  cosDegrees,
  createPlumbPlane,
  createRectangle,
  sinDegrees,
  tanDegrees,
} from '../../geometry';
import { mergeDrawings } from '../curves';
import { outlineProfile } from './frameElevation';
import { createDimension } from './slopeTriangle';

/** A piece drawn end on. Its dimensions have the keys `${key}Thickness` and `${key}Depth`. */
interface DetailSection extends LumberSize {
  key: string;
  caption: string;
}

export interface RafterDetail {
  pitch: number;
  overhang: number;
  lumber: RafterLumber;
  /** What the top cut bears on. */
  ridge?: DetailSection;
  hip?: DetailSection;
  /** The keys of the seat, when they are not just `seatLength`. The first is always shown. */
  seatKeys?: string[];
  tailKey?: string;
}

/** Lengths along the slope, in rafter depths: the longest tail shown whole, and the rafter's stub. */
const MAX_TAIL_DEPTHS = 4;
const STUB_DEPTHS = 2.5;

/** The zigzag across a rafter that is drawn shorter than it is. */
function drawBreakLine(top: Point, pitch: number, depth: number): Shape {
  const [cosine, sine] = [cosDegrees(pitch), sinDegrees(pitch)];
  const zigzag: [number, number][] = [
    [0, -0.15],
    [0, 0.38],
    [0.12, 0.46],
    [-0.12, 0.54],
    [0, 0.62],
    [0, 1.15],
  ];
  const points = zigzag.map(([along, down]) => ({
    x: top.x + (along * cosine + down * sine) * depth,
    y: top.y + (along * sine - down * cosine) * depth,
  }));
  return { role: 'wall', points };
}

function drawSection(section: DetailSection | undefined, topLeft: Point): Drawing {
  if (!section?.thickness) return { shapes: [], annotations: [] };
  const { key, caption, thickness, depth } = section;
  const topRight = { x: topLeft.x + thickness, y: topLeft.y };
  const bottomRight = { x: topRight.x, y: topLeft.y - depth };
  const keys = [`${key}Thickness`, `${key}Depth`];
  const points = createRectangle(topLeft.x, bottomRight.y, topRight.x, topLeft.y);
  const captionPoint = { x: topLeft.x + thickness / 2, y: bottomRight.y - depth / 4 };
  return {
    shapes: [{ role: 'stock', isClosed: true, points, keys }],
    annotations: [
      ...createDimension(keys[0], [topLeft, topRight], 'aligned'),
      ...(key === 'rafter' ? [] : createDimension(keys[1], [topRight, bottomRight], 'aligned')),
      {
        type: 'caption',
        key: `${key}Caption`,
        text: caption,
        point: captionPoint,
        isPermanent: true,
      },
    ],
  };
}

function drawBirdsmouth(detail: RafterDetail, seatLength: number): Drawing {
  const { plateWidth, heightAbovePlate } = detail.lumber;
  const corner = { x: 0, y: 0 };
  const heel = { x: 0, y: heightAbovePlate };
  const plateBottom = [0, plateWidth].map((x) => ({ x, y: -PLATE_DEPTH }));
  return {
    shapes: [
      {
        role: 'wall',
        isClosed: true,
        points: createRectangle(0, -PLATE_DEPTH, plateWidth, 0),
        keys: ['plateWidth'],
      },
      ...plateBottom.map((point): Shape => ({
        role: 'wall',
        points: [point, { x: point.x, y: 2 * point.y }],
      })),
      { role: 'layoutLine', points: [corner, heel] },
    ],
    annotations: [
      ...createDimension('heightAbovePlate', [corner, heel], 'left', true),
      ...createDimension('plateWidth', [corner, { x: plateWidth, y: 0 }], 'bottom'),
      ...(detail.seatKeys ?? ['seatLength']).flatMap((key, index) =>
        createDimension(key, [corner, { x: seatLength, y: 0 }], 'bottom', index === 0),
      ),
    ],
  };
}

/** A common rafter's tail, birdsmouth and top cut at true scale, with its middle left out. */
export function drawRafterDetail(detail: RafterDetail): Drawing {
  const { pitch, lumber, ridge, hip, tailKey } = detail;
  const { rafterThickness: thickness, rafterDepth: depth, heightAbovePlate } = lumber;
  const [cosine, sine] = [cosDegrees(pitch), sinDegrees(pitch)];
  const seatLength = calculateSeatLength(lumber, pitch);
  const overhang = Math.min(detail.overhang, MAX_TAIL_DEPTHS * depth * cosine);
  const stubRun = STUB_DEPTHS * depth * cosine;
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
  const profile = outlineProfile(rafter, ({ x, z }: Vector3) => ({ x, y: z }));

  // Square lines across the rafter start far enough down the top edge to clear the top cut.
  const getSquareTop = (bottomX: number) => getTop(bottomX - depth * sine);
  const depthTop = getSquareTop(run - stubRun * 0.2);
  const depthBottom = { x: depthTop.x + depth * sine, y: depthTop.y - depth * cosine };
  const isTailWhole = overhang === detail.overhang;
  const breakTops = [
    getSquareTop(run - stubRun * 0.6),
    ...(isTailWhole ? [] : [getSquareTop(-overhang / 2)]),
  ];

  const sectionLeft = run + (ridge?.thickness ?? 0) + depth * 1.5;
  const sectionTop = getTop(run).y;
  return mergeDrawings(
    {
      shapes: [
        { role: 'stock', isClosed: true, points: profile },
        ...breakTops.map((top) => drawBreakLine(top, pitch, depth)),
      ],
      annotations: [
        ...createDimension('rafterDepth', [depthTop, depthBottom], 'aligned'),
        ...(isTailWhole
          ? createDimension(tailKey, [getTop(-overhang), getTop(0)], 'aligned', true)
          : []),
      ],
    },
    drawBirdsmouth(detail, seatLength),
    drawSection(ridge, getTop(run)),
    drawSection(
      { key: 'rafter', caption: 'Rafter', thickness, depth },
      { x: sectionLeft, y: sectionTop },
    ),
    drawSection(hip, { x: sectionLeft + thickness + depth * 1.5, y: sectionTop }),
  );
}
