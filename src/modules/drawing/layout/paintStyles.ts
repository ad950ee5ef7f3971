import type { DrawingPalette, LabelRole, PathRole, Polyline } from '../../../models/FigureLayout';

export interface PathStyle {
  color: keyof DrawingPalette;
  fillOpacity?: number;
  /** Strokes have round caps and joins. */
  stroke?: { width: number; opacity: number; dash?: [number, number] };
}

/** In painting order. The screen and the cut sheet share these. */
export const PATH_STYLES: Record<PathRole, PathStyle> = {
  surface: { color: 'timber', fillOpacity: 0.1 },
  guide: { color: 'textMuted', stroke: { width: 1, opacity: 0.75, dash: [3, 4] } },
  wall: { color: 'textMuted', stroke: { width: 1.5, opacity: 0.9 } },
  stock: { color: 'timber', fillOpacity: 0.2, stroke: { width: 1.5, opacity: 1 } },
  rafter: { color: 'timber', stroke: { width: 1.2, opacity: 0.6 } },
  beam: { color: 'timber', stroke: { width: 2.4, opacity: 1 } },
  selectedArea: { color: 'accent', fillOpacity: 0.24, stroke: { width: 2, opacity: 1 } },
  layoutLine: { color: 'accentText', stroke: { width: 1.6, opacity: 1, dash: [3, 4] } },
  extension: { color: 'dimension', stroke: { width: 0.8, opacity: 0.45 } },
  dimension: { color: 'dimension', stroke: { width: 1.2, opacity: 1 } },
  calloutLine: { color: 'dimension', stroke: { width: 2.4, opacity: 1 } },
  selectedLine: { color: 'accent', stroke: { width: 3.5, opacity: 1 } },
  selectedDimension: { color: 'accentText', stroke: { width: 2, opacity: 1 } },
  dot: { color: 'dimension', stroke: { width: 5, opacity: 1 } },
  selectedDot: { color: 'accent', stroke: { width: 10, opacity: 1 } },
};

export const LABEL_COLORS: Record<LabelRole, keyof DrawingPalette> = {
  dimension: 'dimension',
  caption: 'textMuted',
  selected: 'accentText',
};

export const PILL_RADIUS = 6;
export const HALO_WIDTH = 3.5;

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** SVG path data, which Skia also parses in one native call. */
export function formatPathData(polylines: Polyline[]): string {
  let data = '';
  for (const { points, isClosed } of polylines) {
    let command = 'M';
    for (const { x, y } of points) {
      data += `${command}${roundCoordinate(x)} ${roundCoordinate(y)}`;
      command = 'L';
    }
    if (isClosed) data += 'Z';
  }
  return data;
}
