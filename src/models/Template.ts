import type { Calculation } from './Calculation';
import type { Drawing } from './Drawing';
import type { Point } from './Geometry';

export interface Size {
  width: number;
  height: number;
}

/** A part of a shape that lies within one tile, in the drawing's coordinates. */
export interface TileStroke {
  points: Point[];
  isGuide: boolean;
}

export interface Tile {
  /** Counted from the left. */
  column: number;
  /** Counted from the top. */
  row: number;
  /** Its lower left corner, in the drawing's coordinates. */
  origin: Point;
  strokes: TileStroke[];
}

/** A full-size drawing divided into pages. All lengths are inches. */
export interface TemplateLayout {
  pageSize: Size;
  tileSize: Size;
  /** Only the tiles that the curve crosses, row by row from the top. */
  tiles: Tile[];
  /** The tiles and the map that precedes them. */
  pageCount: number;
}

export interface TiledTemplate {
  calculation: Calculation;
  label: string;
  drawing: Drawing;
  layout: TemplateLayout;
}
