import type { ClientSummary } from '@repo/contracts';
import type { Page } from '../../api/use-api-query';
import { getClientSearchText } from './client-search';

export type ClientPage = Page<ClientSummary>;

export function removeClient(pages: ClientPage[], clientId: string): ClientPage[] {
  return pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== clientId) }));
}

/** Puts `client` at its position in the server's order. Past the loaded pages, it arrives with a later page instead. */
export function upsertClient(pages: ClientPage[], client: ClientSummary): ClientPage[] {
  const sortsAfterClient = (other: ClientSummary): boolean => getClientSearchText(other) >= getClientSearchText(client);
  const targetPageIndex = pages.findIndex(
    ({ items, nextCursor }) => nextCursor === null || items.some(sortsAfterClient),
  );
  return removeClient(pages, client.id).map((page, pageIndex) => {
    if (pageIndex !== targetPageIndex) return page;
    const precedingClients = page.items.filter((other) => !sortsAfterClient(other));
    return { ...page, items: [...precedingClients, client, ...page.items.filter(sortsAfterClient)] };
  });
}
