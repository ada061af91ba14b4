// Noto Sans Arabic draws a letter's dots as separate marks, and @react-pdf/renderer ignores most of a mark's offset,
// which turns one letter into another. The font's glyphs for Unicode's presentation forms include their dots.

/** In these ranges, the forms of a letter come in the order: isolated, final, initial, medial. */
const PRESENTATION_FORM_RANGES = [
  [0xfe80, 0xfefc],
  [0xfb50, 0xfbb1],
  [0xfbd3, 0xfbe9],
  [0xfbfc, 0xfbff],
] as const;

/** Maps a letter, or a lam-alef ligature, to its forms. */
function buildFormTable(): Map<string, string[]> {
  const tatweel = '\u0640';
  const formsByLetter = new Map([[tatweel, [tatweel, tatweel, tatweel, tatweel]]]);
  for (const [firstCodePoint, lastCodePoint] of PRESENTATION_FORM_RANGES) {
    for (let codePoint = firstCodePoint; codePoint <= lastCodePoint; codePoint += 1) {
      const form = String.fromCodePoint(codePoint);
      const letter = form.normalize('NFKC');
      formsByLetter.set(letter, [...(formsByLetter.get(letter) ?? []), form]);
    }
  }
  return formsByLetter;
}

const FORMS_BY_LETTER = buildFormTable();
const WORD_PATTERN = /(?:(?=\p{Script_Extensions=Arabic})\p{L}\p{M}*)+/gu;

/** Captures a lam-alef ligature or one letter, then its vowel marks. */
const LETTER_PATTERN = /(\u0644[\u0622\u0623\u0625\u0627]|\p{L})(\p{M}*)/gu;

/** A word with a letter that has no presentation form is left to the font. */
function shapeWord(word: string): string {
  const letters = [...word.matchAll(LETTER_PATTERN)].map(([, letter = '', marks = '']) => ({
    forms: FORMS_BY_LETTER.get(letter) ?? [],
    marks,
  }));
  if (letters.some(({ forms }) => forms.length === 0)) return word;

  function isJoinedToNext(index: number): boolean {
    return letters[index]?.forms.length === 4 && (letters[index + 1]?.forms.length ?? 0) > 1;
  }

  return letters
    .map(({ forms, marks }, index) => {
      const formIndex = (isJoinedToNext(index - 1) ? 1 : 0) + (isJoinedToNext(index) ? 2 : 0);
      return `${forms[formIndex]}${marks}`;
    })
    .join('');
}

/** Replaces each Arabic letter of `text` with the presentation form for its position in the word. */
export function shapeArabic(text: string): string {
  return text.replace(WORD_PATTERN, shapeWord);
}
