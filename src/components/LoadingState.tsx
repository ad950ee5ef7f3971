import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.state}>
      <ActivityIndicator size="large" color={colors.accentText} />
      <AppText variant="secondary" color="textMuted" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
});
