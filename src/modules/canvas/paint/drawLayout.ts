import { type SkCanvas, Skia, type SkPaint, type SkTypeface } from '@shopify/react-native-skia';

import type {
  DrawingPalette,
  FigureLayout,
  LayoutLabel,
  PathRole,
} from '../../../models/FigureLayout';
import {
  formatPathData,
  HALO_WIDTH,
  LABEL_COLORS,
  PATH_STYLES,
  PILL_RADIUS,
  splitTextRuns,
} from '../../drawing';
import { createFillPaint, createStrokePaint } from './paints';

function createPathPaints(role: PathRole, palette: DrawingPalette): SkPaint[] {
  const { color, fillOpacity, stroke } = PATH_STYLES[role];
  const paints = fillOpacity ? [createFillPaint(palette[color], fillOpacity)] : [];
  if (stroke) {
    const paint = createStrokePaint(palette[color], stroke.width, stroke.opacity);
    if (stroke.dash) paint.setPathEffect(Skia.PathEffect.MakeDash(stroke.dash));
    paints.push(paint);
  }
  return paints;
}

function drawLabel(
  canvas: SkCanvas,
  label: LayoutLabel,
  palette: DrawingPalette,
  typeface: SkTypeface,
): void {
  const { center, width, height, text } = label;
  const font = Skia.Font(typeface, label.fontSize);
  // Hinted advances would differ from the widths that the layout measured.
  font.setLinearMetrics(true);
  const runs = splitTextRuns(text, label.fontSize);
  const drawText = (paint: SkPaint) => {
    for (const run of runs) {
      canvas.drawText(
        run.text,
        run.offset - label.textWidth / 2,
        label.baselineOffset,
        paint,
        font,
      );
    }
  };

  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.rotate(label.rotation, 0, 0);
  if (label.hasPill) {
    const box = Skia.XYWHRect(-width / 2, -height / 2, width, height);
    canvas.drawRRect(Skia.RRectXY(box, PILL_RADIUS, PILL_RADIUS), createFillPaint(palette.canvas));
  } else {
    drawText(createStrokePaint(palette.canvas, HALO_WIDTH));
  }
  drawText(createFillPaint(palette[LABEL_COLORS[label.role]]));
  canvas.restore();
}

/** `typeface` is null while the font loads, and the labels then wait for it. */
export function drawLayout(
  canvas: SkCanvas,
  layout: FigureLayout,
  palette: DrawingPalette,
  typeface: SkTypeface | null,
): void {
  for (const { role, polylines } of layout.paths) {
    const path = Skia.Path.MakeFromSVGString(formatPathData(polylines));
    if (!path) continue;
    for (const paint of createPathPaints(role, palette)) canvas.drawPath(path, paint);
    path.dispose();
  }
  if (!typeface) return;
  for (const label of layout.labels) drawLabel(canvas, label, palette, typeface);
}
