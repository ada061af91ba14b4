import type { ScheduleHours } from '@repo/contracts';
import type { Interval, SlotSchedule } from '@repo/scheduling';
import { addDays, getLocalDate } from '@repo/time';
import type { Context } from '../../context';
import { listHolidaysBetween } from './list-holidays';

/** Adds the holidays that can close a meeting which starts in `interval`, also one that crosses midnight. */
export function addHolidayDates(context: Context, hours: ScheduleHours, interval: Interval): SlotSchedule {
  if (!hours.holidayCountry) return { ...hours, holidayDates: [] };
  const startDate = getLocalDate(interval.start, hours.timeZone);
  const endDate = addDays(getLocalDate(interval.end, hours.timeZone), 1);
  const holidays = listHolidaysBetween(context, hours.holidayCountry, startDate, endDate).items;
  return { ...hours, holidayDates: holidays.map(({ date }) => date) };
}
