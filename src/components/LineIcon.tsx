import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, RADIUS } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { useTheme } from '../hooks/useTheme';

const BOX_SIZE = 48;
const TILE_SIZE = 52;
const TILE_ICON_SIZE = 42;

interface LineIconProps {
  /** SVG path data in a 48 × 48 box. */
  path: string;
  size?: number;
  color?: ColorName;
  /** In points, at any size. */
  strokeWidth?: number;
}

export function LineIcon({
  path,
  size = BOX_SIZE,
  color = 'timber',
  strokeWidth = 1.5,
}: LineIconProps) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${BOX_SIZE} ${BOX_SIZE}`} aria-hidden>
      <Path
        d={path}
        fill="none"
        stroke={colors[color]}
        strokeWidth={(strokeWidth * BOX_SIZE) / size}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** A line icon on the rounded square that leads a list row. */
export function LineIconTile({ path }: Pick<LineIconProps, 'path'>) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <LineIcon path={path} size={TILE_ICON_SIZE} />
    </View>
  );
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
