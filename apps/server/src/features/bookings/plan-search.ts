import type { Document, Filter } from 'mongodb';
import type { Context } from '../../context';
import { HOST_LIST_INDEX, OWNER_LIST_INDEX, SEARCH_INDEX, type BookingDocument } from './collections';
import { splitSearchWords } from './search-prefixes';

/** Counting stops here, since a word with this many matches is not selective. */
const MATCH_COUNT_LIMIT = 1000;

interface SearchScope {
  orgId: string | null;
  ownerId?: string;
  hostIds?: string;
}

export interface BookingQuery {
  filter: Filter<BookingDocument>;
  hint?: Document;
}

/** With only common words, one person's bookings are fewer to scan than the matches in the whole scope. */
function chooseIndex({ hostIds, ownerId }: SearchScope, matchCount: number): Document {
  if (matchCount < MATCH_COUNT_LIMIT) return SEARCH_INDEX;
  if (hostIds) return HOST_LIST_INDEX;
  return ownerId ? OWNER_LIST_INDEX : SEARCH_INDEX;
}

/**
 * Matches the bookings of `scope` in which each word of `search` begins a word. A search without a word matches none.
 * The index is chosen here, because MongoDB caches one plan for all words, however common they are.
 */
export async function planSearch({ collections }: Context, scope: SearchScope, search: string): Promise<BookingQuery> {
  const typedWords = [...new Set(splitSearchWords(search))];
  // No booking has the empty prefix.
  const words = typedWords.length > 0 ? typedWords : [''];
  const matchCounts = await Promise.all(
    words.map((word) =>
      collections.bookings.countDocuments(
        { orgId: scope.orgId, searchPrefixes: word },
        { limit: MATCH_COUNT_LIMIT, hint: SEARCH_INDEX },
      ),
    ),
  );
  const lowestCount = Math.min(...matchCounts);
  return {
    // With $all, MongoDB scans the index for an arbitrary word. The double negation keeps the others out of the bounds.
    filter: {
      ...scope,
      searchPrefixes: words[matchCounts.indexOf(lowestCount)],
      $nor: words.map((word) => ({ searchPrefixes: { $ne: word } })),
    },
    hint: chooseIndex(scope, lowestCount),
  };
}
