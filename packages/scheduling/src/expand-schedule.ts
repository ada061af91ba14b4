import { convertToInstant, convertToWallTime, DAY_MS, MINUTE_MS, parseDate, parseTimeOfDay } from '@repo/time';
import type { Interval, SlotSchedule, TimeRange } from './types';

/** Maps the wall time of each exceptional date to its hours. An override wins over a holiday. */
function indexExceptionalHours({ holidayDates, overrides }: SlotSchedule): Map<number, TimeRange[]> {
  const rangesByDay = new Map<number, TimeRange[]>();
  for (const date of holidayDates) rangesByDay.set(parseDate(date), []);
  for (const { date, closed, ranges } of overrides) rangesByDay.set(parseDate(date), closed ? [] : ranges);
  return rangesByDay;
}

/** Returns one interval for each range on the local dates that `queryInterval` touches, and one date on either side. */
export function expandSchedule(schedule: SlotSchedule, queryInterval: Interval): Interval[] {
  const { timeZone, weekly } = schedule;
  const exceptionalHours = indexExceptionalHours(schedule);
  const firstDay = Math.floor(convertToWallTime(queryInterval.start, timeZone) / DAY_MS - 1) * DAY_MS;
  const lastDay = convertToWallTime(queryInterval.end, timeZone) + DAY_MS;

  const intervals: Interval[] = [];
  for (let day = firstDay; day <= lastDay; day += DAY_MS) {
    for (const range of exceptionalHours.get(day) ?? weekly[new Date(day).getUTCDay()] ?? []) {
      const start = convertToInstant(day + parseTimeOfDay(range.start) * MINUTE_MS, timeZone);
      const end = convertToInstant(day + parseTimeOfDay(range.end) * MINUTE_MS, timeZone);
      // A range that starts in a DST gap can be empty.
      if (start < end) intervals.push({ start, end });
    }
  }
  return intervals;
}
