import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from './theme';
import { useBottomInset } from './use-bottom-inset';
import { useRefreshControl } from './use-refresh-control';

/** Leaves room below the focused field for its error, and for the next button or a bottom bar with a caption. */
const KEYBOARD_CLEARANCE = 150;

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
      keyboardDismissMode="interactive"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
