import type { Booking } from '@repo/contracts';
import { getLocalDate } from '@repo/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ColorBar } from '../../../ui/avatar';
import { Badge, type Tone } from '../../../ui/badge';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { hasEnded } from '../../bookings/allowed-actions';
import { formatBookingDuration } from '../../bookings/booking-labels';

/** On a narrower screen a badge would squeeze the title, so its label joins the subtitle. */
const MIN_BADGE_WIDTH = 360;

interface BookingHistoryRowProps {
  booking: Booking;
  clientId: string;
  now: number;
}

function findBadge({ booking, clientId, now }: BookingHistoryRowProps): { label: string; tone: Tone } | undefined {
  if (booking.status === 'cancelled') return { label: 'Cancelled', tone: 'neutral' };
  const participant = booking.participants.find((candidate) => candidate.clientId === clientId);
  if (participant?.status === 'declined') return { label: 'Declined', tone: 'neutral' };
  return hasEnded(booking, now) ? undefined : { label: 'Upcoming', tone: 'accent' };
}

export function BookingHistoryRow(props: BookingHistoryRowProps): ReactNode {
  const { booking, now } = props;
  const { formatDay, formatTime, formatDateTime, timeZone } = useViewerTimeFormatter();
  const start = Date.parse(booking.start);
  const year = getLocalDate(start, timeZone).slice(0, 4);
  const badge = findBadge(props);
  const { width, fontScale } = useWindowDimensions();
  const fitsBadge = width / fontScale >= MIN_BADGE_WIDTH;
  const isThisYear = getLocalDate(now, timeZone).startsWith(year);
  const details = [!isThisYear && year, formatBookingDuration(booking), !fitsBadge && badge?.label];
  return (
    <ListRow
      isEmphasized
      aria-label={[booking.title, formatDateTime(start, 'dayMonthYear'), badge?.label].filter(Boolean).join(', ')}
      leading={
        <Row gap="sm" style={{ alignSelf: 'stretch' }}>
          <Column style={{ minWidth: 50 }}>
            <Text size="small" weight="semibold">
              {formatDay(start, 'dayMonth')}
            </Text>
            <Text size="small" color="textMuted" isTabular>
              {formatTime(start)}
            </Text>
          </Column>
          <ColorBar color={booking.color} />
        </Row>
      }
      title={booking.title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={badge && fitsBadge ? <Badge {...badge} /> : null}
      onPress={() => router.push(`/bookings/${booking.id}`)}
    />
  );
}
