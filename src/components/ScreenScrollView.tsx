import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';

interface ScreenScrollViewProps extends ScrollViewProps {
  /** For a screen with no tab bar or `BottomBar` below it. */
  hasBottomInset?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling body, with its gutters. */
export function ScreenScrollView({
  hasBottomInset = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.xl + (hasBottomInset ? insets.bottom : 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
