import type { ClientSummary } from '@repo/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list-row';
import { useCurrentUser } from '../auth/current-user';
import { groupClientsByInitial, searchClients } from './client-search';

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
  const { organization } = useCurrentUser();
  const groups = useMemo(() => groupClientsByInitial(searchClients(clients, search)), [clients, search]);
  const noMatchState = listProps.isLoadingMore ? undefined : (
    <EmptyState icon={SearchX} title="No matching clients" message="Try part of a name, an email or a phone number." />
  );
  return (
    <GroupedList
      // New results start at the top.
      key={search}
      groups={groups}
      getItemKey={({ id }) => id}
      emptyState={clients.length === 0 ? emptyState : noMatchState}
      renderItem={(client) => (
        <ListRow
          isEmphasized
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={getSubtitle(client)}
          trailing={organization && client.scope === 'personal' ? <Badge label="Personal" /> : undefined}
          onPress={() => onSelect(client)}
        />
      )}
      {...listProps}
    />
  );
}
