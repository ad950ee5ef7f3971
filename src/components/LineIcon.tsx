import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Tile } from './Tile';

const BOX_SIZE = 48;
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
  return (
    <Tile>
      <LineIcon path={path} size={TILE_ICON_SIZE} />
    </Tile>
  );
}
