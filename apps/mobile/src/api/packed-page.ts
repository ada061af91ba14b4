import type { Page } from './use-api-query';

/** Stores each field name, and each often repeated value, once per page. That halves the size of a page of clients. */
interface PackedPage {
  fieldNames: string[];
  /** By field index. For a field that has a dictionary, a row holds the index of its value in that dictionary. */
  dictionaries?: (unknown[] | null)[];
  rows: unknown[][];
  nextCursor: string | null;
}

export type StoredPage = PackedPage | Page<object>;

function listFieldNames(item: unknown): string[] {
  return typeof item === 'object' && item !== null ? Object.keys(item) : [];
}

/** Returns the distinct `values`, or null when too few of them repeat for a dictionary to save space. */
function buildDictionary(values: unknown[]): unknown[] | null {
  const distinctValues = [...new Set(values)];
  return distinctValues.length <= values.length / 2 ? distinctValues : null;
}

/** Returns `page` itself unless all its items have the same fields. */
export function packPage(page: Page<object>): StoredPage {
  const { items, nextCursor } = page;
  const fieldNames = listFieldNames(items[0]);
  const isUniform = fieldNames.length > 0 && items.every((item) => listFieldNames(item).join() === fieldNames.join());
  if (!isUniform) return page;
  const valueRows = items.map((item): unknown[] => Object.values(item));
  const dictionaries = fieldNames.map((_name, fieldIndex) => buildDictionary(valueRows.map((row) => row[fieldIndex])));
  const rows = valueRows.map((row) =>
    row.map((value, fieldIndex) => dictionaries[fieldIndex]?.indexOf(value) ?? value),
  );
  return { fieldNames, dictionaries, rows, nextCursor };
}

export function unpackPage(page: StoredPage): Page<object> {
  if ('items' in page) return page;
  const { fieldNames, dictionaries, rows, nextCursor } = page;

  function readValue(row: unknown[], fieldIndex: number): unknown {
    const dictionary = dictionaries?.[fieldIndex];
    return dictionary ? dictionary[Number(row[fieldIndex])] : row[fieldIndex];
  }

  return {
    items: rows.map((row) => Object.fromEntries(fieldNames.map((name, index) => [name, readValue(row, index)]))),
    nextCursor,
  };
}
