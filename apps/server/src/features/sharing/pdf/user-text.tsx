/** @jsxImportSource react */
import { Text, type Styles } from '@react-pdf/renderer';
import type { ReactElement } from 'react';
import { listFontFamilies } from './fonts';

/** No font has emoji, and the renderer would print other letters in their place. */
const EMOJI_PATTERN =
  /\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F|\u200D(?=\p{Extended_Pictographic})|\uFE0F/gu;

const STARTS_RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** Prints text that a user typed, with the fonts and the base direction of its script. */
export function UserText({ text, style }: { text: string; style?: Styles[string] }): ReactElement {
  const printableText = text.replace(EMOJI_PATTERN, '').trim();
  const direction = STARTS_RIGHT_TO_LEFT_PATTERN.test(printableText) ? 'rtl' : 'ltr';
  return (
    <Text style={{ textAlign: 'left', ...style, direction, fontFamily: listFontFamilies(printableText) }}>
      {printableText}
    </Text>
  );
}
