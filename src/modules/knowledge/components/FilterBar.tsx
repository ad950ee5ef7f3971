import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { KIND_LABELS, TOPIC_LABELS } from '../../../constants/knowledgeLabels';
import { SPACING } from '../../../constants/theme';
import {
  KNOWLEDGE_KINDS,
  KNOWLEDGE_TOPICS,
  type KnowledgeFilter,
} from '../../../models/KnowledgeEntry';
import { listCalculators } from '../../calculators';
import { chooseAll, toggleCollection, toggleTopic } from '../results/filters';
import { MenuChip } from './MenuChip';

interface FilterBarProps {
  filter: KnowledgeFilter;
  onChange: (filter: KnowledgeFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
  return (
    <View style={styles.bar}>
      <ChipRow>
        <Chip
          label="All"
          isSelected={filter.collection === 'all' && filter.topic === undefined}
          onPress={() => onChange(chooseAll(filter))}
        />
        <Chip
          label="Saved"
          isSelected={filter.collection === 'saved'}
          onPress={() => onChange(toggleCollection(filter, 'saved'))}
        />
        <Chip
          label="Glossary"
          isSelected={filter.collection === 'glossary'}
          onPress={() => onChange(toggleCollection(filter, 'glossary'))}
        />
        {KNOWLEDGE_TOPICS.map((topic) => (
          <Chip
            key={topic}
            label={TOPIC_LABELS[topic]}
            isSelected={filter.topic === topic}
            onPress={() => onChange(toggleTopic(filter, topic))}
          />
        ))}
      </ChipRow>
      {filter.collection !== 'glossary' && (
        <ChipRow>
          <MenuChip
            title="Calculator"
            anyLabel="Any calculator"
            options={listCalculators().map(({ id, name }) => ({ value: id, label: name }))}
            value={filter.calculatorId}
            onChange={(calculatorId) => onChange({ ...filter, calculatorId })}
          />
          <MenuChip
            title="Kind"
            anyLabel="Techniques and drawings"
            options={KNOWLEDGE_KINDS.map((value) => ({ value, label: KIND_LABELS[value].plural }))}
            value={filter.kind}
            onChange={(kind) => onChange({ ...filter, kind })}
          />
        </ChipRow>
      )}
    </View>
  );
}

function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
