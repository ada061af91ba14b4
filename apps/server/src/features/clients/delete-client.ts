import type { UserContext } from '../../context';
import { loadVisibleClient } from './load-client';

/** Bookings and votes stay intact, because each stores its own copy of the person's details. */
export async function deleteClient(context: UserContext, clientId: string): Promise<void> {
  await loadVisibleClient(context, clientId);
  await context.collections.clients.deleteOne({ _id: clientId });
}
