import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { type ColorName, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'accessibilityHint'
> {
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Content at the end of the pressable area, such as a value or a chevron. */
  trailing?: ReactNode;
  /** A control of its own beside the pressable area, so that screen readers reach both. */
  action?: ReactNode;
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  action,
  isSelected = false,
  accessibilityLabel,
  ...pressableProps
}: ListRowProps) {
  const styles = useStyles();
  const isPressable = Boolean(pressableProps.onPress ?? pressableProps.onLongPress);
  const Body = isPressable ? Touchable : View;

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Body
        accessible
        aria-label={accessibilityLabel}
        style={[styles.body, Boolean(action) && styles.bodyBeforeAction]}
        {...pressableProps}
      >
        {leading}
        <View style={styles.text}>
          <AppText variant={leading ? 'heading' : 'label'} color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </Body>
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.selection },
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  bodyBeforeAction: { paddingRight: 0 },
  text: { flex: 1, gap: 1 },
  action: { paddingRight: SPACING.xs },
}));
