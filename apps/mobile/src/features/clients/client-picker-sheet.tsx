import type { ClientSummary } from '@repo/contracts';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme';
import { ClientList } from './client-list';
import { ClientSearchField } from './client-search-field';
import { useClientsQuery } from './list-query';
import { formatPhoneNumber } from './phone-numbers';

interface ClientPickerProps {
  onSelect: (client: ClientSummary) => void;
  /** Only the clients that pass are listed. */
  isEligible?: (client: ClientSummary) => boolean;
}

function getContactDetail({ email, phoneE164 }: ClientSummary): string | undefined {
  return email ?? (phoneE164 ? formatPhoneNumber(phoneE164) : undefined);
}

function ClientPicker({ onSelect, isEligible }: ClientPickerProps): ReactNode {
  const query = useClientsQuery({ isVisible: true });
  const [search, setSearch] = useState('');
  return (
    <>
      <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs }}>
        <ClientSearchField initialSearch={search} onSearch={setSearch} />
      </Column>
      <QueryView query={query}>
        {(clients) => (
          <ClientList
            clients={isEligible ? clients.filter(isEligible) : clients}
            search={search}
            getSubtitle={getContactDetail}
            onSelect={onSelect}
            isLoadingMore={query.isFetchingNextPage}
            emptyState={
              <EmptyState
                icon={Users}
                title="No clients to choose from"
                message="Add people in the Clients tab, or import them from your contacts."
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}

/** A selection calls `onClose` and then `onSelect`. */
export function ClientPickerSheet({
  title,
  onSelect,
  onClose,
  isEligible,
}: ClientPickerProps & { title: string; onClose: () => void }): ReactNode {
  function selectClient(client: ClientSummary): void {
    onClose();
    onSelect(client);
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <ClientPicker onSelect={selectClient} isEligible={isEligible} />
    </Sheet>
  );
}
