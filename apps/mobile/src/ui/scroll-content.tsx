import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from './theme';
import { useBottomInset } from './use-bottom-inset';
import { useRefreshControl } from './use-refresh-control';

/** Leaves room below the focused field for its error and the button that follows it. */
const KEYBOARD_CLEARANCE = 120;

/** The padded, scrolling body of a screen. */
export function ScrollContent({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.xl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
