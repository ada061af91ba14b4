import { getLocalDate } from '@repo/time';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../api/online';
import { useTimeFormatter } from '../device/use-time-formatter';
import { TONES, type Tone } from './badge';
import { TextButton } from './button';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { useNow } from './use-now';

interface BannerProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function Banner({ icon, message, tone = 'warning', action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={16} color={foreground} />
      <Text role="alert" size="small" weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} size="small" color={foreground} />}
    </Row>
  );
}

/** `savedAt` is the `dataUpdatedAt` of the query on screen. */
export function OfflineBanner({ savedAt }: { savedAt?: number }): ReactNode {
  const { timeZone, formatTime, formatDateTime } = useTimeFormatter();
  const now = useNow();
  if (useIsOnline()) return null;
  if (!savedAt) return <Banner icon={WifiOff} message="Offline · changes need a connection" />;
  const isToday = getLocalDate(savedAt, timeZone) === getLocalDate(now, timeZone);
  const age = isToday ? `at ${formatTime(savedAt)}` : `on ${formatDateTime(savedAt, 'dayMonth')}`;
  return <Banner icon={WifiOff} message={`Offline · showing what was saved ${age}`} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.chip },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
