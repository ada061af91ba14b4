import type { ColorName } from '@repo/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

/** Import each icon by path, such as `lucide-react-native/icons/clock`, so that only used icons are bundled. */
export type IconComponent = LucideIcon;

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textMuted',
}: {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
