import { getAvatarPaletteName, getInitials, PALETTE, type PaletteName } from '@repo/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const { background, text } = PALETTE[getAvatarPaletteName(name)][useTheme().scheme];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2, backgroundColor: background }]}
    >
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** The vertical bar that marks a meeting type's color in a row. */
export function ColorBar({ color }: { color: PaletteName }): ReactNode {
  return <View style={[styles.bar, { backgroundColor: PALETTE[color].solid }]} />;
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  bar: { alignSelf: 'stretch', width: 4, borderRadius: 2 },
});
