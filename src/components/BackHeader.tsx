import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The title shares its line with up to three buttons. */
const MAX_TITLE_SCALE = 1.3;

interface BackHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function BackHeader({ title, actions }: BackHeaderProps) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        color="text"
        size={28}
        onPress={() => navigation.goBack()}
      />
      <AppText
        variant="title"
        role="heading"
        numberOfLines={2}
        maxScale={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1, marginVertical: SPACING.xs },
});
