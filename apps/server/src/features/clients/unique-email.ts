import type { Context } from '../../context';
import { createValidationError } from '../../http/api-error';
import { lockHosts } from '../bookings/reserve-slot';
import type { ClientDocument, ClientScope } from './collections';

/** Makes transactions that add an email to the clients of `ownerId` conflict, in place of a unique index. */
export function lockClients(transaction: Context, ownerId: string): Promise<void> {
  return lockHosts(transaction, [ownerId]);
}

export async function findClientByEmail(
  { collections, session }: Context,
  { ownerId, orgId }: ClientScope,
  email: string | null,
): Promise<ClientDocument | null> {
  return email ? collections.clients.findOne({ ownerId, orgId, email }, { session }) : null;
}

/** Refuses an email that is in use in the scope of `client`, and keeps it unused until `transaction` ends. */
export async function reserveClientEmail(transaction: Context, client: ClientDocument): Promise<void> {
  if (!client.email) return;
  await lockClients(transaction, client.ownerId);
  const existingClient = await findClientByEmail(transaction, client, client.email);
  if (existingClient) throw createValidationError({ email: `${existingClient.name} already has this email address.` });
}
