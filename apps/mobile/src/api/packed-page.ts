import type { Page } from './use-api-query';

/** Names each field once instead of once per item, which halves the size of a page of clients. */
interface PackedPage {
  fieldNames: string[];
  rows: unknown[][];
  nextCursor: string | null;
}

export type StoredPage = PackedPage | Page<object>;

function listFieldNames(item: unknown): string[] {
  return typeof item === 'object' && item !== null ? Object.keys(item) : [];
}

/** Returns `page` itself unless all its items have the same fields. */
export function packPage(page: Page<object>): StoredPage {
  const { items, nextCursor } = page;
  const fieldNames = listFieldNames(items[0]);
  const isUniform = fieldNames.length > 0 && items.every((item) => listFieldNames(item).join() === fieldNames.join());
  return isUniform ? { fieldNames, rows: items.map((item): unknown[] => Object.values(item)), nextCursor } : page;
}

export function unpackPage(page: StoredPage): Page<object> {
  if ('items' in page) return page;
  const { fieldNames, rows, nextCursor } = page;
  return {
    items: rows.map((row) => Object.fromEntries(fieldNames.map((name, index) => [name, row[index]]))),
    nextCursor,
  };
}
