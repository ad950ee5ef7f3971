import { POINTS_PER_INCH } from '../../../constants/paper';
import type { Point } from '../../../models/Geometry';
import { encodePdfText, FONT_NAME } from './serializePdf';

/** Widths and dashes are in points. `gray` runs from 0, black, to 1, white. */
const LINE_STYLES = {
  curve: { width: 1, gray: 0, dashes: [] },
  guide: { width: 0.5, gray: 0.3, dashes: [8, 3, 2, 3] },
  mark: { width: 0.4, gray: 0, dashes: [] },
  frame: { width: 0.3, gray: 0.6, dashes: [] },
};

const LINE_HEIGHT_EMS = 1.4;

interface TextOptions {
  /** In points. */
  size?: number;
  /** The text reads upward. */
  isVertical?: boolean;
}

/** A hundredth of a point is far finer than a printer, and keeps the file small. */
export function toPoints(inches: number): number {
  return Math.round(inches * POINTS_PER_INCH * 100) / 100;
}

function formatPoint({ x, y }: Point): string {
  return `${toPoints(x)} ${toPoints(y)}`;
}

/** The drawing operators of one PDF page. Positions are in inches from its lower left corner. */
export class TemplatePage {
  private readonly operators: string[] = [];

  getContent(): string {
    return this.operators.join('\n');
  }

  drawLine(points: Point[], styleName: keyof typeof LINE_STYLES): void {
    const { width, gray, dashes } = LINE_STYLES[styleName];
    const path = points.map((point, index) => `${formatPoint(point)} ${index === 0 ? 'm' : 'l'}`);
    this.operators.push(`${width} w`, `${gray} G [${dashes.join(' ')}] 0 d`, path.join('\n'), 'S');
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

  drawText(text: string, start: Point, { size = 9, isVertical }: TextOptions = {}): void {
    const rotation = isVertical ? '0 1 -1 0' : '1 0 0 1';
    this.operators.push(
      `BT ${FONT_NAME} ${size.toFixed(1)} Tf ${(LINE_HEIGHT_EMS * size).toFixed(1)} TL`,
      `${rotation} ${formatPoint(start)} Tm`,
      ...text.split('\n').map((line) => `${encodePdfText(line)} Tj T*`),
      'ET',
    );
  }
}
