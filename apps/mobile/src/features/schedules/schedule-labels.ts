import type { Schedule } from '@repo/contracts';
import { formatCount, listWeekdays, type TimeFormatter } from '@repo/time';
import type { DateRange } from '../../ui/date-range-calendar';
import { groupConsecutive } from './group-consecutive';
import { areRangesEqual, type TimeRange, type WeeklyHours } from './time-ranges';

export function formatHours({ start, end }: TimeRange, { formatTimeOfDay }: TimeFormatter): string {
  return `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
}

/** "09:00 – 12:00, 13:00 – 17:00", or "Closed". */
export function formatDayHours(ranges: TimeRange[], formatter: TimeFormatter): string {
  return ranges.map((range) => formatHours(range, formatter)).join(', ') || 'Closed';
}

/** The `ListRow` texts for a day's hours. Several ranges need the width of the subtitle. */
export function describeDayHours(
  ranges: TimeRange[],
  formatter: TimeFormatter,
): { subtitle: string } | { value: string } {
  const hours = formatDayHours(ranges, formatter);
  return ranges.length > 1 ? { subtitle: hours } : { value: hours };
}

/** "Thu 18 Mar" or "5 Apr – 9 Apr", with years when it ends outside the year of `today`. */
export function formatPeriod({ startDate, endDate }: DateRange, today: string, { formatDate }: TimeFormatter): string {
  const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
  if (startDate === endDate) return formatDate(startDate, isThisYear ? 'short' : 'dayMonthYear');
  return [startDate, endDate].map((date) => formatDate(date, isThisYear ? 'dayMonth' : 'dayMonthYear')).join(' – ');
}

/** Lists the open weekdays, with adjacent days of equal hours as one entry such as "Mon – Thu". */
export function summarizeWeek(
  weekly: WeeklyHours,
  firstWeekday: number,
  { formatWeekday }: TimeFormatter,
): { label: string; ranges: TimeRange[] }[] {
  const days = listWeekdays(firstWeekday).map((weekday) => ({
    label: formatWeekday(weekday),
    ranges: weekly[weekday] ?? [],
  }));
  return groupConsecutive(days, (previous, next) => areRangesEqual(previous.ranges, next.ranges))
    .filter(({ first }) => first.ranges.length > 0)
    .map(({ first, last }) => (first === last ? first : { ...first, label: `${first.label} – ${last.label}` }));
}

export function formatUsage({ meetingTypes }: Schedule): string {
  return meetingTypes.length === 0 ? 'Not used yet' : `Used by ${formatCount(meetingTypes.length, 'meeting type')}`;
}
