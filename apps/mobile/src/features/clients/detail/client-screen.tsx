import type { ClientSummary } from '@repo/contracts';
import { getTimeZoneCity } from '@repo/time';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../api/request-error';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { Avatar } from '../../../ui/avatar';
import { Badge } from '../../../ui/badge';
import { TextButton } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { ScrollContent } from '../../../ui/scroll-content';
import { StackScreen } from '../../../ui/stack-screen';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useNow } from '../../../ui/use-now';
import { useCurrentUser } from '../../auth/current-user';
import { useClientsQuery } from '../list-query';
import { openClientEditor } from '../navigation';
import { useOfflineNotes } from '../offline-notes';
import { useClientBookingsQuery, useClientQuery } from '../queries';
import { useTeammateNames } from '../use-teammate-names';
import { BookingHistorySection } from './booking-history-section';
import { ClientActions } from './client-actions';
import { ContactCard } from './contact-card';

function LocalTime({ timeZone }: { timeZone: string }): ReactNode {
  const { formatTime } = useTimeFormatter(timeZone);
  const now = useNow();
  return (
    <Text size="small" color="textMuted" isCentered>
      {`${formatTime(now)} now in ${getTimeZoneCity(timeZone)}`}
    </Text>
  );
}

function ClientHeader({ client }: { client: ClientSummary }): ReactNode {
  const { organization } = useCurrentUser();
  const ownerName = useTeammateNames().get(client.ownerId);
  return (
    <Column gap="xs" style={{ alignItems: 'center', paddingBottom: SPACING.xs }}>
      <Avatar name={client.name} size={76} />
      <Text role="heading" size="title" isCentered style={{ alignSelf: 'stretch', marginTop: SPACING.xs }}>
        {client.name}
      </Text>
      {client.timeZone && <LocalTime timeZone={client.timeZone} />}
      {organization && client.scope === 'personal' && <Badge label="Personal" />}
      {ownerName && <Text size="small" color="textMuted" isCentered>{`${ownerName}’s client`}</Text>}
    </Column>
  );
}

/** Starts from the copy in the cached list, so that it opens at once and offline. */
export function ClientScreen({ clientId }: { clientId: string }): ReactNode {
  const clientQuery = useClientQuery(clientId);
  const listQuery = useClientsQuery();
  const bookingsQuery = useClientBookingsQuery(clientId);
  const knownClient: ClientSummary | undefined = clientQuery.data ?? listQuery.data?.find(({ id }) => id === clientId);
  const offlineNotes = useOfflineNotes().find(({ id }) => id === clientId)?.notes;
  const canEdit = knownClient !== undefined && !hasErrorCode(clientQuery.error, 'not_found');
  return (
    <StackScreen
      savedAt={clientQuery.dataUpdatedAt || listQuery.dataUpdatedAt}
      actions={canEdit && <TextButton label="Edit" weight="regular" onPress={() => openClientEditor(clientId)} />}
    >
      <QueryView query={{ ...clientQuery, data: knownClient }}>
        {(client) => (
          <ScrollContent onRefresh={() => Promise.all([clientQuery.refetch(), bookingsQuery.refetch()])}>
            <ClientHeader client={client} />
            <ClientActions client={client} />
            <ContactCard client={client} notes={clientQuery.data?.notes ?? offlineNotes} />
            <BookingHistorySection clientId={clientId} query={bookingsQuery} />
          </ScrollContent>
        )}
      </QueryView>
    </StackScreen>
  );
}
