import type { ClientSummary } from '@repo/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list-row';
import { useCurrentUser } from '../auth/current-user';
import { getFirstName } from '../bookings/participant-labels';
import { groupClientsByInitial, searchClients } from './client-search';
import { useTeammateNames } from './use-teammate-names';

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

/** Each member has their own client records, so an admin's list can hold one person several times. */
function formatOwner(teammateName?: string): string | undefined {
  return teammateName && `${getFirstName(teammateName)}’s`;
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
  const teammateNames = useTeammateNames();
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
          value={formatOwner(teammateNames.get(client.ownerId))}
          trailing={organization && client.scope === 'personal' ? <Badge label="Personal" /> : undefined}
          onPress={() => onSelect(client)}
        />
      )}
      {...listProps}
    />
  );
}
