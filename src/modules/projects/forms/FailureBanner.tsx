import { View } from 'react-native';

import { SAVE_FAILED_MESSAGE } from '../../../constants/storageMessages';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { ProblemText } from '../ProblemText';
import { describeStorageError } from '../wording';

/** Reports a failed save inside its form, where a toast would cover the fields. */
export function FailureBanner({ error }: { error: Error }) {
  const styles = useStyles();
  useAnnouncement(SAVE_FAILED_MESSAGE);
  return (
    <View role="alert" style={styles.banner}>
      <ProblemText title={SAVE_FAILED_MESSAGE} message={describeStorageError(error)} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.error,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
