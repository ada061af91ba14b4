import { LIMITS, type HolidayList } from '@repo/contracts';
import { addDays, getLocalDate } from '@repo/time';
import type { Context, UserContext } from '../../context';

/** Lists the holidays from `startDate` through `endDate`. */
export function listHolidaysBetween(
  { holidaySource }: Context,
  countryCode: string,
  startDate: string,
  endDate: string,
): HolidayList {
  const { items, missingYears }: HolidayList = { items: [], missingYears: [] };
  for (let year = Number(startDate.slice(0, 4)); year <= Number(endDate.slice(0, 4)); year += 1) {
    const holidays = holidaySource.listHolidays(countryCode, year);
    if (holidays) items.push(...holidays.filter(({ date }) => startDate <= date && date <= endDate));
    else missingYears.push(year);
  }
  return { items, missingYears };
}

export function listUpcomingHolidays(context: UserContext, countryCode: string): HolidayList {
  const today = getLocalDate(context.clock.getNow().getTime(), context.actor.user.timeZone);
  return listHolidaysBetween(context, countryCode, today, addDays(today, LIMITS.maxHorizonDays));
}
