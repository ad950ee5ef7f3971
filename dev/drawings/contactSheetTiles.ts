import type { Calculation } from '../../src/models/Calculation';
import type { Figure } from '../../src/models/Drawing';
import type { DrawingPalette, Size } from '../../src/models/FigureLayout';
import type { DisplaySettings } from '../../src/models/Settings';
import {
  buildFigure,
  buildGuideFigure,
  buildSolids,
  findViewId,
  getVariant,
  listViews,
} from '../../src/modules/calculators';
import { DEFAULT_CAMERA, layoutFigure, renderSvg } from '../../src/modules/drawing';
import { renderFrameSvg } from './renderFrameSvg';

const GUIDE_SIZE = { width: 288, height: 130 };

export interface Tile {
  title: string;
  svg: string;
}

export interface TileOptions {
  calculation: Calculation;
  settings: DisplaySettings;
  palette: DrawingPalette;
  size: Size;
  fontScale: number;
  selectedKey: string | undefined;
}

function renderTile(title: string, figure: Figure, options: TileOptions): Tile {
  const { size, fontScale, palette } = options;
  return { title, svg: renderSvg(layoutFigure(figure, { ...size, fontScale }), palette) };
}

function renderViewTiles(options: TileOptions): Tile[] {
  const { calculation, settings, selectedKey } = options;
  return listViews(calculation.request).map(({ id, label }) =>
    renderTile(label, buildFigure(calculation, id, settings, selectedKey), options),
  );
}

/** Each result, in the view that opens when its row is tapped. */
function renderKeyTiles(options: TileOptions): Tile[] {
  const { calculation, settings } = options;
  const [firstView] = listViews(calculation.request);
  if (!firstView) return [];
  return Object.keys(calculation.values).map((key) => {
    const viewId = findViewId(calculation, key, firstView.id);
    return renderTile(
      `${key} (${viewId})`,
      buildFigure(calculation, viewId, settings, key),
      options,
    );
  });
}

function renderGuideTiles(options: TileOptions): Tile[] {
  const { request } = options.calculation;
  return getVariant(request).definition.inputs.map(({ key }) =>
    renderTile(`guide: ${key}`, buildGuideFigure(request, key), { ...options, size: GUIDE_SIZE }),
  );
}

function renderFrameTiles({ calculation, size, palette, selectedKey }: TileOptions): Tile[] {
  const solids = buildSolids(calculation);
  if (solids.length === 0) return [];
  return [0, 90, 180, 270].map((turn) => {
    const camera = { ...DEFAULT_CAMERA, azimuth: DEFAULT_CAMERA.azimuth + turn };
    const svg = renderFrameSvg(solids, { size, camera, palette, selectedMark: selectedKey });
    return { title: `3D at ${camera.azimuth}°`, svg };
  });
}

export const TILE_RENDERERS: Record<string, (options: TileOptions) => Tile[]> = {
  views: renderViewTiles,
  keys: renderKeyTiles,
  guides: renderGuideTiles,
  frame: renderFrameTiles,
};
