import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { useTheme } from '../hooks/useTheme';
import type { Icon } from '../models/Icon';
import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  message: string;
  title?: string;
  icon?: Icon;
  /** A picture to show instead of an icon. */
  illustration?: ReactNode;
  action?: { label: string; onPress: () => void };
}

/** Centers itself in the space left. Put it in a scroll view, since large text can overflow. */
export function EmptyState({
  message,
  title,
  icon: StateIcon,
  illustration,
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      {illustration}
      {StateIcon && (
        <View style={styles.badge}>
          <StateIcon size={32} color={colors.timber} />
        </View>
      )}
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
        )}
        <AppText align="center" color={title === undefined ? 'text' : 'textMuted'}>
          {message}
        </AppText>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.button} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  badge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  text: { width: '100%', maxWidth: 320, gap: SPACING.sm },
  button: { minWidth: 220 },
}));
