import { TEXT_SIZES, type ColorName } from '@repo/design-tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { FONT_FAMILIES, useTheme } from './theme';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof TEXT_SIZES;
  /** Titles default to bold. */
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, for times and counts. */
  isTabular?: boolean;
}

export function Text({
  size = 'body',
  weight,
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const isTitle = size === 'title' || size === 'largeTitle';
  const textStyle: TextStyle = {
    ...TEXT_SIZES[size],
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? (isTitle ? 'bold' : 'regular')],
    letterSpacing: isTitle ? -0.6 : -0.1,
    textAlign: isCentered ? 'center' : undefined,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
  };
  return <NativeText maxFontSizeMultiplier={isTitle ? 1.4 : 2} style={[textStyle, style]} {...props} />;
}
