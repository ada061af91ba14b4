import {
  convertToInstant,
  convertToWallTime,
  DAY_MS,
  listWeekdays,
  MINUTE_MS,
  parseDate,
  parseTimeOfDay,
} from '@repo/time';
import type { Interval, SlotSchedule, TimeRange } from './types';

/** Converts "HH:mm" ranges to milliseconds after midnight. */
function parseRanges(ranges: TimeRange[] = []): Interval[] {
  return ranges.map(({ start, end }) => ({
    start: parseTimeOfDay(start) * MINUTE_MS,
    end: parseTimeOfDay(end) * MINUTE_MS,
  }));
}

/** Maps the wall time of each exceptional date to its hours. An override wins over a holiday. */
function indexExceptionalHours({ holidayDates, overrides }: SlotSchedule): Map<number, Interval[]> {
  const rangesByDay = new Map<number, Interval[]>();
  for (const date of holidayDates) rangesByDay.set(parseDate(date), []);
  for (const { date, closed, ranges } of overrides) rangesByDay.set(parseDate(date), closed ? [] : parseRanges(ranges));
  return rangesByDay;
}

/** Returns one interval for each range on the local dates that `queryInterval` touches, and one date on either side. */
export function expandSchedule(schedule: SlotSchedule, queryInterval: Interval): Interval[] {
  const { timeZone, weekly } = schedule;
  const exceptionalHours = indexExceptionalHours(schedule);
  const weeklyHours = listWeekdays(0).map((weekday) => parseRanges(weekly[weekday]));
  const firstDay = Math.floor(convertToWallTime(queryInterval.start, timeZone) / DAY_MS - 1) * DAY_MS;
  const lastDay = convertToWallTime(queryInterval.end, timeZone) + DAY_MS;

  const intervals: Interval[] = [];
  let weekday = new Date(firstDay).getUTCDay();
  for (let day = firstDay; day <= lastDay; day += DAY_MS, weekday = (weekday + 1) % 7) {
    for (const range of exceptionalHours.get(day) ?? weeklyHours[weekday] ?? []) {
      const start = convertToInstant(day + range.start, timeZone);
      const end = convertToInstant(day + range.end, timeZone);
      // A range that starts in a DST gap can be empty.
      if (start < end) intervals.push({ start, end });
    }
  }
  return intervals;
}
