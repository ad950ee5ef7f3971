import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { Divider } from './Divider';

interface CardProps {
  children: ReactNode;
  /** Pads free content. Without it, the children are rows with a divider between them. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded = false, style }: CardProps) {
  const styles = useStyles();
  if (isPadded) return <View style={[styles.card, styles.padded, style]}>{children}</View>;

  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
}));
