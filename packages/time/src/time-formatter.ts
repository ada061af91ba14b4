import { addDays, parseDate, parseTimeOfDay } from './calendar-dates';
import { MINUTE_MS } from './durations';
import { formatUtcOffset } from './time-zone-labels';
import { convertToWallTime, getLocalDate, isInDstOverlap } from './time-zones';

/** The examples are for the en-GB locale. */
const DATE_STYLES = {
  /** Tuesday */
  weekday: { weekday: 'long' },
  /** Tue */
  shortWeekday: { weekday: 'short' },
  /** 9 Mar */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 9 Mar 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Tue 9 Mar */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday, 9 March 2027 */
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** March 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

interface TimeFormatOptions {
  timeZone: string;
  locale?: string;
  uses24HourClock?: boolean;
}

export interface TimeFormatter {
  timeZone: string;
  /** "16:30". A time in a DST overlap carries its offset: "02:30 GMT+2". */
  formatTime: (instant: number) => string;
  /** "16:30 – 17:15" */
  formatTimeRange: (start: number, end: number) => string;
  /** Formats a schedule's "HH:mm" value. */
  formatTimeOfDay: (timeOfDay: string) => string;
  /** Formats a "YYYY-MM-DD" value. */
  formatDate: (date: string, style?: DateStyle) => string;
  /** Formats the local date of `instant`. */
  formatDay: (instant: number, style?: DateStyle) => string;
  /** "Tue 9 Mar, 16:30" */
  formatDateTime: (instant: number, style?: DateStyle) => string;
  /** Formats a weekday index, where 0 is Sunday. */
  formatWeekday: (weekday: number, style?: 'weekday' | 'shortWeekday') => string;
}

const A_SUNDAY = '2023-01-01';
const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(locale: string, style: DateStyle): Intl.DateTimeFormat {
  const cacheKey = `${locale}/${style}`;
  const format =
    dateFormatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormatCache.set(cacheKey, format);
  return format;
}

function formatWallClock(wallTime: number, uses24HourClock: boolean): string {
  const hours = new Date(wallTime).getUTCHours();
  const minutes = String(new Date(wallTime).getUTCMinutes()).padStart(2, '0');
  if (uses24HourClock) return `${String(hours).padStart(2, '0')}:${minutes}`;
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'am' : 'pm'}`;
}

export function createTimeFormatter({
  timeZone,
  locale = 'en-GB',
  uses24HourClock = true,
}: TimeFormatOptions): TimeFormatter {
  function formatTime(instant: number): string {
    const time = formatWallClock(convertToWallTime(instant, timeZone), uses24HourClock);
    return isInDstOverlap(instant, timeZone) ? `${time} ${formatUtcOffset(instant, timeZone)}` : time;
  }

  function formatTimeOfDay(timeOfDay: string): string {
    if (uses24HourClock) return timeOfDay;
    return formatWallClock(parseTimeOfDay(timeOfDay) * MINUTE_MS, false);
  }

  function formatDate(date: string, style: DateStyle = 'short'): string {
    return getDateFormat(locale, style).format(parseDate(date));
  }

  function formatDay(instant: number, style?: DateStyle): string {
    return formatDate(getLocalDate(instant, timeZone), style);
  }

  return {
    timeZone,
    formatTime,
    formatTimeOfDay,
    formatDate,
    formatDay,
    formatTimeRange: (start, end) => `${formatTime(start)} – ${formatTime(end)}`,
    formatDateTime: (instant, style) => `${formatDay(instant, style)}, ${formatTime(instant)}`,
    formatWeekday: (weekday, style = 'shortWeekday') => formatDate(addDays(A_SUNDAY, weekday), style),
  };
}
