import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SAVE_FAILED_MESSAGE } from '../../../constants/storageMessages';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTheme } from '../../../hooks/useTheme';
import { describeStorageError } from '../wording';

/** Reports a failed save inside its form, where a toast would cover the fields. */
export function FailureBanner({ error }: { error: Error }) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(SAVE_FAILED_MESSAGE);
  return (
    <View role="alert" style={styles.banner}>
      <TriangleAlert size={22} color={colors.error} />
      <View style={styles.text}>
        <AppText variant="heading" color="error">
          {SAVE_FAILED_MESSAGE}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {describeStorageError(error)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.error,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
}));
