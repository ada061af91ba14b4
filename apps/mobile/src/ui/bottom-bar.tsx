import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { SPACING, useTheme } from './theme';

/** Holds a screen's main action at the bottom edge, and above the keyboard. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Column
        gap="sm"
        style={{
          paddingHorizontal: SPACING.lg,
          paddingTop: SPACING.md,
          paddingBottom: bottom + SPACING.md,
          borderTopWidth: 1,
          borderTopColor: colors.border,
          backgroundColor: colors.surface,
        }}
      >
        {children}
      </Column>
    </KeyboardStickyView>
  );
}
