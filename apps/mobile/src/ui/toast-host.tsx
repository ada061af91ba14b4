import { DARK_COLORS, LIGHT_COLORS } from '@repo/design-tokens';
import { useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useEffect, useId, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { hideToast, registerToastHost, useHostedToast, type Toast } from './toast';
import { Touchable } from './touchable';
import { useBottomInset } from './use-bottom-inset';

const ICONS = { success: CircleCheck, error: CircleAlert, offline: WifiOff };

/** The height of a tab bar, a selection bar, or the button at the end of a sheet. */
export const BAR_CLEARANCE = 66;

/** Dark in both themes. A tap or a swipe dismisses it. */
function ToastCard({ kind = 'success', title, message, action }: Toast): ReactNode {
  const backgroundColor = useTheme().scheme === 'dark' ? DARK_COLORS.surfaceRaised : LIGHT_COLORS.text;
  const Glyph = ICONS[kind];

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Pressable accessible={false} focusable={false} onPress={hideToast} style={[styles.card, { backgroundColor }]}>
      <Glyph size={20} color={kind === 'success' ? DARK_COLORS.accent : DARK_COLORS.text} />
      <Column isFlexible>
        <Text weight="semibold" style={styles.text}>
          {title}
        </Text>
        {message ? (
          <Text size="small" style={[styles.text, styles.message]}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Touchable hitSlop={SPACING.lg} onPress={runAction}>
          <Text weight="semibold" style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = { card: ({ props }) => <ToastCard {...(props as Toast)} /> };

/** Only the active host mounts the library's component, because with several it picks the one that rendered last. */
function ToastLayer({ hostId, clearance }: { hostId?: string; clearance: number }): ReactNode {
  const toast = useHostedToast(hostId);
  const insets = useSafeAreaInsets();
  const bottomOffset = useBottomInset() + clearance + SPACING.md;

  useEffect(() => {
    if (!toast) return;
    ToastMessage.show({
      type: 'card',
      props: toast,
      position: 'bottom',
      bottomOffset,
      autoHide: false,
      avoidKeyboard: false,
      onHide: hideToast,
    });
    const timer = setTimeout(hideToast, toast.hideAt - Date.now());
    return () => clearTimeout(timer);
  }, [toast, bottomOffset]);

  if (!toast) return null;
  // The library avoids the keyboard only on iOS.
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <ToastMessage config={TOAST_CONFIG} position="bottom" />
    </KeyboardStickyView>
  );
}

/** Shows the toast over the tabs and the signed-out screens. */
export function RootToastHost(): ReactNode {
  return <ToastLayer clearance={BAR_CLEARANCE} />;
}

// A native modal covers the root's host, so each stack screen and each sheet mounts its own.

/** Shows the toast `clearance` points above its parent's bottom edge while its screen is focused. */
export function ToastHost({ clearance = 0 }: { clearance?: number }): ReactNode {
  const hostId = useId();
  useFocusEffect(useCallback(() => registerToastHost(hostId), [hostId]));
  return <ToastLayer hostId={hostId} clearance={clearance} />;
}

/** Shows the toast for as long as its sheet is mounted, since a sheet covers every screen. */
export function SheetToastHost({ clearance = 0 }: { clearance?: number }): ReactNode {
  const hostId = useId();
  useEffect(() => registerToastHost(hostId), [hostId]);
  return <ToastLayer hostId={hostId} clearance={clearance} />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    boxShadow: `0 6px 20px ${LIGHT_COLORS.scrim}`,
  },
  text: { color: DARK_COLORS.text },
  message: { opacity: 0.85 },
  action: { color: DARK_COLORS.accent },
});
