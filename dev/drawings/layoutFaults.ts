import type { FigureLayout, LabelBox } from '../../src/models/FigureLayout';
import type { Point } from '../../src/models/Geometry';

const SAMPLE_SPACING = 2;

function rotatePoint({ x, y }: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

function sampleOutline({ center, width, height, rotation }: LabelBox, spacing: number): Point[] {
  const stepCount = Math.ceil(Math.max(width, height) / spacing);
  return Array.from({ length: stepCount + 1 }, (_, step) => step / stepCount - 0.5)
    .flatMap((fraction) =>
      [-0.5, 0.5].flatMap((edge) => [
        { x: fraction * width, y: edge * height },
        { x: edge * width, y: fraction * height },
      ]),
    )
    .map((point) => rotatePoint(point, rotation))
    .map(({ x, y }) => ({ x: x + center.x, y: y + center.y }));
}

function listCorners(box: LabelBox): Point[] {
  return sampleOutline(box, Math.max(box.width, box.height));
}

function isInsideBox({ x, y }: Point, { center, width, height, rotation }: LabelBox): boolean {
  const local = rotatePoint({ x: x - center.x, y: y - center.y }, -rotation);
  return Math.abs(local.x) < width / 2 - 0.01 && Math.abs(local.y) < height / 2 - 0.01;
}

/** Whether the circles around two boxes meet. */
function canTouch(first: LabelBox, second: LabelBox): boolean {
  const distance = Math.hypot(first.center.x - second.center.x, first.center.y - second.center.y);
  return (
    2 * distance <= Math.hypot(first.width, first.height) + Math.hypot(second.width, second.height)
  );
}

/** Samples points of the labels, and so shares no arithmetic with the layout's own overlap test. */
export function listOverlappingLabels({ labels }: FigureLayout): string[] {
  return labels.flatMap((label) => {
    const neighbors = labels.filter((other) => other !== label && canTouch(label, other));
    if (neighbors.length === 0) return [];
    const points = [label.center, ...sampleOutline(label, SAMPLE_SPACING)];
    return neighbors
      .filter((other) => points.some((point) => isInsideBox(point, other)))
      .map((other) => `${label.text} over ${other.text}`);
  });
}

/** The texts of the labels and the roles of the paths that leave the viewport. */
export function listClippedParts({ labels, paths, width, height }: FigureLayout): string[] {
  const isClipped = (points: Point[]) =>
    !points.every(({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height);
  return [
    ...labels.filter((label) => isClipped(listCorners(label))).map(({ text }) => text),
    ...paths
      .filter(({ polylines }) => isClipped(polylines.flatMap(({ points }) => points)))
      .map(({ role }) => role),
  ];
}

/** The roles of the lumber and the walls whose outlines pass under the label of `key`. */
export function listCoveredLines({ labels, paths }: FigureLayout, key: string): string[] {
  const boxes = labels.filter((label) => label.key === key);
  const isCovered = (from: Point, to: Point) => {
    const stepCount = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y)) + 1;
    return Array.from({ length: stepCount + 1 }, (_, step) => step / stepCount)
      .map((fraction) => ({
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      }))
      .some((point) => boxes.some((box) => isInsideBox(point, box)));
  };
  return paths
    .filter(({ role }) => ['stock', 'beam', 'wall'].includes(role))
    .filter(({ polylines }) =>
      polylines.some(({ points }) =>
        points.some((point, index) => isCovered(points[index - 1] ?? point, point)),
      ),
    )
    .map(({ role }) => role);
}
