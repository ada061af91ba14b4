import type { Filter } from 'mongodb';
import type { UserContext } from '../../context';
import type { BookingDocument } from './collections';
import { splitSearchWords } from './search-prefixes';

/** Counting stops here, since a word with this many matches is not selective. */
const MATCH_COUNT_LIMIT = 1000;

async function findRarestWord({ collections, actor }: UserContext, words: string[]): Promise<string | undefined> {
  if (words.length <= 1) return words[0];
  const orgId = actor.membership?.orgId ?? null;
  const matchCounts = await Promise.all(
    words.map((word) =>
      collections.bookings.countDocuments({ orgId, searchPrefixes: word }, { limit: MATCH_COUNT_LIMIT }),
    ),
  );
  return words[matchCounts.indexOf(Math.min(...matchCounts))];
}

/** Matches the bookings in which each word of `search` begins a word. A search without a word matches none. */
export async function buildSearchFilter(context: UserContext, search: string): Promise<Filter<BookingDocument>> {
  if (!search) return {};
  const words = [...new Set(splitSearchWords(search))];
  // With $all, MongoDB scans the index for an arbitrary word. $expr keeps the other words out of the index bounds.
  return {
    searchPrefixes: (await findRarestWord(context, words)) ?? '',
    $expr: { $setIsSubset: [words, { $ifNull: ['$searchPrefixes', []] }] },
  };
}
