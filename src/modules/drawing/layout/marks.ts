import type { Annotation } from '../../../models/Drawing';
import type {
  LabelBox,
  LabelRole,
  LayoutLabel,
  LayoutPath,
  Size,
} from '../../../models/FigureLayout';
import type { Point } from '../../../models/Geometry';
import { type Bounds, getBoxRadius, getCenter, offsetPoint, projectOnAxis } from './screenGeometry';
import { CAP_HEIGHT, measureText, widenFeetGap } from './textMetrics';

/** The least distance from a label to the edge of the viewport. */
export const LABEL_EDGE_GAP = 4;

const PILL_PADDING = 5;
const HALO_PADDING = 2;
const BESIDE_DRAWING_GAP = 4;
const LINE_HEIGHT = 1.3;
/** A unit vector counts as diagonal once both of its components are this large. */
const DIAGONAL_COMPONENT = 0.6;

export interface MarkContext {
  toScreen: (point: Point) => Point;
  /** Of the drawing, on the screen. */
  bounds: Bounds;
  viewport: Size;
  fontSize: number;
  labels: Record<string, string>;
  selectedKey: string | undefined;
}

export type LabelPosition = Pick<LabelBox, 'center' | 'rotation'>;

/** A measured label that has no position yet. */
export type LabelContent = Omit<LayoutLabel, keyof LabelPosition>;

export interface LabelRequest {
  content: LabelContent;
  /** The best first. */
  positions: [LabelPosition, ...LabelPosition[]];
  /** Where a leader line ends when every position is taken. Without it, the label is left out. */
  anchor?: Point | undefined;
  /** Prefers a position that hides no line. */
  avoidsLines?: boolean;
}

/** An annotation on the screen. */
export interface Mark {
  paths: LayoutPath[];
  label?: LabelRequest | undefined;
  /** Points that the viewport must hold. */
  extent: Point[];
}

export function getAnnotationText(annotation: Annotation, labels: Record<string, string>): string {
  return annotation.text ?? labels[annotation.key] ?? '';
}

function getLabelRole(annotation: Annotation, context: MarkContext): LabelRole {
  if (annotation.key === context.selectedKey) return 'selected';
  // A caption without text of its own shows its key's value.
  const isName = annotation.type === 'caption' && annotation.text !== undefined;
  return isName || annotation.type === 'station' ? 'caption' : 'dimension';
}

/** Text that is wider than the viewport shrinks, because a number is never truncated. */
export function measureLabel(annotation: Annotation, context: MarkContext): LabelContent {
  const text = widenFeetGap(getAnnotationText(annotation, context.labels));
  const hasPill = annotation.type !== 'caption' && annotation.type !== 'station';
  const padding = hasPill ? PILL_PADDING : HALO_PADDING;
  const unitWidth = measureText(text, 1);
  const availableWidth = context.viewport.width - 2 * (padding + LABEL_EDGE_GAP);
  const fontSize = Math.min(context.fontSize, availableWidth / unitWidth);
  return {
    key: annotation.key,
    role: getLabelRole(annotation, context),
    text,
    fontSize,
    textWidth: unitWidth * fontSize,
    baselineOffset: (CAP_HEIGHT * fontSize) / 2,
    width: unitWidth * fontSize + 2 * padding,
    height: fontSize * LINE_HEIGHT,
    hasPill,
  };
}

export function createBox(size: Size, center: Point, rotation = 0): LabelBox {
  return { width: size.width, height: size.height, center, rotation };
}

/**
 * Upright, and `gap` clear of the line through `point` that is square to the unit vector
 * `direction`. On a diagonal, the label's corner is at `point`, which keeps a wide label near it.
 */
export function positionLabel(
  size: Size,
  point: Point,
  direction: Point,
  gap: number,
): LabelPosition {
  const getShare = (component: number) => Math.max(-1, Math.min(1, component / DIAGONAL_COMPONENT));
  const offset = {
    x: (getShare(direction.x) * size.width) / 2,
    y: (getShare(direction.y) * size.height) / 2,
  };
  const distance =
    getBoxRadius(createBox(size, point), direction) - projectOnAxis(offset, direction) + gap;
  return { center: offsetPoint(offsetPoint(point, offset, 1), direction, distance), rotation: 0 };
}

/** Level with `point`, and just outside the side of the drawing that is nearer to it. */
export function positionBesideDrawing(size: Size, point: Point, bounds: Bounds): LabelPosition {
  const isOnLeft = point.x < getCenter(bounds).x;
  const edge = { x: isOnLeft ? bounds.minX : bounds.maxX, y: point.y };
  return positionLabel(size, edge, { x: isOnLeft ? -1 : 1, y: 0 }, BESIDE_DRAWING_GAP);
}

/** Whether a label spans more than `fraction` of the drawing's width or height. */
export function isLargeForDrawing(size: Size, bounds: Bounds, fraction: number): boolean {
  return (
    size.width > fraction * (bounds.maxX - bounds.minX) ||
    size.height > fraction * (bounds.maxY - bounds.minY)
  );
}

export function getPreferredBox({ content, positions: [first] }: LabelRequest): LabelBox {
  return createBox(content, first.center, first.rotation);
}
