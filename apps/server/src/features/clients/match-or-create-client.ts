import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import type { ClientDocument } from './collections';

export type ClientScope = Pick<ClientDocument, 'ownerId' | 'orgId'>;
export type ClientContact = Pick<ClientDocument, 'name' | 'email' | 'phoneE164' | 'timeZone'>;

/** Returns the client in `scope` with the contact's email address, unchanged, or creates one. */
export async function matchOrCreateClient(
  { collections, session, clock }: Context,
  { ownerId, orgId }: ClientScope,
  { name, email, phoneE164, timeZone }: ClientContact,
): Promise<ClientDocument> {
  const existingClient = email && (await collections.clients.findOne({ ownerId, orgId, email }, { session }));
  if (existingClient) return existingClient;
  const client = {
    _id: createId(),
    ownerId,
    orgId,
    name,
    email,
    phoneE164,
    timeZone,
    notes: '',
    createdAt: clock.getNow(),
  };
  await collections.clients.insertOne(client, { session });
  return client;
}
