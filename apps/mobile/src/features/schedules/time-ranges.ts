import { SCHEDULE_LIMITS, scheduleHoursSchema, type Schedule } from '@repo/contracts';
import { MINUTES_PER_DAY, parseTimeOfDay } from '@repo/time';
import * as v from 'valibot';

export type WeeklyHours = Schedule['weekly'];
export type TimeRange = WeeklyHours[string][number];

export const DEFAULT_RANGES: TimeRange[] = [{ start: '09:00', end: '17:00' }];

function formatMinutes(minutesAfterMidnight: number): string {
  return [Math.floor(minutesAfterMidnight / 60), minutesAfterMidnight % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns the range of one hour from `startMin`, cut off at 24:00. */
function createHourRange(startMin: number): TimeRange {
  return { start: formatMinutes(startMin), end: formatMinutes(Math.min(startMin + 60, MINUTES_PER_DAY)) };
}

const WHOLE_HOURS = Array.from({ length: 24 }, (_, hour) => createHourRange(hour * 60));

export function areRangesEqual(first: TimeRange[], second: TimeRange[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ start, end }, index) => start === second[index]?.start && end === second[index].end)
  );
}

export function sortRanges(ranges: TimeRange[]): TimeRange[] {
  return [...ranges].sort((first, second) => first.start.localeCompare(second.start));
}

/** Returns an unused hour, after a gap behind the last range if possible, or undefined when the day is full. */
export function findNextRange(ranges: TimeRange[]): TimeRange | undefined {
  if (ranges.length === 0) return DEFAULT_RANGES[0];
  if (ranges.length >= SCHEDULE_LIMITS.dailyRangeCount) return undefined;
  const unusedHours = WHOLE_HOURS.filter((hour) =>
    ranges.every(({ start, end }) => hour.end <= start || end <= hour.start),
  );
  return unusedHours.find((hour) => ranges.every(({ end }) => end < hour.start)) ?? unusedHours.at(-1);
}

/** Applies a picked time. An end of 00:00 means 24:00, and a start at or after the end moves the end along. */
export function setRangeTime(range: TimeRange, bound: keyof TimeRange, time: string): TimeRange {
  if (bound === 'end') return { ...range, end: time === '00:00' ? '24:00' : time };
  return time < range.end ? { ...range, start: time } : createHourRange(parseTimeOfDay(time));
}

/** Returns the contract's message for the first problem in the ranges of one day. */
export function findRangesError(ranges: TimeRange[]): string | undefined {
  return v.safeParse(scheduleHoursSchema.entries.weekly.value, ranges).issues?.[0].message;
}

/** Returns the hours of `preferredWeekday`, or else of the first weekday that is open and has no error. */
export function getUsualRanges(weekly: WeeklyHours, preferredWeekday = 1): TimeRange[] {
  const candidates = [weekly[preferredWeekday] ?? [], ...Object.values(weekly)];
  return candidates.find((ranges) => ranges.length > 0 && !findRangesError(ranges)) ?? DEFAULT_RANGES;
}
