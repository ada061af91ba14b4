import { addDays, convertToInstant, getLocalDate, getWeekday, MINUTE_MS, parseDate, parseTimeOfDay } from '@repo/time';

export const DEMO_TIME_ZONE = 'Europe/Berlin';

/** Returns the date `workdayOffset` working days from the first working day that is today or later. */
export function getWorkday(workdayOffset: number): string {
  const isWeekend = (date: string): boolean => getWeekday(date) % 6 === 0;
  let date = getLocalDate(Date.now(), DEMO_TIME_ZONE);
  while (isWeekend(date)) date = addDays(date, 1);
  for (let remainingCount = Math.abs(workdayOffset); remainingCount > 0;) {
    date = addDays(date, Math.sign(workdayOffset));
    if (!isWeekend(date)) remainingCount -= 1;
  }
  return date;
}

export function getWorkdayInstant(workdayOffset: number, time: string): string {
  const wallTime = parseDate(getWorkday(workdayOffset)) + parseTimeOfDay(time) * MINUTE_MS;
  return new Date(convertToInstant(wallTime, DEMO_TIME_ZONE)).toISOString();
}
