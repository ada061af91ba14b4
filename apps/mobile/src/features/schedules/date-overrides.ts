import type { Schedule } from '@repo/contracts';
import { addDays, countDaysBetween } from '@repo/time';
import type { DateRange } from '../../ui/date-range-calendar';
import { groupConsecutive } from './group-consecutive';
import { areRangesEqual, type TimeRange } from './time-ranges';

export type DateOverride = Schedule['overrides'][number];

/** Consecutive dates with the same hours. Empty `ranges` mean closed. */
export interface OverridePeriod extends DateRange {
  ranges: TimeRange[];
}

/** `overrides` must be sorted by date. */
export function groupOverrides(overrides: DateOverride[]): OverridePeriod[] {
  return groupConsecutive(
    overrides,
    (previous, next) => addDays(previous.date, 1) === next.date && areRangesEqual(previous.ranges, next.ranges),
  ).map(({ first, last }) => ({ startDate: first.date, endDate: last.date, ranges: first.ranges }));
}

export function removeOverrides(overrides: DateOverride[], { startDate, endDate }: DateRange): DateOverride[] {
  return overrides.filter(({ date }) => date < startDate || date > endDate);
}

/** Gives each date of `period` an override, replacing any that it had. The result is sorted by date. */
export function setOverrides(overrides: DateOverride[], period: OverridePeriod): DateOverride[] {
  const { startDate, endDate, ranges } = period;
  const addedOverrides = Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, dayIndex) => ({
    date: addDays(startDate, dayIndex),
    closed: ranges.length === 0,
    ranges,
  }));
  return [...removeOverrides(overrides, period), ...addedOverrides].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
}
