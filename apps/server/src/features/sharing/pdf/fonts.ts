import { Font } from '@react-pdf/renderer';
import { createRequire } from 'node:module';

const PACKAGE_NAMES = {
  Inter: 'inter',
  NotoSans: 'noto-sans',
  NotoSansArabic: 'noto-sans-arabic',
  NotoSansHebrew: 'noto-sans-hebrew',
  NotoSansSC: 'noto-sans-sc',
};

const WEIGHT_NAMES = { 400: '400Regular', 600: '600SemiBold' };

/** The renderer reads a font file only when a text names its family. NotoSansSC has 10 MB per weight. */
const FALLBACK_PATTERNS = {
  NotoSansArabic: /\p{Script_Extensions=Arabic}/u,
  NotoSansHebrew: /\p{Script=Hebrew}/u,
  NotoSans: /[^\p{ASCII}]/u,
  NotoSansSC: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\u3000-\u303f\uff00-\uffef]/u,
};

/** A word of this many wide letters still fits the narrowest column. */
const MAX_UNBROKEN_WORD_LENGTH = 16;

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
  Font.registerHyphenationCallback((word) => (word.length > MAX_UNBROKEN_WORD_LENGTH ? [...word] : [word]));
}

/** Returns Inter, then the fallback fonts that `text` needs. */
export function listFontFamilies(text: string): string[] {
  const fallbacks = Object.entries(FALLBACK_PATTERNS).filter(([, pattern]) => pattern.test(text));
  return ['Inter', ...fallbacks.map(([family]) => family)];
}
