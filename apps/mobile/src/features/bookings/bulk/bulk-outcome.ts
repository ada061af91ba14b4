import type { Booking, BulkResult } from '@repo/contracts';
import { ERROR_TEXTS } from '../../../api/error-texts';
import type { BulkAction } from './bulk-rules';

const PAST_PARTICIPLES: Record<BulkAction, string> = { reschedule: 'moved', cancel: 'cancelled', delete: 'deleted' };

export interface BulkItem {
  booking: Booking;
  /** In users' words. Undefined when the item succeeded. */
  failureReason?: string;
  /** In a move: the new start, also when that time is not free. */
  newStart?: string;
}

export interface BulkOutcome {
  action: BulkAction;
  items: BulkItem[];
}

/** Pairs each of `bookings` with its result. */
export function listBulkItems(bookings: Booking[], { results }: BulkResult): BulkItem[] {
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  return results.flatMap(({ bookingId, errorCode, start }) => {
    const booking = bookingsById.get(bookingId);
    if (!booking) return [];
    return { booking, failureReason: errorCode ? ERROR_TEXTS[errorCode].title : undefined, newStart: start };
  });
}

export function listFailedItems(items: BulkItem[]): BulkItem[] {
  return items.filter(({ failureReason }) => failureReason);
}

export function listSucceededBookings(items: BulkItem[]): Booking[] {
  return items.filter(({ failureReason }) => !failureReason).map(({ booking }) => booking);
}

/** "3 cancelled", or "2 moved, 1 failed" */
export function formatOutcomeCounts({ action, items }: BulkOutcome): string {
  const failedCount = listFailedItems(items).length;
  const successText = `${items.length - failedCount} ${PAST_PARTICIPLES[action]}`;
  return failedCount === 0 ? successText : `${successText}, ${failedCount} failed`;
}

/** "Slot no longer free", or with several reasons "Slot no longer free (2) · Already over (1)" */
export function formatFailureReasons(items: BulkItem[]): string {
  const reasons = items.flatMap(({ failureReason }) => failureReason ?? []);
  const distinctReasons = [...new Set(reasons)];
  if (distinctReasons.length === 1) return distinctReasons.join('');
  return distinctReasons
    .map((reason) => `${reason} (${reasons.filter((other) => other === reason).length})`)
    .join(' · ');
}
