/** Lower-cases `text` and removes its accents and extra whitespace, for comparisons in search. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđðıς’]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Tells whether `normalizedText` contains each word of `query`. */
export function matchesSearch(normalizedText: string, query: string): boolean {
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}

/** Converts `text` to a URL segment. The result is empty when `text` has no Latin letter or digit. */
export function createSlug(text: string): string {
  return normalizeSearchText(text)
    .replaceAll("'", '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, 40)
    .replace(/^-|-$/g, '');
}

export function isHttpUrl(text: string): boolean {
  return /^https?:\/\/[^\s/?#]+\S*$/i.test(text);
}
