import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { Sheet } from '../../../ui/sheet';
import { SheetNote } from './action-sheet-parts';
import { BulkItemRow } from './bulk-item-row';
import { formatOutcomeCounts, listFailedItems, type BulkOutcome } from './bulk-outcome';

/** Lists each booking that a bulk action failed for, with its reason. */
export function ResultSheet({ outcome, onClose }: { outcome: BulkOutcome; onClose: () => void }): ReactNode {
  function openBooking(bookingId: string): void {
    onClose();
    router.push(`/bookings/${bookingId}`);
  }

  return (
    <Sheet title={formatOutcomeCounts(outcome)} onClose={onClose}>
      <SheetNote sentences={['Nothing was changed for the bookings below.']} />
      <Card>
        {listFailedItems(outcome.items).map((item) => (
          <BulkItemRow key={item.booking.id} item={item} onPress={() => openBooking(item.booking.id)} />
        ))}
      </Card>
    </Sheet>
  );
}
