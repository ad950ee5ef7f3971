import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useTheme } from '../../hooks/useTheme';
import type { Icon } from '../../models/Icon';

/** The counterpart of `LineIconTile` for a Lucide icon. */
export function IconTile({ icon: TileIcon }: { icon: Icon }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.tile}>
      <TileIcon size={26} color={colors.timber} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.canvas,
  },
}));
