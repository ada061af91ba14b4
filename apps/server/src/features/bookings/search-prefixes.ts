import { normalizeSearchText } from '@repo/contracts';
import type { BookingDocument } from './collections';

const MAX_PREFIX_LENGTH = 16;

/** Chinese and Japanese have no spaces between words, so each of their characters counts as a word. */
const UNSPACED_CHARACTER_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;

/** Returns the normalized words of `text`, each cut to the longest stored prefix. */
export function splitSearchWords(text: string): string[] {
  const spacedText = normalizeSearchText(text).replaceAll("'", '').replace(UNSPACED_CHARACTER_PATTERN, ' $& ');
  const words = spacedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.map((word) => [...word].slice(0, MAX_PREFIX_LENGTH).join(''));
}

function listPrefixes(word: string): string[] {
  return [...word].map((_character, index, characters) => characters.slice(0, index + 1).join(''));
}

/** Lists every prefix of a booking's searchable words, so that a search is an equality match on a sorted index. */
export function buildSearchPrefixes({
  title,
  meetingTypeName,
  participants,
}: Pick<BookingDocument, 'title' | 'meetingTypeName' | 'participants'>): string[] {
  const texts = [title, meetingTypeName, ...participants.flatMap(({ name, email }) => [name, email ?? ''])];
  return [...new Set(texts.flatMap(splitSearchWords).flatMap(listPrefixes))];
}
