import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '../../../components/SearchField';
import { SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useToast } from '../../../hooks/useToast';
import type { KnowledgeFilter } from '../../../models/KnowledgeEntry';
import { useBookmarks } from '../hooks/useBookmarks';
import { useKnowledgeSearch } from '../hooks/useKnowledgeSearch';
import { buildSections } from '../results/buildSections';
import { NO_FILTER } from '../results/filters';
import { FilterBar } from './FilterBar';
import { NoResults } from './NoResults';
import { ResultList, type ResultListRef } from './ResultList';

interface KnowledgeBrowserProps {
  initialCalculatorId?: string;
  /** The safe area to keep clear where no tab bar is below the list. */
  bottomInset?: number;
}

/** The search field, the filters and their results. */
export function KnowledgeBrowser({ initialCalculatorId, bottomInset = 0 }: KnowledgeBrowserProps) {
  const { showToast } = useToast();
  const listRef = useRef<ResultListRef>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<KnowledgeFilter>({
    ...NO_FILTER,
    calculatorId: initialCalculatorId,
  });
  // The field shows a keystroke first, and the list follows.
  const deferredQuery = useDeferredValue(query);
  const { matches, isWaitingForIndex } = useKnowledgeSearch(deferredQuery);
  const bookmarks = useBookmarks();
  const { bookmarkedIds, setBookmarked } = bookmarks;
  const sections = useMemo(
    () => (isWaitingForIndex ? [] : buildSections({ filter, bookmarkedIds, matches })),
    [isWaitingForIndex, filter, bookmarkedIds, matches],
  );

  useScrollToTop(listRef);
  useAnnouncement(matches && (sections.at(-1)?.title ?? 'No matches'));
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [deferredQuery, filter]);

  function changeBookmark(entryId: string, isBookmarked: boolean) {
    setBookmarked(entryId, isBookmarked);
    if (filter.collection !== 'saved') return;
    // Under Saved the row disappears, and its star with it.
    showToast({
      message: 'Removed from Saved',
      action: { label: 'Undo', onPress: () => setBookmarked(entryId, true) },
    });
  }

  return (
    <>
      <SearchField
        placeholder="Search knowledge"
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      <ResultList
        ref={listRef}
        sections={sections}
        bookmarkedIds={bookmarkedIds}
        bottomInset={bottomInset}
        header={<FilterBar filter={filter} onChange={setFilter} />}
        emptyState={
          <NoResults
            filter={filter}
            bookmarks={bookmarks}
            isWaitingForIndex={isWaitingForIndex}
            onClearFilter={() => setFilter(NO_FILTER)}
            onClearQuery={() => setQuery('')}
          />
        }
        onBookmarkChange={changeBookmark}
        onCalculatorPress={(calculatorId) => setFilter({ ...filter, calculatorId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
