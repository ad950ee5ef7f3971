import { escape } from 'html-escaper';

import type {
  DrawingPalette,
  FigureLayout,
  LayoutLabel,
  LayoutPath,
} from '../../../models/FigureLayout';
import {
  HALO_WIDTH,
  LABEL_COLORS,
  PATH_STYLES,
  PILL_RADIUS,
  formatPathData,
  roundCoordinate,
} from './paintStyles';
import { getFeetMarkGap } from './textMetrics';

const FONT_FAMILY = "'Barlow Semi Condensed', 'Roboto Condensed', 'Arial Narrow', sans-serif";

type Attributes = Record<string, string | number | undefined>;

function renderElement(name: string, attributes: Attributes, content = ''): string {
  const pairs = Object.entries(attributes).map(([key, value]) => {
    if (value === undefined) return '';
    return ` ${key}="${typeof value === 'number' ? roundCoordinate(value) : escape(value)}"`;
  });
  return `<${name}${pairs.join('')}>${content}</${name}>`;
}

function renderPath({ role, polylines }: LayoutPath, palette: DrawingPalette): string {
  const { color, fillOpacity, stroke } = PATH_STYLES[role];
  return renderElement('path', {
    d: formatPathData(polylines),
    fill: fillOpacity ? palette[color] : 'none',
    'fill-opacity': fillOpacity,
    stroke: stroke && palette[color],
    'stroke-width': stroke?.width,
    'stroke-opacity': stroke?.opacity,
    'stroke-dasharray': stroke?.dash?.join(' '),
  });
}

function formatGlyphShifts({ text, fontSize }: LayoutLabel): string | undefined {
  if (!text.includes("'")) return undefined;
  const gap = roundCoordinate(getFeetMarkGap(fontSize));
  return Array.from(text, (character) => (character === "'" ? gap : 0)).join(' ');
}

function renderLabel(label: LayoutLabel, palette: DrawingPalette): string {
  const { center, rotation, width, height } = label;
  const pill = renderElement('rect', {
    x: -width / 2,
    y: -height / 2,
    width,
    height,
    rx: PILL_RADIUS,
    fill: palette.canvas,
  });
  const text = renderElement(
    'text',
    {
      x: -label.textWidth / 2,
      y: label.baselineOffset,
      dx: formatGlyphShifts(label),
      'font-size': label.fontSize,
      // A printer may substitute a wider font, which must not overflow the measured box.
      textLength: label.textWidth,
      lengthAdjust: 'spacingAndGlyphs',
      fill: palette[LABEL_COLORS[label.role]],
      stroke: label.hasPill ? undefined : palette.canvas,
      'stroke-width': HALO_WIDTH,
      'paint-order': 'stroke',
    },
    escape(label.text),
  );
  const translation = `${roundCoordinate(center.x)} ${roundCoordinate(center.y)}`;
  const transform = `translate(${translation}) rotate(${roundCoordinate(rotation)})`;
  return renderElement('g', { transform }, label.hasPill ? pill + text : text);
}

/** Inline SVG of the layout's size in CSS pixels, to go on a background of `palette.canvas`. */
export function renderSvg(layout: FigureLayout, palette: DrawingPalette): string {
  const { width, height } = layout;
  return renderElement(
    'svg',
    {
      width,
      height,
      viewBox: `0 0 ${width} ${height}`,
      role: 'img',
      'aria-label': layout.description,
      'font-family': FONT_FAMILY,
      'font-weight': 600,
      // Kerning closes the gap between a 1 and its feet mark, and the layout measures without it.
      style: 'font-kerning: none',
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    [
      ...layout.paths.map((path) => renderPath(path, palette)),
      ...layout.labels.map((label) => renderLabel(label, palette)),
    ].join(''),
  );
}
