import type { Client, ClientInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { resolveOrgId } from '../../permissions';
import { buildClientDocument } from './build-client-document';
import { presentClient } from './present-clients';
import { reserveClientEmail } from './unique-email';

export async function createClient(context: UserContext, input: ClientInput): Promise<Client> {
  const { actor, collections } = context;
  const scope = { ownerId: actor.user._id, orgId: resolveOrgId(actor, input.scope) };
  const client = buildClientDocument(context, scope, { ...input, phoneE164: input.phone.number }, input.notes);
  await runTransaction(context, async (transaction) => {
    await reserveClientEmail(transaction, client);
    await collections.clients.insertOne(client, { session: transaction.session });
  });
  return presentClient(context, client);
}
