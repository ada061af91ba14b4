import type { Booking } from '@repo/contracts';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { ColorBar } from '../../../ui/avatar';
import { Badge } from '../../../ui/badge';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { describeBooking, findForeignCity, STATUS_BADGES } from '../booking-labels';
import { LOCATION_ICONS } from '../location-action';

export const BookingRow = memo(function BookingRow({ booking }: { booking: Booking }): ReactNode {
  const { formatTime, timeZone } = useViewerTimeFormatter();
  const inviteeTimeZone = (booking.kind === 'one_on_one' && booking.participants[0]?.timeZone) || timeZone;
  const inviteeFormatter = useTimeFormatter(inviteeTimeZone);
  const start = Date.parse(booking.start);
  const { primary, secondary } = describeBooking(booking);
  const foreignCity = findForeignCity(start, inviteeTimeZone, timeZone);
  const details = foreignCity ? `${secondary} · ${inviteeFormatter.formatTime(start)} in ${foreignCity}` : secondary;
  const badge =
    booking.status === 'rescheduled' || booking.status === 'cancelled' ? STATUS_BADGES[booking.status] : undefined;

  return (
    <Touchable
      aria-label={[primary, formatTime(start), details, badge?.label].filter(Boolean).join(', ')}
      onPress={() => router.push(`/bookings/${booking.id}`)}
      style={styles.row}
    >
      <Column style={styles.times}>
        <Text size="small" weight="semibold" isTabular>
          {formatTime(start)}
        </Text>
        <Text size="small" color="textMuted" isTabular>
          {formatTime(Date.parse(booking.end))}
        </Text>
      </Column>
      <ColorBar color={booking.color} />
      <Column isFlexible>
        <Text weight="semibold" numberOfLines={1}>
          {primary}
        </Text>
        <Text size="small" color="textMuted" numberOfLines={1}>
          {details}
        </Text>
      </Column>
      {badge ? (
        <Badge {...badge} />
      ) : (
        <Icon icon={booking.kind === 'one_on_one' ? LOCATION_ICONS[booking.location.kind] : Users} size={18} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  times: { gap: 2 },
});
