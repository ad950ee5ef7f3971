import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';

const TILE_SIZE = 52;

/** The rounded square that holds a list row's picture. */
export function Tile({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.tile}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.canvas,
  },
}));
