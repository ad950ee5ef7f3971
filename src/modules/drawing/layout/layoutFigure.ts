import type { Annotation, Figure, Shape } from '../../../models/Drawing';
import type {
  FigureLayout,
  LayoutPath,
  PathRole,
  Polyline,
  Size,
} from '../../../models/FigureLayout';
import type { Point } from '../../../models/Geometry';
import { fitFigure } from './fitFigure';
import { PATH_STYLES } from './paintStyles';
import { placeLabels } from './placeLabels';
import { getBounds } from './screenGeometry';
import { MINIMUM_MARGINS, createTransform } from './viewTransform';

export interface LayoutOptions extends Size {
  /** The system's text scale. Text grows with it as far as the drawing keeps a useful size. */
  fontScale?: number;
}

const PAINTING_ORDER = Object.keys(PATH_STYLES);

function listAnchorPoints(annotation: Annotation): Point[] {
  switch (annotation.type) {
    case 'dimension':
      return [annotation.from, annotation.to];
    case 'callout':
      return annotation.points;
    case 'angle':
      return [annotation.vertex];
    case 'station':
    case 'caption':
      return [annotation.point];
  }
}

function hasNonFiniteRay(annotation: Annotation): boolean {
  if (annotation.type !== 'angle') return false;
  const { from, to } = annotation;
  return !Number.isFinite(from.x + from.y + to.x + to.y);
}

function getShapeRole(shape: Shape, selectedKey: string | undefined): PathRole {
  if (selectedKey === undefined || !shape.keys?.includes(selectedKey)) return shape.role;
  return PATH_STYLES[shape.role].fillOpacity ? 'selectedArea' : 'selectedLine';
}

/** In one path, overlapping polygons of opposite winding would cancel each other's fill. */
function normalizeWinding(points: Point[]): Point[] {
  const doubleArea = points.reduce((sum, point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    return sum + point.x * next.y - next.x * point.y;
  }, 0);
  return doubleArea < 0 ? [...points].reverse() : points;
}

function buildShapePath(shape: Shape, role: PathRole, toScreen: (point: Point) => Point) {
  const points = shape.points.map(toScreen);
  const isFilled = PATH_STYLES[role].fillOpacity !== undefined;
  const polyline = {
    points: isFilled ? normalizeWinding(points) : points,
    isClosed: shape.isClosed ?? shape.role === 'surface',
  };
  return { role, polylines: [polyline] };
}

function mergeByRole(paths: LayoutPath[]): LayoutPath[] {
  const polylinesByRole = new Map<PathRole, Polyline[]>();
  for (const { role, polylines } of paths) {
    const merged = polylinesByRole.get(role);
    if (merged) merged.push(...polylines);
    else if (polylines.length > 0) polylinesByRole.set(role, [...polylines]);
  }
  return Array.from(polylinesByRole, ([role, polylines]) => ({ role, polylines })).sort(
    (first, second) => PAINTING_ORDER.indexOf(first.role) - PAINTING_ORDER.indexOf(second.role),
  );
}

/**
 * Fits a figure to a viewport at true proportion. No label overlaps another or leaves the viewport.
 * A drawing that is empty or not finite, or a viewport too small to draw in, gives an empty layout.
 */
export function layoutFigure(figure: Figure, options: LayoutOptions): FigureLayout {
  const { width, height, fontScale = 1 } = options;
  const { drawing, selectedKey, description } = figure;
  const viewport = { width, height };
  const shapes = drawing.shapes.filter(({ points }) => points.length > 1);
  const drawingBounds = getBounds([
    ...shapes.flatMap(({ points }) => points),
    ...drawing.annotations.flatMap(listAnchorPoints),
  ]);
  const { scale } = createTransform(drawingBounds, viewport, MINIMUM_MARGINS);
  const isDrawable = scale > 0 && scale < Infinity && !drawing.annotations.some(hasNonFiniteRay);
  if (!isDrawable) return { width, height, paths: [], labels: [], description };

  const { transform, marks } = fitFigure(figure, drawingBounds, viewport, fontScale);
  const paths = mergeByRole([
    ...shapes.map((shape) =>
      buildShapePath(shape, getShapeRole(shape, selectedKey), transform.toScreen),
    ),
    ...marks.flatMap((mark) => mark.paths),
  ]);
  const { labels, leaders } = placeLabels(
    marks.flatMap(({ label }) => label ?? []),
    paths,
    viewport,
  );
  const allPaths = mergeByRole([...paths, { role: 'extension', polylines: leaders }]);
  return { width, height, paths: allPaths, labels, description };
}
