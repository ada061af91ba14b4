import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Divider, SectionHeader } from './card';
import { RADIUS, SPACING, useTheme } from './theme';
import { useBottomInset } from './use-bottom-inset';
import { useRefreshControl } from './use-refresh-control';

export interface ItemGroup<Item> {
  key: string;
  title?: string;
  subtitle?: string;
  trailing?: string;
  items: Item[];
}

type ListEntry<Item> = { key: string } & (
  { group: ItemGroup<Item> } | { item: Item; isFirst: boolean; isLast: boolean }
);

interface GroupedListProps<Item> {
  groups: ItemGroup<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement | null;
  emptyState?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

function flattenGroups<Item>(groups: ItemGroup<Item>[], getItemKey: (item: Item) => string): ListEntry<Item>[] {
  return groups.flatMap((group) => {
    const rows = group.items.map((item, index) => ({
      key: `${group.key}/${getItemKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === group.items.length - 1,
    }));
    return group.title && rows.length > 0 ? [{ key: group.key, group }, ...rows] : rows;
  });
}

/** A virtualized list that draws each group as a titled card. */
export function GroupedList<Item>({
  groups,
  getItemKey,
  renderItem,
  header,
  emptyState,
  onRefresh,
  onEndReached,
  isLoadingMore,
}: GroupedListProps<Item>): ReactNode {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();

  function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
    if ('group' in entry) {
      const { title = '', subtitle, trailing } = entry.group;
      return (
        <View style={styles.groupHeader}>
          <SectionHeader title={title} subtitle={subtitle} trailing={trailing} />
        </View>
      );
    }
    return (
      <View
        style={[{ backgroundColor: colors.surface }, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}
      >
        {!entry.isFirst && <Divider />}
        {renderItem(entry.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={flattenGroups(groups, getItemKey)}
      renderItem={renderEntry}
      keyExtractor={({ key }) => key}
      getItemType={(entry) => ('group' in entry ? 'header' : 'row')}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        isLoadingMore ? <ActivityIndicator color={colors.textMuted} style={styles.groupHeader} /> : null
      }
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={onEndReached}
      // With the default, rows inserted at the top would stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomInset + SPACING.xl }}
    />
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingTop: 20, paddingBottom: SPACING.sm },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
