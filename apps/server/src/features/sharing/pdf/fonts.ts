import { Font } from '@react-pdf/renderer';
import { createRequire } from 'node:module';

const PACKAGE_NAMES = {
  Inter: 'inter',
  NotoSans: 'noto-sans',
  NotoSansArabic: 'noto-sans-arabic',
  NotoSansHebrew: 'noto-sans-hebrew',
  NotoSansKR: 'noto-sans-kr',
  NotoSansSC: 'noto-sans-sc',
  NotoSansThai: 'noto-sans-thai',
};

const WEIGHT_NAMES = { 400: '400Regular', 600: '600SemiBold' };

/** The renderer reads a font file only when a text names its family. NotoSansSC has 10 MB per weight. */
const FALLBACK_PATTERNS = {
  NotoSansArabic: /\p{Script_Extensions=Arabic}/u,
  NotoSansHebrew: /\p{Script=Hebrew}/u,
  NotoSansThai: /\p{Script=Thai}/u,
  NotoSans: /[^\p{ASCII}]/u,
  NotoSansKR: /\p{Script=Hangul}/u,
  NotoSansSC: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\u3000-\u303f\uff00-\uffef]/u,
};

/** A word of this many wide letters still fits the narrowest column. */
const MAX_UNBROKEN_WORD_LENGTH = 16;

const WORD_SEGMENTER = new Intl.Segmenter('en', { granularity: 'word' });
const GRAPHEME_SEGMENTER = new Intl.Segmenter('en', { granularity: 'grapheme' });

function splitLongText(text: string, segmenter: Intl.Segmenter): string[] {
  if (text.length <= MAX_UNBROKEN_WORD_LENGTH) return [text];
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** Splits text without spaces where a line may break: between words, as in Thai, or else between graphemes. */
export function splitAtBreakPoints(text: string): string[] {
  return splitLongText(text, WORD_SEGMENTER).flatMap((word) => splitLongText(word, GRAPHEME_SEGMENTER));
}

export function registerFonts(): void {
  const { resolve } = createRequire(import.meta.url);
  for (const [family, packageName] of Object.entries(PACKAGE_NAMES)) {
    const fonts = Object.entries(WEIGHT_NAMES).map(([weight, weightName]) => ({
      src: resolve(`@expo-google-fonts/${packageName}/${weightName}/${family}_${weightName}.ttf`),
      fontWeight: Number(weight),
    }));
    Font.register({ family, fonts });
  }
  // The default callback applies English hyphenation to names. Chinese text breaks without a hyphen.
  Font.registerHyphenationCallback(splitAtBreakPoints);
}

/** Returns Inter, then the fallback fonts that `text` needs. */
export function listFontFamilies(text: string): string[] {
  const fallbacks = Object.entries(FALLBACK_PATTERNS).filter(([, pattern]) => pattern.test(text));
  return ['Inter', ...fallbacks.map(([family]) => family)];
}
