import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { ProseText } from '../../components/ProseText';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useTheme } from '../../hooks/useTheme';
import type { Notice } from '../../models/Calculation';
import { toSpokenText } from '../units';

export function NoticeBanner({ level, text }: { level: Notice['level']; text: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isWarning = level === 'warning';
  const LevelIcon = isWarning ? TriangleAlert : Info;
  return (
    <View
      accessible
      aria-label={`${isWarning ? 'Warning' : 'Note'}: ${toSpokenText(text)}`}
      style={[styles.banner, isWarning && styles.warning]}
    >
      <LevelIcon size={20} color={isWarning ? colors.accentText : colors.dimension} />
      <ProseText variant="secondary" style={styles.text}>
        {text}
      </ProseText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  warning: { borderColor: colors.accent },
  text: { flex: 1 },
}));
