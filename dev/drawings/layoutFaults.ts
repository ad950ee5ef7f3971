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

function sampleOutline({ center, width, height, rotation }: LabelBox): Point[] {
  const stepCount = Math.ceil(Math.max(width, height) / SAMPLE_SPACING);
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

function isInsideBox({ x, y }: Point, { center, width, height, rotation }: LabelBox): boolean {
  const local = rotatePoint({ x: x - center.x, y: y - center.y }, -rotation);
  return Math.abs(local.x) < width / 2 - 0.01 && Math.abs(local.y) < height / 2 - 0.01;
}

/** Samples points of the labels, and so shares no arithmetic with the layout's own overlap test. */
export function listOverlappingLabels({ labels }: FigureLayout): string[] {
  return labels.flatMap((label) => {
    const points = [label.center, ...sampleOutline(label)];
    return labels
      .filter((other) => other !== label && points.some((point) => isInsideBox(point, other)))
      .map((other) => `${label.text} over ${other.text}`);
  });
}

/** The texts of the labels and the roles of the paths that leave the viewport. */
export function listClippedParts({ labels, paths, width, height }: FigureLayout): string[] {
  const isClipped = (points: Point[]) =>
    !points.every(({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height);
  return [
    ...labels.filter((label) => isClipped(sampleOutline(label))).map(({ text }) => text),
    ...paths
      .filter(({ polylines }) => isClipped(polylines.flatMap(({ points }) => points)))
      .map(({ role }) => role),
  ];
}
