import type { RemovalPreview } from '@repo/contracts';
import { formatCount } from '@repo/time';

/** Names what happens to the bookings. Without `newHostName`, all of them are cancelled. */
export function describeRemoval(
  { bookingCount, conflictCount }: Pick<RemovalPreview, 'bookingCount' | 'conflictCount'>,
  newHostName: string | undefined,
): string {
  const cancelledCount = newHostName ? conflictCount : bookingCount;
  const movedCount = bookingCount - cancelledCount;
  return [
    movedCount > 0 && `${formatCount(movedCount, 'team meeting')} will move to ${newHostName}.`,
    cancelledCount > 0 && `${formatCount(cancelledCount, 'team meeting')} will be cancelled, and participants emailed.`,
  ]
    .filter(Boolean)
    .join(' ');
}
