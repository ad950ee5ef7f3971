import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface LargeHeaderProps {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The header of a tab's first screen. */
export function LargeHeader({ title, leading, actions }: LargeHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <AppText variant="largeTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row' },
});
