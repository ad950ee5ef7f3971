import { PointMode, type SkCanvas } from '@shopify/react-native-skia';

import type { Size } from '../../../models/FigureLayout';
import type { Point } from '../../../models/Geometry';
import { createStrokePaint } from './paints';

const DOT_SPACING = 16;
const DOT_DIAMETER = 1.3;
const DOT_OPACITY = 0.2;

export function drawDotGrid(canvas: SkCanvas, { width, height }: Size, color: string): void {
  const dots: Point[] = [];
  for (let y = (height / 2) % DOT_SPACING; y < height; y += DOT_SPACING) {
    for (let x = (width / 2) % DOT_SPACING; x < width; x += DOT_SPACING) dots.push({ x, y });
  }
  // Native Skia throws on an empty array, which an unmeasured canvas gives.
  if (dots.length === 0) return;
  canvas.drawPoints(PointMode.Points, dots, createStrokePaint(color, DOT_DIAMETER, DOT_OPACITY));
}
