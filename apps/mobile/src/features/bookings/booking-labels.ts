import { countTakenSeats, type Booking } from '@repo/contracts';
import {
  addDays,
  formatCount,
  formatDuration,
  getTimeZoneCity,
  getUtcOffsetMin,
  MINUTE_MS,
  type TimeFormatter,
} from '@repo/time';
import type { Tone } from '../../ui/badge';

export const STATUS_BADGES: Record<Booking['status'], { label: string; tone: Tone }> = {
  confirmed: { label: 'Confirmed', tone: 'accent' },
  rescheduled: { label: 'Rescheduled', tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  completed: { label: 'Completed', tone: 'neutral' },
};

export function formatBookingDuration({ start, end }: Booking): string {
  return formatDuration((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
}

/** "6 of 10 seats" */
export function formatTakenSeats({ participants, maxParticipants }: Booking): string {
  return `${countTakenSeats(participants)} of ${maxParticipants} seats`;
}

/** The two lines of a booking in a list: the person for a one-on-one, the title for several people. */
export function describeBooking(booking: Booking): { primary: string; secondary: string } {
  const { kind, title, participants } = booking;
  if (kind === 'group') return { primary: title, secondary: formatTakenSeats(booking) };
  const [first] = participants;
  if (!first || kind === 'poll')
    return { primary: title, secondary: formatCount(participants.length, 'person', 'people') };
  return {
    primary: participants.length > 1 ? `${first.name} +${participants.length - 1}` : first.name,
    secondary: title,
  };
}

/** "Review with Daniel Reyes", unless the host gave the booking its own title. */
export function formatBookingHeading({ kind, title, meetingTypeName, participants: [first] }: Booking): string {
  return kind === 'one_on_one' && first && title === meetingTypeName ? `${title} with ${first.name}` : title;
}

/** Returns the city of `timeZone` when its wall time at `instant` differs from the viewer's. */
export function findForeignCity(instant: number, timeZone: string, viewerTimeZone: string): string | undefined {
  return getUtcOffsetMin(instant, timeZone) === getUtcOffsetMin(instant, viewerTimeZone)
    ? undefined
    : getTimeZoneCity(timeZone);
}

/** "Today · Tue 9 Mar" or "Thursday · 11 Mar", with the year when it is not the current one. */
export function describeDate(
  date: string,
  today: string,
  { formatDate }: TimeFormatter,
): { title: string; subtitle: string } {
  const relativeName = { [today]: 'Today', [addDays(today, 1)]: 'Tomorrow', [addDays(today, -1)]: 'Yesterday' }[date];
  if (relativeName) return { title: relativeName, subtitle: formatDate(date) };
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return { title: formatDate(date, 'weekday'), subtitle: formatDate(date, isThisYear ? 'dayMonth' : 'dayMonthYear') };
}
