import { DARK_COLORS, LIGHT_COLORS } from '@repo/design-tokens';
import { useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useEffect, useId, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { hideToast, registerToastHost, useHostedToast, type Toast } from './toast';
import { Touchable } from './touchable';
import { useBottomInset } from './use-bottom-inset';

const ICONS = { success: CircleCheck, error: CircleAlert, offline: WifiOff };

/** The height of a tab bar, a selection bar, or the button at the end of a sheet. */
export const BAR_CLEARANCE = 66;

/** Dark in both themes. A tap dismisses it. */
function ToastCard({ kind = 'success', title, message, action, hideAt }: Toast): ReactNode {
  const backgroundColor = useTheme().scheme === 'dark' ? DARK_COLORS.surfaceRaised : LIGHT_COLORS.text;
  const Glyph = ICONS[kind];

  useEffect(() => {
    const timer = setTimeout(hideToast, hideAt - Date.now());
    return () => clearTimeout(timer);
  }, [hideAt]);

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

function ToastLayer({ hostId, clearance }: { hostId?: string; clearance: number }): ReactNode {
  const toast = useHostedToast(hostId);
  const insets = useSafeAreaInsets();
  const bottom = useBottomInset() + clearance + SPACING.md;
  if (!toast) return null;
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.layer, { bottom }]}>
      <Animated.View entering={FadeInDown.duration(180)}>
        <ToastCard {...toast} />
      </Animated.View>
    </KeyboardStickyView>
  );
}

/** Shows the toast over the tabs and the signed-out screens. */
export function RootToastHost(): ReactNode {
  return <ToastLayer clearance={BAR_CLEARANCE} />;
}

/**
 * Shows the toast `clearance` points above its parent's bottom edge while its screen is focused.
 * A native modal covers the root's host, so each stack screen and each sheet mounts its own.
 */
export function ToastHost({ clearance = 0 }: { clearance?: number }): ReactNode {
  const hostId = useId();
  useFocusEffect(useCallback(() => registerToastHost(hostId), [hostId]));
  return <ToastLayer hostId={hostId} clearance={clearance} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  card: {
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
