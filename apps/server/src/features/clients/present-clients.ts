import type { Client, ClientSummary } from '@repo/contracts';
import type { UserContext } from '../../context';
import { getRecordScope } from '../../permissions';
import type { ClientDocument } from './collections';
import { loadBookingStatistics, type BookingStatistics } from './load-booking-statistics';

export type ListedClient = Omit<ClientDocument, 'notes' | 'createdAt'>;

export function presentClientSummary(client: ListedClient, statistics?: BookingStatistics): ClientSummary {
  return {
    id: client._id,
    name: client.name,
    email: client.email,
    phoneE164: client.phoneE164,
    timeZone: client.timeZone,
    scope: getRecordScope(client),
    ownerId: client.ownerId,
    nextBookingStart: statistics?.nextStart?.toISOString() ?? null,
    lastBookingStart: statistics?.lastStart?.toISOString() ?? null,
  };
}

export async function presentClient(context: UserContext, client: ClientDocument): Promise<Client> {
  const statistics = (await loadBookingStatistics(context, [client._id])).get(client._id);
  return {
    ...presentClientSummary(client, statistics),
    notes: client.notes,
    createdAt: client.createdAt.toISOString(),
    futureBookingCount: statistics?.futureCount ?? 0,
  };
}
