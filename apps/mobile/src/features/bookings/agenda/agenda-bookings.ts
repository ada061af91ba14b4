import { matchesSearch, normalizeSearchText, type Booking, type BookingFilter, type Host } from '@repo/contracts';
import { hasEnded } from '../allowed-actions';

export interface AgendaCriteria {
  filter: BookingFilter;
  /** Undefined means all hosts. */
  hostId: string | undefined;
  search: string;
}

export function isHostedBy({ hosts }: Booking, hostId: string): boolean {
  return hosts.some(({ id }) => id === hostId);
}

function buildSearchText({ title, meetingTypeName, participants }: Booking): string {
  const participantTexts = participants.flatMap(({ name, email }) => [name, email ?? '']);
  return normalizeSearchText([title, meetingTypeName, ...participantTexts].join(' '));
}

/** The offline counterpart of the server's host filter and search. */
export function filterCachedBookings(
  bookings: Booking[],
  { hostId, search }: Omit<AgendaCriteria, 'filter'>,
): Booking[] {
  return bookings
    .filter((booking) => !hostId || isHostedBy(booking, hostId))
    .filter((booking) => !search || matchesSearch(buildSearchText(booking), search));
}

/** A cached list can hold bookings that have ended since it was saved. Returns `bookings` itself when none has. */
export function dropEndedBookings(bookings: Booking[], now: number): Booking[] {
  const remainingBookings = bookings.filter((booking) => !hasEnded(booking, now));
  return remainingBookings.length === bookings.length ? bookings : remainingBookings;
}

/** The server's order of upcoming bookings. */
function compareByStart(first: Booking, second: Booking): number {
  return Date.parse(first.start) - Date.parse(second.start) || (first.id < second.id ? -1 : 1);
}

/** Puts bookings that were just cancelled back at their positions in the upcoming list, marked as cancelled. */
export function mergeCancelledBookings(bookings: Booking[], cancelledBookings: Booking[]): Booking[] {
  if (cancelledBookings.length === 0) return bookings;
  const cancelledIds = new Set(cancelledBookings.map(({ id }) => id));
  return [
    ...bookings.filter(({ id }) => !cancelledIds.has(id)),
    ...cancelledBookings.map((booking): Booking => ({ ...booking, status: 'cancelled' })),
  ].sort(compareByStart);
}

/** "You, Tom Becker" */
export function formatHostNames(hosts: Host[], viewerId: string): string {
  const teammateNames = hosts.filter(({ id }) => id !== viewerId).map(({ displayName }) => displayName);
  return (teammateNames.length < hosts.length ? ['You', ...teammateNames] : teammateNames).join(', ');
}
