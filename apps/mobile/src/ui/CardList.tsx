import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CardRow } from './Card';
import { NoMatchesState } from './EmptyState';
import { matchesSearch } from './matchesSearch';
import { SearchField } from './SearchField';
import { SyncRefreshControl } from './SyncRefreshControl';
import { contentWidth, spacing } from './theme';

export const MAX_COUNT_WITHOUT_SEARCH = 10;

interface CardListProps<Item> {
  items: Item[];
  /** Returns a `ListRow`. */
  renderItem: (item: Item) => ReactNode;
  /** Adds a search field when there are more than ten items. */
  getSearchText?: (item: Item) => string;
  emptyState: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  isRefreshable?: boolean;
}

/** A virtualized list whose rows form one card. Its screen passes `isScrollable={false}`. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  getSearchText,
  emptyState,
  header,
  footer,
  isRefreshable = true,
}: CardListProps<Item>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const hasSearch = getSearchText !== undefined && items.length > MAX_COUNT_WITHOUT_SEARCH;
  const visibleItems = hasSearch ? items.filter((item) => matchesSearch(getSearchText(item), searchText)) : items;

  return (
    <>
      {hasSearch && (
        <View style={styles.search}>
          <SearchField value={searchText} onChange={setSearchText} />
        </View>
      )}
      <FlatList
        data={visibleItems}
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={visibleItems.length}>
            {renderItem(item)}
          </CardRow>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={items.length > 0 ? <NoMatchesState /> : emptyState}
        refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
        contentContainerStyle={styles.content}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...contentWidth, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  content: { ...contentWidth, padding: spacing.lg, paddingTop: spacing.md },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { gap: spacing.md, marginTop: spacing.md },
});
