import { buildClientSearchText, type Client, type ClientInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { resolveUpdatedOrgId } from '../../permissions';
import { loadVisibleClient } from './load-client';
import { presentClient } from './present-clients';
import { reserveClientEmail } from './unique-email';

export async function updateClient(context: UserContext, clientId: string, input: ClientInput): Promise<Client> {
  const { phone, scope, ...fields } = input;
  const details = { ...fields, phoneE164: phone.number };
  const updatedClient = await runTransaction(context, async (transaction) => {
    const storedClient = await loadVisibleClient(transaction, clientId);
    const orgId = resolveUpdatedOrgId(context.actor, storedClient, scope);
    const client = { ...storedClient, ...details, orgId, searchText: buildClientSearchText(details) };
    if (client.email !== storedClient.email || orgId !== storedClient.orgId)
      await reserveClientEmail(transaction, client);
    await context.collections.clients.replaceOne({ _id: clientId }, client, { session: transaction.session });
    return client;
  });
  return presentClient(context, updatedClient);
}
