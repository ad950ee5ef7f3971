import { StyleSheet } from 'react-native';

import { type Colors, THEMES } from '../constants/theme';
import { useTheme } from './useTheme';

/** Builds a style sheet for each theme once, and returns the hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = {
    dark: StyleSheet.create(buildStyles(THEMES.dark.colors)),
    light: StyleSheet.create(buildStyles(THEMES.light.colors)),
  };
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
