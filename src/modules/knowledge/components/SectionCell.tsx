import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../../../components/Divider';
import { SectionHeader } from '../../../components/SectionHeader';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import type { ListItem } from '../results/flattenSections';

/** One row's slice of a card, since a virtualized list cannot wrap a section in one `Card`. */
export function SectionCell({ item, children }: { item: ListItem; children: ReactNode }) {
  const styles = useStyles();
  const { sectionTitle, isLastInSection } = item;
  const isFirstInSection = sectionTitle !== undefined;
  return (
    <View style={styles.cell}>
      {isFirstInSection ? <SectionHeader title={sectionTitle} /> : <Divider />}
      <View
        style={[styles.slice, isFirstInSection && styles.first, isLastInSection && styles.last]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { paddingHorizontal: SPACING.lg },
  slice: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
