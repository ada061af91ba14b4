import { isAdminRole, type Booking } from '@repo/contracts';
import { formatDuration, getLocalDate, MINUTE_MS, type TimeFormatter } from '@repo/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useCurrentUser, useViewerTimeFormatter } from '../../auth/current-user';
import { hasEnded } from '../allowed-actions';
import { describeBooking, describeDate } from '../booking-labels';
import { LocationAction } from '../location-action';
import { useBookingsQuery } from '../queries';
import { isHostedBy } from './agenda-bookings';

const COUNTDOWN_MIN = 180;

function describeStart(start: number, now: number, formatter: TimeFormatter): string {
  const remainingMin = Math.ceil((start - now) / MINUTE_MS);
  if (remainingMin <= 0) return 'Now';
  if (remainingMin <= COUNTDOWN_MIN) return `Next · in ${formatDuration(remainingMin)}`;
  const { title, subtitle } = describeDate(
    getLocalDate(start, formatter.timeZone),
    getLocalDate(now, formatter.timeZone),
    formatter,
  );
  return `Next · ${title}, ${subtitle}`;
}

function NextMeetingCard({ booking, now }: { booking: Booking; now: number }): ReactNode {
  const { colors } = useTheme();
  const formatter = useViewerTimeFormatter();
  const start = Date.parse(booking.start);
  const { primary, secondary } = describeBooking(booking);
  return (
    <Row gap="md" style={[styles.card, { backgroundColor: colors.accentSoft }]}>
      <Touchable
        aria-label={`Next meeting: ${primary}`}
        onPress={() => router.push(`/bookings/${booking.id}`)}
        style={styles.summary}
      >
        <Text size="caption" weight="semibold" color="accent">
          {describeStart(start, now, formatter)}
        </Text>
        <Text size="headline" weight="semibold" numberOfLines={2}>
          {primary}
        </Text>
        <Text size="small" color="textMuted" numberOfLines={2}>
          {formatter.formatTimeRange(start, Date.parse(booking.end))} · {secondary}
        </Text>
      </Touchable>
      <LocationAction location={booking.location} hasIcon />
    </Row>
  );
}

/** An admin's list may fill its pages with teammates' bookings, so their own come from a separate query. */
export function OwnNextMeeting({ now }: { now: number }): ReactNode {
  const { id: userId, organization } = useCurrentUser();
  const { data: bookings } = useBookingsQuery('upcoming', {
    hostId: isAdminRole(organization?.role) ? userId : undefined,
    prefetchItemCount: 0,
  });
  const nextBooking = bookings?.find((booking) => isHostedBy(booking, userId) && !hasEnded(booking, now));
  return nextBooking && <NextMeetingCard booking={nextBooking} now={now} />;
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm, paddingRight: SPACING.lg, borderRadius: RADIUS.card },
  summary: { flex: 1, gap: 2, padding: SPACING.lg, paddingRight: 0 },
});
