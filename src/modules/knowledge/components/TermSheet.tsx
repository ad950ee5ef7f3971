import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/Sheet';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import type { GlossaryTerm } from '../../../models/GlossaryTerm';
import { TermDrawing } from './TermDrawing';

/** Fits inside the gutters of a 320-point screen. */
const DRAWING_WIDTH = 256;

interface TermSheetProps {
  term: GlossaryTerm;
  isOpen: boolean;
  onClose: () => void;
  /** Shown last, where it stays under the thumb when the sheet changes height. */
  children?: ReactNode;
}

export function TermSheet({ term, isOpen, onClose, children }: TermSheetProps) {
  const styles = useStyles();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={term.name}>
      <View
        accessible
        role="img"
        aria-label={`Drawing that marks the ${term.name.toLowerCase()}`}
        style={styles.figure}
      >
        <TermDrawing drawing={term.drawing} width={DRAWING_WIDTH} strokeWidth={1.5} />
      </View>
      <AppText>{term.definition}</AppText>
      {term.aliases && (
        <AppText variant="secondary" color="textMuted">
          {`Also called: ${term.aliases.join(', ')}`}
        </AppText>
      )}
      {children}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  figure: {
    alignItems: 'center',
    paddingVertical: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.canvas,
  },
}));
