import { parseClientSearchTerms, type ClientSummary } from '@repo/contracts';
import type { Filter } from 'mongodb';
import type { UserContext } from '../../context';
import { createValidationError } from '../../http/api-error';
import { buildOwnerVisibilityFilter } from '../../permissions';
import type { ClientDocument } from './collections';
import { loadBookingStatistics } from './load-booking-statistics';
import { presentClientSummary, type ListedClient } from './present-clients';

/** The booking statistics of a page dominate the response time. */
const PAGE_SIZE = 250;

/** A cursor is the base64url of `<id> <searchText>` of the last client on the previous page. */
function encodeCursor({ _id, searchText }: ListedClient): string {
  return Buffer.from(`${_id} ${searchText}`).toString('base64url');
}

function buildCursorFilter(cursor: string): Filter<ClientDocument> {
  if (!cursor) return {};
  const [, id, searchText] = /^(\S+) (.+)$/s.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (!id || !searchText) throw createValidationError({ cursor: 'This value is not valid.' });
  return { searchText: { $gte: searchText }, $nor: [{ searchText, _id: { $lte: id } }] };
}

function buildSearchFilter(term: string): Filter<ClientDocument> {
  return { searchText: { $regex: term.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&') } };
}

export async function listClients(
  context: UserContext,
  { search, cursor }: { search: string; cursor: string },
): Promise<{ items: ClientSummary[]; nextCursor: string | null }> {
  const conditions = [buildCursorFilter(cursor), ...parseClientSearchTerms(search).map(buildSearchFilter)];
  // With the conditions inside each $or branch, MongoDB merges sorted index scans instead of sorting in memory.
  const branches = buildOwnerVisibilityFilter(context.actor).$or.map((branch) => ({ $and: [branch, ...conditions] }));
  const clients = await context.collections.clients
    .find({ $or: branches }, { sort: { searchText: 1, _id: 1 }, limit: PAGE_SIZE + 1, batchSize: PAGE_SIZE + 1 })
    .project<ListedClient>({ notes: 0, createdAt: 0 })
    .toArray();

  const page = clients.slice(0, PAGE_SIZE);
  const lastClient = page.at(-1);
  const clientIds = page.map(({ _id }) => _id);
  const statisticsByClientId = await loadBookingStatistics(context, clientIds);
  return {
    items: page.map((client) => presentClientSummary(client, statisticsByClientId.get(client._id))),
    nextCursor: lastClient && clients.length > PAGE_SIZE ? encodeCursor(lastClient) : null,
  };
}
