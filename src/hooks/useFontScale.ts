import { createContext, useContext } from 'react';

import { LARGE_FONT_SCALE } from '../constants/theme';

export const FontScaleContext = createContext(1);

/** The system's text size, where 1 is the default. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
