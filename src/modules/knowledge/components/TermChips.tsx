import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { SPACING } from '../../../constants/theme';
import type { GlossaryTerm } from '../../../models/GlossaryTerm';

interface TermChipsProps {
  terms: GlossaryTerm[];
  selectedTerm: GlossaryTerm;
  onSelect: (term: GlossaryTerm) => void;
}

export function TermChips({ terms, selectedTerm, onSelect }: TermChipsProps) {
  return (
    <View style={styles.chips}>
      {terms.map((term) => (
        <Chip
          key={term.id}
          label={term.name}
          isSelected={term === selectedTerm}
          onPress={() => onSelect(term)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
