import type { ClientSummary } from '@repo/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { EmptyState } from '../../ui/empty-state';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list-row';
import { groupClientsByInitial, searchClients } from './client-search';

export const CLIENT_SEARCH_PLACEHOLDER = 'Name, email or phone';

interface ClientListProps {
  clients: ClientSummary[];
  search: string;
  getSubtitle: (client: ClientSummary) => string | undefined;
  onSelect: (client: ClientSummary) => void;
  /** Shown when `clients` is empty. */
  emptyState: ReactElement;
  isLoadingMore: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** The clients that match `search`, grouped by initial. */
export function ClientList({
  clients,
  search,
  getSubtitle,
  onSelect,
  emptyState,
  ...listProps
}: ClientListProps): ReactNode {
  const deferredSearch = useDeferredValue(search);
  const groups = useMemo(
    () => groupClientsByInitial(searchClients(clients, deferredSearch)),
    [clients, deferredSearch],
  );
  const noMatchState = listProps.isLoadingMore ? undefined : (
    <EmptyState icon={SearchX} title="No matching clients" message="Try part of a name, an email or a phone number." />
  );
  return (
    <GroupedList
      groups={groups}
      getItemKey={({ id }) => id}
      emptyState={clients.length === 0 ? emptyState : noMatchState}
      renderItem={(client) => (
        <ListRow
          isEmphasized
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={getSubtitle(client)}
          onPress={() => onSelect(client)}
        />
      )}
      {...listProps}
    />
  );
}
