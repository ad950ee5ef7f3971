import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import type { CardPosition } from './listItem';

export const ROW_PADDING = 14;

interface CardRowProps {
  position: CardPosition;
  isSelected?: boolean;
  children: ReactNode;
}

/** One row's slice of a card. */
export function CardRow({ position, isSelected = false, children }: CardRowProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        position.isFirst && styles.first,
        position.isLast ? styles.last : styles.divided,
        isSelected && styles.selected,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
  selected: { backgroundColor: colors.selection },
}));
