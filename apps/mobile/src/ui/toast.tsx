import { DARK_COLORS, LIGHT_COLORS } from '@repo/design-tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { getErrorText } from '../api/error-texts';
import { hasErrorCode } from '../api/request-error';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

const ICONS = { success: CircleCheck, error: CircleAlert, offline: WifiOff };
const VISIBLE_MS = 4000;
const TAB_BAR_CLEARANCE = 72;

export interface ToastContent {
  kind?: keyof typeof ICONS;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

let latestToast: { content: ToastContent; hideAt: number } | undefined;

function presentLatestToast(): void {
  const visibilityTime = (latestToast?.hideAt ?? 0) - Date.now();
  if (latestToast && visibilityTime > 0) Toast.show({ type: 'app', props: latestToast.content, visibilityTime });
}

export function hideToast(): void {
  latestToast = undefined;
  Toast.hide();
}

export function showToast(content: ToastContent): void {
  latestToast = { content, hideAt: Date.now() + (content.action ? 2 * VISIBLE_MS : VISIBLE_MS) };
  presentLatestToast();
  AccessibilityInfo.announceForAccessibility([content.title, content.message].filter(Boolean).join('. '));
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  showToast({
    ...getErrorText(error),
    kind: hasErrorCode(error, 'offline') ? 'offline' : 'error',
    action: onRetry && { label: 'Retry', onPress: onRetry },
  });
}

/** Dark in both themes. */
function ToastCard({ kind = 'success', title, message, action }: ToastContent): ReactNode {
  const backgroundColor = useTheme().scheme === 'dark' ? DARK_COLORS.surfaceRaised : LIGHT_COLORS.text;
  const Glyph = ICONS[kind];

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Row gap="md" style={[styles.card, { backgroundColor }]}>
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
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = { app: ({ props }) => <ToastCard {...(props as ToastContent)} /> };

/** A native modal covers the root's host, so each modal mounts its own. When it closes, the host below takes over. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => presentLatestToast, []);
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottom + TAB_BAR_CLEARANCE} />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    boxShadow: `0 6px 20px ${LIGHT_COLORS.scrim}`,
  },
  text: { color: DARK_COLORS.text },
  message: { opacity: 0.85 },
  action: { color: DARK_COLORS.accent },
});
