import { endpoints } from '@repo/contracts';
import { formatCount } from '@repo/time';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { SheetNote, type ActionSheetProps } from './action-sheet-parts';
import { describeSkipped } from './bulk-rules';
import { listBookingIds, useBulkMutation } from './queries';

export function DeleteSheet({ bookings, skippedCount, onFinish, onClose }: ActionSheetProps): ReactNode {
  const { mutate, isPending } = useBulkMutation(endpoints.deleteBookings, onFinish);
  return (
    <Sheet title={`Delete ${formatCount(bookings.length, 'past booking')}?`} onClose={onClose}>
      <SheetNote
        sentences={[
          'Notes and history are deleted for every host. Nobody gets an email.',
          describeSkipped('delete', skippedCount),
        ]}
      />
      <Button
        variant="danger"
        label={`Delete ${formatCount(bookings.length, 'booking')}`}
        isLoading={isPending}
        onPress={() => mutate({ body: { bookingIds: listBookingIds(bookings) } })}
      />
    </Sheet>
  );
}
