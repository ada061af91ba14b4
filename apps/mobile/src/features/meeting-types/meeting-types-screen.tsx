import { FlashList } from '@shopify/flash-list';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { SectionHeader } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { ListSkeleton } from '../../ui/skeleton';
import { TabScreen } from '../../ui/tab-screen';
import { SearchField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { useCurrentUser } from '../auth/current-user';
import { BookingPageCard } from './booking-page-card';
import { buildListEntries, type ListEntry } from './list-entries';
import { MeetingTypeCard } from './meeting-type-card';
import { openNewMeetingType } from './navigation';
import { useMeetingTypesQuery } from './queries';

const MIN_SEARCHABLE_TYPE_COUNT = 12;

function renderEntry({ item: entry }: { item: ListEntry }): ReactElement {
  if (typeof entry !== 'string') return <MeetingTypeCard meetingType={entry} />;
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader title={entry} />
    </View>
  );
}

function ListEmptyState({ isSearching }: { isSearching: boolean }): ReactNode {
  if (isSearching)
    return <EmptyState icon={SearchX} title="No matches" message="Try the name of a meeting type or a host." />;
  return (
    <EmptyState
      icon={Link}
      title="No meeting types yet"
      message="A meeting type is a link that people use to book time with you."
      action={{ label: 'Create meeting type', onPress: openNewMeetingType }}
    />
  );
}

export function MeetingTypesScreen(): ReactNode {
  const user = useCurrentUser();
  const query = useMeetingTypesQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const isSearchable = isSearching || (query.data?.items.length ?? 0) >= MIN_SEARCHABLE_TYPE_COUNT;
  return (
    <TabScreen
      title="Meeting types"
      savedAt={query.dataUpdatedAt}
      actions={<IconButton icon={Plus} label="New meeting type" onPress={openNewMeetingType} />}
      controls={
        isSearchable && <SearchField placeholder="Name or host" value={searchText} onChangeText={setSearchText} />
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton leading="bar" rowCounts={[1, 3]} />}>
        {({ items }) => (
          <FlashList
            data={buildListEntries(items, user, searchText)}
            renderItem={renderEntry}
            keyExtractor={(entry, index) => (typeof entry === 'string' ? `section-${index}` : entry.id)}
            getItemType={(entry) => typeof entry}
            ListHeaderComponent={items.length > 0 && !isSearching ? <BookingPageCard /> : null}
            ListEmptyComponent={<ListEmptyState isSearching={isSearching} />}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          />
        )}
      </QueryView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  sectionHeader: { paddingTop: 20 },
});
