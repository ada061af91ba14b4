import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: LayoutProps): ReactNode {
  return <View style={[{ gap: gap && SPACING[gap] }, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ isWrapping, style, ...props }: LayoutProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
