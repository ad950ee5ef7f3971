import Svg, { Path } from 'react-native-svg';

import { BLADE_BOX_SIZE, BLADE_PATH } from '../constants/blade';

export function BladeIcon({ color, size }: { color: string; size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${BLADE_BOX_SIZE} ${BLADE_BOX_SIZE}`} aria-hidden>
      <Path d={BLADE_PATH} fill={color} />
    </Svg>
  );
}
