import type { ClientImport, ClientImportResult } from '@repo/contracts';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { resolveOrgId } from '../../permissions';
import { buildClientDocument } from './build-client-document';
import type { ClientContact } from './collections';
import { parseContact, type ParsedContact } from './parse-contact';
import { lockClients } from './unique-email';

type ContactKeys = Pick<ClientContact, 'email' | 'phoneE164'>;

/** Searches both scopes, so that an import never puts a person on the actor's list twice. */
function findOwnClients(
  { collections, session, actor }: UserContext,
  parsedContacts: ParsedContact[],
): Promise<ContactKeys[]> {
  const contacts = parsedContacts.flatMap((parsed) => ('contact' in parsed ? parsed.contact : []));
  const ownerFilter = { ownerId: actor.user._id, orgId: { $in: [null, resolveOrgId(actor)] } };
  const branches = [
    { ...ownerFilter, email: { $in: contacts.flatMap(({ email }) => email ?? []) } },
    { ...ownerFilter, phoneE164: { $in: contacts.flatMap(({ phoneE164 }) => phoneE164 ?? []) } },
  ];
  return collections.clients
    .find({ $or: branches }, { session })
    .project<ContactKeys>({ email: 1, phoneE164: 1 })
    .toArray();
}

/** A contact that repeats an earlier one in the same request counts as already present. */
function classifyContacts(
  parsedContacts: ParsedContact[],
  existingClients: ContactKeys[],
): Omit<ClientImportResult, 'addedCount'> & { newContacts: ClientContact[] } {
  const knownEmails = new Set(existingClients.map(({ email }) => email));
  const knownPhones = new Set(existingClients.map(({ phoneE164 }) => phoneE164));
  const newContacts: ClientContact[] = [];
  const alreadyPresent: ClientImportResult['alreadyPresent'] = [];
  const skipped: ClientImportResult['skipped'] = [];

  for (const [index, parsed] of parsedContacts.entries()) {
    if ('skipReason' in parsed) {
      skipped.push({ index, reason: parsed.skipReason });
    } else if (parsed.contact.email && knownEmails.has(parsed.contact.email)) {
      alreadyPresent.push({ index, matchedBy: 'email' });
    } else if (parsed.contact.phoneE164 && knownPhones.has(parsed.contact.phoneE164)) {
      alreadyPresent.push({ index, matchedBy: 'phone' });
    } else {
      newContacts.push(parsed.contact);
      knownEmails.add(parsed.contact.email);
      knownPhones.add(parsed.contact.phoneE164);
    }
  }
  return { newContacts, alreadyPresent, skipped };
}

export function importClients(context: UserContext, input: ClientImport): Promise<ClientImportResult> {
  const { actor, collections } = context;
  const scope = { ownerId: actor.user._id, orgId: resolveOrgId(actor, input.scope) };
  const parsedContacts = input.contacts.map((contact) => parseContact(contact, input.phoneCountry));
  return runTransaction(context, async (transaction) => {
    await lockClients(transaction, scope.ownerId);
    const existingClients = await findOwnClients(transaction, parsedContacts);
    const { newContacts, alreadyPresent, skipped } = classifyContacts(parsedContacts, existingClients);
    const clients = newContacts.map((contact) => buildClientDocument(context, scope, contact));
    if (clients.length > 0) await collections.clients.insertMany(clients, { session: transaction.session });
    return { addedCount: clients.length, alreadyPresent, skipped };
  });
}
