import { DAY_MS } from './durations';

// A "date" is "YYYY-MM-DD" and a "month" is "YYYY-MM"; neither has a time zone.
// A "wall time" is a local date and time, encoded as the epoch milliseconds of the same fields in UTC.

/** Returns the wall time of 00:00 on `date`. */
export function parseDate(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function getDateOfWallTime(wallTime: number): string {
  return new Date(wallTime).toISOString().slice(0, 10);
}

export function isValidDate(date: string): boolean {
  const wallTime = parseDate(date);
  return !Number.isNaN(wallTime) && getDateOfWallTime(wallTime) === date;
}

export function addDays(date: string, dayCount: number): string {
  return getDateOfWallTime(parseDate(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (parseDate(endDate) - parseDate(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(parseDate(date)).getUTCDay();
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(parseDate(`${month}-01`));
  return getMonth(getDateOfWallTime(firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount)));
}

/** Converts "HH:mm", up to "24:00", to minutes after midnight. */
export function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3, 5));
}

/** Lists the seven weekdays in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** Returns the rows of a month calendar. Cells outside `month` are null. */
export function buildMonthGrid(month: string, firstWeekday: number): (string | null)[][] {
  const firstDate = `${month}-01`;
  const dayCount = countDaysBetween(firstDate, `${addMonths(month, 1)}-01`);
  const leadingCellCount = (getWeekday(firstDate) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((leadingCellCount + dayCount) / 7) }, (_row, rowIndex) =>
    Array.from({ length: 7 }, (_cell, columnIndex) => {
      const dayIndex = rowIndex * 7 + columnIndex - leadingCellCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addDays(firstDate, dayIndex) : null;
    }),
  );
}
