import { useIsFocused } from 'expo-router';
import Contact from 'lucide-react-native/icons/contact';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { ListSkeleton } from '../../ui/skeleton';
import { TabScreen } from '../../ui/tab-screen';
import { useNow } from '../../ui/use-now';
import { useViewerTimeFormatter } from '../auth/current-user';
import { describeClientActivity } from './client-labels';
import { ClientList } from './client-list';
import { ClientSearchField } from './client-search-field';
import { useClientsQuery, useRefetchClientsOnFocus } from './list-query';
import { openClient, openContactImport, openNewClient } from './navigation';

function NoClientsState(): ReactNode {
  return (
    <EmptyState
      icon={Users}
      title="No clients yet"
      message="Everyone who books with you appears here. You can also add people yourself."
      action={{ label: 'Add a client', onPress: openNewClient }}
    >
      <Button variant="secondary" label="Import from contacts" onPress={openContactImport} />
    </EmptyState>
  );
}

export function ClientsScreen(): ReactNode {
  const query = useClientsQuery({ isVisible: useIsFocused() });
  useRefetchClientsOnFocus();
  const formatter = useViewerTimeFormatter();
  const now = useNow();
  const [search, setSearch] = useState('');
  return (
    <TabScreen
      title="Clients"
      savedAt={query.dataUpdatedAt}
      actions={
        <>
          <IconButton icon={Contact} label="Import contacts" onPress={openContactImport} />
          <IconButton icon={Plus} label="Add client" onPress={openNewClient} />
        </>
      }
      controls={query.data?.length !== 0 && <ClientSearchField initialSearch={search} onSearch={setSearch} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton leading="avatar" />}>
        {(clients) => (
          <ClientList
            clients={clients}
            search={search}
            getSubtitle={(client) => describeClientActivity(client, now, formatter)}
            onSelect={openClient}
            onRefresh={query.refetch}
            isLoadingMore={query.isFetchingNextPage}
            emptyState={<NoClientsState />}
          />
        )}
      </QueryView>
    </TabScreen>
  );
}
