import { buildClientSearchText } from '@repo/contracts';
import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import type { ClientContact, ClientDocument, ClientScope } from './collections';

export function buildClientDocument(
  { clock }: Pick<Context, 'clock'>,
  { ownerId, orgId }: ClientScope,
  { name, email, phoneE164, timeZone }: ClientContact,
  notes = '',
): ClientDocument {
  const searchText = buildClientSearchText({ name, email, phoneE164 });
  const createdAt = clock.getNow();
  return { _id: createId(), ownerId, orgId, name, email, phoneE164, timeZone, notes, searchText, createdAt };
}
