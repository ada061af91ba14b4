/** @jsxImportSource react */
import { Text, type Styles } from '@react-pdf/renderer';
import type { ReactElement } from 'react';
import { listFontFamilies } from './fonts';
import { shapeArabic } from './shape-arabic';

const EMOJI_PATTERN =
  /\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F|\u200D(?=\p{Extended_Pictographic})|\uFE0F/gu;

const SUPPORTED_SCRIPTS = [
  'Common',
  'Inherited',
  'Latin',
  'Greek',
  'Cyrillic',
  'Arabic',
  'Hebrew',
  'Devanagari',
  'Thai',
  'Hangul',
  'Han',
  'Hiragana',
  'Katakana',
];
const UNSUPPORTED_SCRIPT_PATTERN = new RegExp(
  `[^${SUPPORTED_SCRIPTS.map((script) => `\\p{Script=${script}}`).join('')}]`,
  'gu',
);

const STARTS_RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** The renderer prints a wrong letter for a character that no font has, so emoji are dropped and others become a box. */
function replaceUnprintableCharacters(text: string): string {
  return text.replace(EMOJI_PATTERN, '').replace(UNSUPPORTED_SCRIPT_PATTERN, '□').replaceAll('\t', ' ').trim();
}

/** Decomposes SARA AM and moves its NIKHAHIT before the tone mark. The renderer has no Thai shaper, and overlaps them. */
function shapeThai(text: string): string {
  return text.replace(/([\u0E48-\u0E4B])\u0E33/g, '\u0E4D$1\u0E32');
}

/** Prints text that a user typed, with the fonts and the base direction of its script. */
export function UserText({ text, style }: { text: string; style: Styles[string] }): ReactElement {
  // NFC joins accents to their letters, which avoids marks that the renderer would misplace.
  const printableText = shapeThai(shapeArabic(replaceUnprintableCharacters(text.normalize('NFC'))));
  const direction = STARTS_RIGHT_TO_LEFT_PATTERN.test(printableText) ? 'rtl' : 'ltr';
  return (
    <Text style={{ ...style, textAlign: 'left', direction, fontFamily: listFontFamilies(printableText) }}>
      {printableText}
    </Text>
  );
}
