import type { ClientSummary } from '@repo/contracts';
import { addDays, getLocalDate, type TimeFormatter } from '@repo/time';

function formatRelativeDay(instant: number, now: number, { timeZone, formatDate }: TimeFormatter): string {
  const date = getLocalDate(instant, timeZone);
  const today = getLocalDate(now, timeZone);
  if (date === today) return 'today';
  if (date === addDays(today, 1)) return 'tomorrow';
  if (date === addDays(today, -1)) return 'yesterday';
  if (date.slice(0, 4) !== today.slice(0, 4)) return formatDate(date, 'dayMonthYear');
  return formatDate(date, instant > now ? 'short' : 'dayMonth');
}

/** "Next: today, 10:00", "Last met 12 Feb" or "No meetings yet". */
export function describeClientActivity(client: ClientSummary, now: number, formatter: TimeFormatter): string {
  const latestStart = client.nextBookingStart ?? client.lastBookingStart;
  if (!latestStart) return 'No meetings yet';
  const start = Date.parse(latestStart);
  const day = formatRelativeDay(start, now, formatter);
  // A cached nextBookingStart can be in the past.
  return start > now ? `Next: ${day}, ${formatter.formatTime(start)}` : `Last met ${day}`;
}
