import type { Booking } from '@repo/contracts';
import { formatCount } from '@repo/time';
import { hasEnded } from '../agenda/agenda-bookings';

export type BulkAction = 'move' | 'cancel' | 'delete';

/** The selected bookings that an action applies to, and the number of those that it leaves alone. */
export interface BulkTarget {
  bookings: Booking[];
  skippedCount: number;
}

/** Upcoming bookings can be moved or cancelled, and ended ones deleted. */
export function findBulkTarget(action: BulkAction, selectedBookings: Booking[], now: number): BulkTarget {
  const bookings = selectedBookings.filter((booking) =>
    action === 'delete' ? hasEnded(booking, now) : !hasEnded(booking, now) && booking.status !== 'cancelled',
  );
  return { bookings, skippedCount: selectedBookings.length - bookings.length };
}

export function describeSkipped(action: BulkAction, skippedCount: number): string {
  if (skippedCount === 0) return '';
  const reason = action === 'delete' ? 'not over yet' : 'already cancelled or over';
  return `Skipping ${formatCount(skippedCount, 'booking that is', 'bookings that are')} ${reason}.`;
}

/** Counts each address once. A participant who declined gets no email. */
export function countRecipients(bookings: Booking[]): number {
  const recipients = bookings
    .flatMap(({ participants }) => participants)
    .filter(({ email, status }) => email !== null && status !== 'declined');
  return new Set(recipients.map(({ email }) => email)).size;
}

/** "Cancel 3 meetings and email 8 people?" */
export function formatCancelQuestion(bookings: Booking[]): string {
  const recipientCount = countRecipients(bookings);
  const emailClause = recipientCount > 0 ? ` and email ${formatCount(recipientCount, 'person', 'people')}` : '';
  return `Cancel ${formatCount(bookings.length, 'meeting')}${emailClause}?`;
}
