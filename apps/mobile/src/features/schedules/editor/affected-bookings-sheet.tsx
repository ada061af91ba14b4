import { formatCount } from '@repo/time';
import type { ReactNode } from 'react';
import { ColorBar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { formatBookingHeading } from '../../bookings/booking-labels';
import type { AffectedBookingsPrompt } from './use-schedule-form';

export function AffectedBookingsSheet({ items, totalCount, onAnswer }: AffectedBookingsPrompt): ReactNode {
  const { formatDateTime } = useViewerTimeFormatter();
  return (
    <Sheet title={`This time has ${formatCount(totalCount, 'booking')}`} onClose={() => onAnswer(false)}>
      <Text color="textMuted">
        Closing it stops new bookings and cancels nothing. You can reschedule or cancel from your Agenda.
      </Text>
      <Card>
        {items.map((booking) => (
          <ListRow
            key={booking.id}
            leading={<ColorBar color={booking.color} />}
            title={formatBookingHeading(booking)}
            subtitle={formatDateTime(Date.parse(booking.start))}
          />
        ))}
        {totalCount > items.length && <ListRow title={`and ${totalCount - items.length} more`} />}
      </Card>
      <Button label="Save and keep bookings" onPress={() => onAnswer(true)} />
      <Button variant="secondary" label="Keep editing" onPress={() => onAnswer(false)} />
    </Sheet>
  );
}
