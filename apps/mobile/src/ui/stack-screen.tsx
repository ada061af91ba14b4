import { router, Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../api/online';
import { OfflineBanner } from './banner';
import { BottomBar } from './bottom-bar';
import { TextButton } from './button';
import { Column, Row } from './layout';
import { SPACING, useTheme } from './theme';
import { ToastHost } from './toast-host';
import { HasBottomBarContext } from './use-bottom-inset';

interface StackScreenProps {
  title?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  bottomBar?: ReactNode;
  /** The `dataUpdatedAt` of the screen's query, for the offline banner. */
  savedAt?: number;
}

/** Goes back, or to the Agenda when a link opened this screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function HeaderItems({ children }: PropsWithChildren): ReactNode {
  return (
    <Row testID="header-items" style={{ paddingHorizontal: SPACING.sm }}>
      {children}
    </Row>
  );
}

export function HeaderCloseButton({ label }: { label: string }): ReactNode {
  return (
    <HeaderItems>
      <TextButton label={label} weight="regular" onPress={closeScreen} />
    </HeaderItems>
  );
}

/** A pushed screen under the native header. */
export function StackScreen({
  title = '',
  actions,
  bottomBar,
  savedAt,
  children,
}: PropsWithChildren<StackScreenProps>): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <Column isFlexible style={{ backgroundColor: colors.background }}>
      <Stack.Screen
        options={{ title, headerRight: actions ? () => <HeaderItems>{actions}</HeaderItems> : undefined }}
      />
      {!isOnline && (
        <View style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
          <OfflineBanner savedAt={savedAt} />
        </View>
      )}
      <HasBottomBarContext value={Boolean(bottomBar)}>
        <Column isFlexible>
          {children}
          <ToastHost />
        </Column>
      </HasBottomBarContext>
      {bottomBar ? <BottomBar>{bottomBar}</BottomBar> : null}
    </Column>
  );
}

/** The screen of a route in `(modals)`. */
export function ModalScreen({
  closeLabel = 'Cancel',
  ...props
}: PropsWithChildren<StackScreenProps & { closeLabel?: string }>): ReactNode {
  return (
    <>
      <Stack.Screen options={{ headerLeft: () => <HeaderCloseButton label={closeLabel} /> }} />
      <StackScreen {...props} />
    </>
  );
}
