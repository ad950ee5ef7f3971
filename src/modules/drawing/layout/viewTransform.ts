import type { Size } from '../../../models/FigureLayout';
import type { Point } from '../../../models/Geometry';
import { getBounds } from './screenGeometry';
import type { Bounds } from './screenGeometry';

const EDGE_PADDING = 12;
/** Marks may come nearer to the viewport's edge than the drawing does. */
const MARK_EDGE_PADDING = 6;

/** The space between the drawing and each edge of the viewport. */
export interface Margins {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export const MINIMUM_MARGINS: Margins = {
  left: EDGE_PADDING,
  right: EDGE_PADDING,
  top: EDGE_PADDING,
  bottom: EDGE_PADDING,
};

export interface ViewTransform {
  /** Screen points per inch. It is 0 when the margins leave no space. */
  scale: number;
  toScreen: (point: Point) => Point;
  /** Of the drawing, on the screen. */
  bounds: Bounds;
}

/** The largest true-proportion view of `drawingBounds`, centered within the margins. */
export function createTransform(
  drawingBounds: Bounds,
  viewport: Size,
  margins: Margins,
): ViewTransform {
  const { minX, minY, maxX, maxY } = drawingBounds;
  const width = viewport.width - margins.left - margins.right;
  const height = viewport.height - margins.top - margins.bottom;
  const scale =
    width > 0 && height > 0 ? Math.min(width / (maxX - minX), height / (maxY - minY)) : 0;
  const left = margins.left + (width - (maxX - minX) * scale) / 2;
  const top = margins.top + (height - (maxY - minY) * scale) / 2;
  return {
    scale,
    toScreen: ({ x, y }) => ({ x: left + (x - minX) * scale, y: top + (maxY - y) * scale }),
    bounds: {
      minX: left,
      minY: top,
      maxX: left + (maxX - minX) * scale,
      maxY: top + (maxY - minY) * scale,
    },
  };
}

/** Returns `margins` itself when they already hold `extent` around a drawing at `bounds`. */
export function expandMargins(margins: Margins, bounds: Bounds, extent: Point[]): Margins {
  const outer = getBounds(extent);
  const expandMargin = (margin: number, overflow: number) =>
    overflow + MARK_EDGE_PADDING > margin + 1 ? overflow + MARK_EDGE_PADDING : margin;
  const expanded = {
    left: expandMargin(margins.left, bounds.minX - outer.minX),
    right: expandMargin(margins.right, outer.maxX - bounds.maxX),
    top: expandMargin(margins.top, bounds.minY - outer.minY),
    bottom: expandMargin(margins.bottom, outer.maxY - bounds.maxY),
  };
  const isUnchanged =
    expanded.left === margins.left &&
    expanded.right === margins.right &&
    expanded.top === margins.top &&
    expanded.bottom === margins.bottom;
  return isUnchanged ? margins : expanded;
}
