import type { Booking, Participant, User } from '@repo/contracts';
import { formatCount } from '@repo/time';
import { listAllowedActions, type BookingAction } from '../allowed-actions';
import { isEmailRecipient } from '../participant-labels';

export type BulkAction = Extract<BookingAction, 'reschedule' | 'cancel' | 'delete'>;

/** The selected bookings that an action applies to, and the number of those that it leaves alone. */
export interface BulkTarget {
  bookings: Booking[];
  skippedCount: number;
}

export function findBulkTarget(action: BulkAction, selectedBookings: Booking[], viewer: User, now: number): BulkTarget {
  const bookings = selectedBookings.filter((booking) => listAllowedActions(booking, viewer, now).includes(action));
  return { bookings, skippedCount: selectedBookings.length - bookings.length };
}

export function describeSkipped(action: BulkAction, skippedCount: number): string {
  if (skippedCount === 0) return '';
  const reason = action === 'delete' ? 'not over yet' : 'already cancelled or over';
  return `Skipping ${formatCount(skippedCount, 'booking that is', 'bookings that are')} ${reason}.`;
}

/** Lists each address once. */
export function listRecipients(bookings: Booking[]): Participant[] {
  const recipients = bookings.flatMap(({ participants }) => participants).filter(isEmailRecipient);
  return [...new Map(recipients.map((recipient) => [recipient.email, recipient])).values()];
}

/** "Cancel 3 meetings and email 8 people?" */
export function formatCancelQuestion(bookings: Booking[]): string {
  const recipientCount = listRecipients(bookings).length;
  const emailClause = recipientCount > 0 ? ` and email ${formatCount(recipientCount, 'person', 'people')}` : '';
  return `Cancel ${formatCount(bookings.length, 'meeting')}${emailClause}?`;
}
