import {
  degrees,
  lineTo,
  moveTo,
  type PDFFont,
  type PDFPage,
  setDashPattern,
  setLineWidth,
  setStrokingGrayscaleColor,
  stroke,
} from '@cantoo/pdf-lib';

import { POINTS_PER_INCH } from '../../../constants/paper';
import type { Point } from '../../../models/Geometry';

/** Widths and dashes are in points. `gray` runs from 0, black, to 1, white. */
const LINE_STYLES = {
  curve: { width: 1, gray: 0, dashes: [] },
  guide: { width: 0.5, gray: 0.3, dashes: [8, 3, 2, 3] },
  mark: { width: 0.4, gray: 0, dashes: [] },
  frame: { width: 0.3, gray: 0.6, dashes: [] },
};

interface TextOptions {
  /** In points. */
  size?: number;
  isCentered?: boolean;
  /** The text reads upward. */
  isVertical?: boolean;
}

/** A PDF page that is drawn on in inches, from its lower left corner. */
export class TemplatePage {
  constructor(
    private readonly page: PDFPage,
    private readonly font: PDFFont,
  ) {}

  drawLine(points: Point[], styleName: keyof typeof LINE_STYLES): void {
    const { width, gray, dashes } = LINE_STYLES[styleName];
    this.page.pushOperators(
      setLineWidth(width),
      setStrokingGrayscaleColor(gray),
      setDashPattern(dashes, 0),
      ...points.map(({ x, y }, index) => (index === 0 ? moveTo : lineTo)(toPoints(x), toPoints(y))),
      stroke(),
    );
  }

  drawFrame({ x, y }: Point, width: number, height: number): void {
    const corners = [
      { x, y },
      { x: x + width, y },
      { x: x + width, y: y + height },
      { x, y: y + height },
      { x, y },
    ];
    this.drawLine(corners, 'frame');
  }

  drawText(text: string, at: Point, { size = 9, isCentered, isVertical }: TextOptions = {}): void {
    const offset = isCentered ? this.font.widthOfTextAtSize(text, size) / 2 : 0;
    this.page.drawText(text, {
      x: toPoints(at.x) - (isVertical ? 0 : offset),
      y: toPoints(at.y) - (isVertical ? offset : 0),
      rotate: degrees(isVertical ? 90 : 0),
      size,
      lineHeight: 1.4 * size,
    });
  }
}

/** A hundredth of a point is far finer than a printer, and keeps the file small. */
function toPoints(inches: number): number {
  return Math.round(inches * POINTS_PER_INCH * 100) / 100;
}
