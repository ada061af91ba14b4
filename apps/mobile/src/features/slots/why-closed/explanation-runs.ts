import type { MeetingType, SlotExplanation } from '@repo/contracts';
import { formatCount, formatDuration, type TimeFormatter } from '@repo/time';
import { groupConsecutive } from '../../schedules/group-consecutive';

const MAX_LISTED_TIME_COUNT = 3;

/** The server reports a past time as `notice`. */
export type RunReason = SlotExplanation['reason'] | 'past';

export interface ExplanationRun {
  reason: RunReason;
  bookingId?: string;
  starts: number[];
}

/** Folds consecutive times with the same reason, and the same booking, into one run. */
export function foldExplanations(explanations: SlotExplanation[], now: number): ExplanationRun[] {
  const times = explanations.map(({ start, reason, bookingId }) => ({
    start: Date.parse(start),
    reason: reason === 'notice' && Date.parse(start) < now ? ('past' as const) : reason,
    bookingId,
  }));
  return groupConsecutive(
    times,
    (previous, next) => previous.reason === next.reason && previous.bookingId === next.bookingId,
  ).map(({ first: { reason, bookingId }, items }) => ({ reason, bookingId, starts: items.map(({ start }) => start) }));
}

/** "09:00, 09:30" for a short run, and "00:00 to 08:30" for a long one. */
export function formatStarts(starts: number[], { formatTime }: TimeFormatter): string {
  const times = starts.map(formatTime);
  return times.length <= MAX_LISTED_TIME_COUNT ? times.join(', ') : `${times[0]} to ${times.at(-1)}`;
}

export function describeReason(reason: RunReason, { minNoticeMin, horizonDays }: MeetingType): string {
  const texts: Record<RunReason, string> = {
    free: 'Free to book',
    outside_hours: 'Outside the schedule’s hours',
    override: 'Closed by a date override',
    holiday: 'Closed for a public holiday',
    past: 'Already past',
    notice: `Too soon: the minimum notice is ${formatDuration(minNoticeMin)}`,
    horizon: `Too far ahead: people can book up to ${formatCount(horizonDays, 'day')} ahead`,
    booking: 'Overlaps a booking',
    buffer: 'Too close to a booking or busy time, because of a buffer',
    calendar: 'You’re busy in your reverse calendar',
    teammate_unavailable: 'A teammate isn’t available',
  };
  return texts[reason];
}
