import { buildClientSearchText, parseClientSearchTerms, type ClientSummary } from '@repo/contracts';
import type { ItemGroup } from '../../ui/grouped-list';

const OTHER_GROUP_TITLE = '#';

const searchTextCache = new WeakMap<ClientSummary, string>();

/** Cached clients are immutable, so each is normalized once instead of at every keystroke. */
export function getClientSearchText(client: ClientSummary): string {
  const searchText = searchTextCache.get(client) ?? buildClientSearchText(client);
  searchTextCache.set(client, searchText);
  return searchText;
}

export function searchClients(clients: ClientSummary[], search: string): ClientSummary[] {
  const terms = parseClientSearchTerms(search);
  return clients.filter((client) => terms.every((term) => getClientSearchText(client).includes(term)));
}

function getGroupTitle(client: ClientSummary): string {
  const character = getClientSearchText(client).charAt(0);
  const isCasedLetter = character.toUpperCase() !== character;
  return isCasedLetter ? character.toUpperCase() : OTHER_GROUP_TITLE;
}

/** Groups sorted `clients` by initial. Names that start with a digit, a symbol or an uncased script come last. */
export function groupClientsByInitial(clients: ClientSummary[]): ItemGroup<ClientSummary>[] {
  const groups = new Map<string, ItemGroup<ClientSummary>>();
  for (const client of clients) {
    const title = getGroupTitle(client);
    const group = groups.get(title) ?? { key: title, title, items: [] };
    group.items.push(client);
    groups.set(title, group);
  }
  return [...groups.values()].sort(
    (first, second) => Number(first.key === OTHER_GROUP_TITLE) - Number(second.key === OTHER_GROUP_TITLE),
  );
}
