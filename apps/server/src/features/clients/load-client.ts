import type { UserContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { buildOwnerVisibilityFilter } from '../../permissions';
import type { ClientDocument } from './collections';

/** Whoever sees a client may also edit and delete it. */
export async function loadVisibleClient(
  { collections, session, actor }: UserContext,
  clientId: string,
): Promise<ClientDocument> {
  const filter = { _id: clientId, ...buildOwnerVisibilityFilter(actor) };
  return requireFound(await collections.clients.findOne(filter, { session }), 'client');
}
