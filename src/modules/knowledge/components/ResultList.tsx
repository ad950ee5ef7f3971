import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RecyclingList } from '../../../components/RecyclingList';
import { SPACING } from '../../../constants/theme';
import type { GlossaryTerm } from '../../../models/GlossaryTerm';
import type { KnowledgeEntry } from '../../../models/KnowledgeEntry';
import { useSheetSubject } from '../hooks/useSheetSubject';
import type { ResultRow, ResultSection } from '../results/buildSections';
import { flattenSections, type ListItem } from '../results/flattenSections';
import { CalculatorLinkRow } from './CalculatorLinkRow';
import { EntryMenu } from './EntryMenu';
import { EntryRow } from './EntryRow';
import { SectionCell } from './SectionCell';
import { TermRow } from './TermRow';
import { TermSheet } from './TermSheet';

export type ResultListRef = FlashListRef<ListItem>;

/** Of the window. Centers the empty state below the filters, and above the keyboard. */
const EMPTY_STATE_HEIGHT_RATIO = 0.42;

interface ResultListProps {
  ref: RefObject<ResultListRef | null>;
  sections: ResultSection[];
  bookmarkedIds: readonly string[];
  header: ReactElement;
  emptyState: ReactElement;
  bottomInset: number;
  onBookmarkChange: (entryId: string, isBookmarked: boolean) => void;
  onCalculatorPress: (calculatorId: string) => void;
}

export function ResultList({
  ref,
  sections,
  bookmarkedIds,
  header,
  emptyState,
  bottomInset,
  onBookmarkChange,
  onCalculatorPress,
}: ResultListProps) {
  const { height } = useWindowDimensions();
  const items = useMemo(() => flattenSections(sections), [sections]);
  const menu = useSheetSubject<KnowledgeEntry>();
  const definition = useSheetSubject<GlossaryTerm>();

  function renderRow(row: ResultRow) {
    switch (row.type) {
      case 'entry':
        return (
          <EntryRow
            entry={row.entry}
            tokens={row.tokens}
            isBookmarked={bookmarkedIds.includes(row.entry.id)}
            onBookmarkChange={onBookmarkChange}
            onLongPress={menu.open}
          />
        );
      case 'term':
        return <TermRow term={row.term} tokens={row.tokens} onPress={definition.open} />;
      case 'calculatorLink':
        return <CalculatorLinkRow calculatorId={row.calculatorId} onPress={onCalculatorPress} />;
    }
  }

  return (
    <>
      <RecyclingList
        ref={ref}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ row }) => row.type}
        renderItem={({ item }) => <SectionCell item={item}>{renderRow(item.row)}</SectionCell>}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={{ minHeight: height * EMPTY_STATE_HEIGHT_RATIO }}>{emptyState}</View>
        }
        ListFooterComponent={items.some(({ row }) => row.type === 'entry') ? LinkNote : null}
        contentContainerStyle={{ paddingBottom: SPACING.xl + bottomInset }}
        keyboardDismissMode="on-drag"
      />
      {menu.subject && <EntryMenu entry={menu.subject} isOpen={menu.isOpen} onClose={menu.close} />}
      {definition.subject && (
        <TermSheet
          term={definition.subject}
          isOpen={definition.isOpen}
          onClose={definition.close}
        />
      )}
    </>
  );
}

function LinkNote() {
  return (
    <AppText variant="caption" color="textMuted" style={styles.note}>
      Entries open in your browser. If a page has moved, press and hold its entry for an archived
      copy.
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg + SPACING.xs },
});
