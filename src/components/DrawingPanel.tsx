import { View, type ViewProps } from 'react-native';

import { RADIUS } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';

/** The outlined card that a drawing sits on. */
export function DrawingPanel({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.canvas,
    overflow: 'hidden',
  },
}));
