import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import type { KnowledgeFilter } from '../../../models/KnowledgeEntry';
import type { Bookmarks } from '../hooks/useBookmarks';
import { hasCriteria } from '../results/filters';

interface NoResultsProps {
  filter: KnowledgeFilter;
  bookmarks: Bookmarks;
  isWaitingForIndex: boolean;
  onClearFilter: () => void;
  onClearQuery: () => void;
}

/** Says why the list is empty, and offers the way out. */
export function NoResults({
  filter,
  bookmarks,
  isWaitingForIndex,
  onClearFilter,
  onClearQuery,
}: NoResultsProps) {
  if (isWaitingForIndex) return <LoadingState label="Getting search ready" />;

  if (filter.collection === 'saved' && bookmarks.bookmarkedIds.length === 0) {
    return <NoBookmarks bookmarks={bookmarks} onBrowse={onClearFilter} />;
  }
  if (filter.collection !== 'all' || hasCriteria(filter)) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matches"
        message="Nothing matches with these filters on."
        action={{ label: 'Clear filters', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message="Try the name of a rafter, a cut or a roof, such as “jack”, “backing” or “octagon”."
      action={{ label: 'Browse entries', onPress: onClearQuery }}
    />
  );
}

function NoBookmarks({ bookmarks, onBrowse }: { bookmarks: Bookmarks; onBrowse: () => void }) {
  switch (bookmarks.status) {
    case 'pending':
      return <LoadingState label="Loading saved entries" />;
    case 'error':
      return (
        <ErrorState
          title="Couldn't load saved entries"
          message="Search and the glossary still work."
          onRetry={bookmarks.reload}
        />
      );
    case 'success':
      return (
        <EmptyState
          icon={Star}
          title="Nothing saved yet"
          message="Tap the star on a technique or drawing to keep it here."
          action={{ label: 'Browse entries', onPress: onBrowse }}
        />
      );
  }
}
