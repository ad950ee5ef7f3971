import { View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { KnowledgeEntry } from '../../models/KnowledgeEntry';
import { CalculatorLinkRow } from './components/CalculatorLinkRow';
import { EntryMenu } from './components/EntryMenu';
import { EntryRow } from './components/EntryRow';
import { listFeaturedEntries } from './entries/ranking';
import { useBookmarks } from './hooks/useBookmarks';
import { useSheetSubject } from './hooks/useSheetSubject';

/** A calculator's featured entries under their own heading. It needs no search index. */
export function RelatedEntries({ calculatorId }: { calculatorId: string }) {
  const navigation = useAppNavigation();
  const { bookmarkedIds, setBookmarked } = useBookmarks();
  const menu = useSheetSubject<KnowledgeEntry>();

  return (
    <View>
      <SectionHeader title="Learn more" />
      <Card>
        {listFeaturedEntries(calculatorId).map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            isBookmarked={bookmarkedIds.includes(entry.id)}
            onBookmarkChange={setBookmarked}
            onLongPress={menu.open}
          />
        ))}
        <CalculatorLinkRow
          calculatorId={calculatorId}
          onPress={() => navigation.navigate('CalculatorKnowledge', { calculatorId })}
        />
      </Card>
      {menu.subject && <EntryMenu entry={menu.subject} isOpen={menu.isOpen} onClose={menu.close} />}
    </View>
  );
}
