import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DrawingPanel } from '../../../components/DrawingPanel';
import { Sheet } from '../../../components/Sheet';
import { SPACING } from '../../../constants/theme';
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
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={term.name}>
      <DrawingPanel
        accessible
        role="img"
        aria-label={`Drawing that marks the ${term.name.toLowerCase()}`}
        style={styles.figure}
      >
        <TermDrawing drawing={term.drawing} width={DRAWING_WIDTH} strokeWidth={1.5} />
      </DrawingPanel>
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

const styles = StyleSheet.create({
  figure: { alignItems: 'center', paddingVertical: SPACING.lg },
});
