import { View } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';

export function MarkBadge({ mark }: { mark: string }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="figureSmall" color="timber" maxScale={1.4}>
        {mark}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
  },
}));
