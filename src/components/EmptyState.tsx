import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { useFontScale } from '../hooks/useFontScale';
import { useTheme } from '../hooks/useTheme';
import type { Icon } from '../models/Icon';
import { AppText } from './AppText';
import { Button } from './Button';

/** At the default text size. */
const MAX_TEXT_WIDTH = 288;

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
  const fontScale = useFontScale();
  return (
    <View style={styles.state}>
      {illustration}
      {StateIcon && (
        <View style={styles.badge}>
          <StateIcon size={32} color={colors.timber} />
        </View>
      )}
      <View style={[styles.text, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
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
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  text: { width: '100%', gap: SPACING.sm },
  button: { minWidth: 220, marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
}));
