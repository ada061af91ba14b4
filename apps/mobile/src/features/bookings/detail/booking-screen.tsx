import type { Booking } from '@repo/contracts';
import { formatDuration, MINUTE_MS } from '@repo/time';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui/badge';
import { Column, Row } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { ScrollContent } from '../../../ui/scroll-content';
import { StackScreen } from '../../../ui/stack-screen';
import { Text } from '../../../ui/text';
import { formatBookingHeading, STATUS_BADGES } from '../booking-labels';
import { useBookingQuery } from '../queries';
import { ParticipantsSection } from './participants-section';
import { TimeAndLocationCard } from './time-and-location-card';

function BookingHeading({ booking }: { booking: Booking }): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping>
        <Badge {...STATUS_BADGES[booking.status]} />
        <Badge label={formatDuration((Date.parse(booking.end) - Date.parse(booking.start)) / MINUTE_MS)} />
      </Row>
      <Text role="heading" size="title">
        {formatBookingHeading(booking)}
      </Text>
    </Column>
  );
}

export function BookingScreen({ bookingId }: { bookingId: string }): ReactNode {
  const query = useBookingQuery(bookingId);
  return (
    <StackScreen savedAt={query.dataUpdatedAt}>
      <QueryView query={query}>
        {(booking) => (
          <ScrollContent onRefresh={query.refetch}>
            <BookingHeading booking={booking} />
            <TimeAndLocationCard booking={booking} />
            <ParticipantsSection booking={booking} />
          </ScrollContent>
        )}
      </QueryView>
    </StackScreen>
  );
}
