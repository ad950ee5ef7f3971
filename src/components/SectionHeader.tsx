import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export function SectionHeader({ title, style }: SectionHeaderProps) {
  return (
    <AppText variant="captionStrong" color="textMuted" role="heading" style={[styles.title, style]}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingTop: 20,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});
