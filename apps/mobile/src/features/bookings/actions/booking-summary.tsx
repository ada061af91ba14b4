import type { Booking } from '@repo/contracts';
import type { ReactNode } from 'react';
import { ColorBar } from '../../../ui/avatar';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { formatBookingHeading } from '../booking-labels';

/** Names the booking that a modal acts on. */
export function BookingSummary({ booking }: { booking: Booking }): ReactNode {
  const { formatDateTime } = useViewerTimeFormatter();
  return (
    <Card>
      <ListRow
        isEmphasized
        leading={<ColorBar color={booking.color} />}
        title={formatBookingHeading(booking)}
        subtitle={formatDateTime(Date.parse(booking.start))}
      />
    </Card>
  );
}
