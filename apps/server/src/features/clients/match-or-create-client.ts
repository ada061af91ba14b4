import type { Context } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { buildClientDocument } from './build-client-document';
import type { ClientContact, ClientDocument, ClientScope } from './collections';
import { findClientByEmail, lockClients } from './unique-email';

export type { ClientContact, ClientScope };

/** Returns the client in `scope` with the contact's email address, unchanged, or creates one. */
export function matchOrCreateClient(
  context: Context,
  scope: ClientScope,
  contact: ClientContact,
): Promise<ClientDocument> {
  return runTransaction(context, async (transaction) => {
    const existingClient = await findClientByEmail(transaction, scope, contact.email);
    if (existingClient) return existingClient;
    // If another transaction created the client after this one's snapshot, the lock conflicts and the retry finds it.
    await lockClients(transaction, scope.ownerId);
    const client = buildClientDocument(transaction, scope, contact);
    await transaction.collections.clients.insertOne(client, { session: transaction.session });
    return client;
  });
}
