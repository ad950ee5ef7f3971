import type { DrawingPalette } from '../../../models/FigureLayout';

export const SHADE_COUNT = 24;

/** Each face is outlined this wide in its own color, or antialiasing would show the seams. */
export const SEAM_WIDTH = 0.3;

export type MemberTone = 'timber' | 'selected' | 'context';

/** Sawn lumber is the same color in both themes. The theme's own timber is too dark to shade in light. */
const LUMBER_COLOR = '#DDBE8A';
const SHADOW_COLOR = '#2A1A06';

function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((start) => {
    const readChannel = (color: string) => parseInt(color.slice(start, start + 2), 16);
    return Math.round(readChannel(from) + (readChannel(to) - readChannel(from)) * fraction);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function createRamp(shadowColor: string, litColor: string): string[] {
  return Array.from({ length: SHADE_COUNT }, (_, shade) =>
    mixColors(shadowColor, litColor, shade / (SHADE_COUNT - 1)),
  );
}

/** The color of each shade of each tone. Members recede while one mark is selected. */
export function createShadeColors(
  palette: DrawingPalette,
  hasSelection: boolean,
): Record<MemberTone, string[]> {
  const timber = mixColors(LUMBER_COLOR, palette.timber, 0.2);
  const context = mixColors(palette.canvas, palette.textMuted, 0.45);
  return {
    timber: createRamp(mixColors(timber, SHADOW_COLOR, 0.7), timber).map((color) =>
      mixColors(color, palette.canvas, hasSelection ? 0.32 : 0),
    ),
    selected: createRamp(mixColors(palette.accent, SHADOW_COLOR, 0.22), palette.accent),
    context: createRamp(mixColors(context, '#000000', 0.4), context),
  };
}

export function getMemberTone(
  mark: string | undefined,
  selectedMark: string | undefined,
): MemberTone {
  if (mark === undefined) return 'context';
  return mark === selectedMark ? 'selected' : 'timber';
}
