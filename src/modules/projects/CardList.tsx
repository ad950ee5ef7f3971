import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecyclingList } from '../../components/RecyclingList';
import { SPACING } from '../../constants/theme';

/** Lets the last card scroll clear of an undo toast. */
const BOTTOM_PADDING = 96;

interface CardListProps<Item> {
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  header?: ReactElement;
}

export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  header,
}: CardListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <RecyclingList
      ref={listRef}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: BOTTOM_PADDING },
  item: { paddingBottom: SPACING.md },
});
