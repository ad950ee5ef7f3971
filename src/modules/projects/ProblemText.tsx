import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export function ProblemText({ title, message }: { title: string; message: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.problem}>
      <View style={styles.titleRow}>
        <TriangleAlert size={20} color={colors.error} />
        <AppText variant="secondaryStrong" color="error" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="secondary" color="textMuted">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
