import type { Settings } from '../models/Settings';

const DARK_COLORS = {
  background: '#121110',
  surface: '#1D1B19',
  surfaceRaised: '#292623',
  canvas: '#171614',
  border: '#35312C',
  text: '#F5F1EA',
  textMuted: '#A8A196',
  accent: '#FFB02E',
  onAccent: '#1A1200',
  accentText: '#FFB02E',
  selection: '#33280F',
  timber: '#D9BC8C',
  dimension: '#7CC0FF',
  error: '#FF8577',
  onError: '#1A1200',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  background: '#F4F1EB',
  surface: '#FFFFFF',
  surfaceRaised: '#EAE5DB',
  canvas: '#FCFAF6',
  border: '#DAD3C6',
  text: '#1A1714',
  textMuted: '#625B50',
  accent: '#F5A114',
  onAccent: '#1A1200',
  accentText: '#8A5200',
  selection: '#FFF1D4',
  timber: '#7D5C29',
  dimension: '#0B5CAD',
  error: '#B3261E',
  onError: '#FFFFFF',
};

export interface Theme {
  name: Settings['theme'];
  colors: Colors;
}

export const THEMES: Record<Theme['name'], Theme> = {
  dark: { name: 'dark', colors: DARK_COLORS },
  light: { name: 'light', colors: LIGHT_COLORS },
};

/** A 4-point grid. `lg` is the screen's gutter. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The height of buttons and keypad keys. */
export const CONTROL_HEIGHT = 52;

/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 680;

export const PRESSED_OPACITY = 0.6;

/** From this font scale up, layouts stack what they otherwise put side by side. */
export const LARGE_FONT_SCALE = 1.4;
