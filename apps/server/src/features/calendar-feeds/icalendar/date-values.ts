import { DAY_MS, SECOND_MS } from '@repo/time';
import ICAL from 'ical.js';
import { convertToZoneWallTime, UTC_ZONE, type Zone } from './time-zones';

/** A DATE or DATE-TIME value. */
export interface DateValue {
  wallTime: number;
  zone: Zone;
  isDate: boolean;
}

/** `wallMs` is added on the clock, so a day can last 23 or 25 hours. `exactMs` is elapsed time. */
export interface EventDuration {
  wallMs: number;
  exactMs: number;
}

const DATE_VALUE_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-4]):?([0-5]\d):?([0-5]\d|60)?)?(Z)?$/i;

/** `zone` applies unless `text` is a UTC time. */
export function parseDateValue(text: string, zone: Zone): DateValue {
  const [, year, month, day, hour, minute = 0, second = 0, utcSuffix] = DATE_VALUE_PATTERN.exec(text.trim()) ?? [];
  const midnight = Date.UTC(Number(year), Number(month) - 1, Number(day));
  const wallTime = midnight + ((Number(hour ?? 0) * 60 + Number(minute)) * 60 + Number(second)) * SECOND_MS;
  // Date.UTC carries an impossible day or month into another month.
  if (new Date(midnight).getUTCMonth() !== Number(month) - 1)
    throw new RangeError(`text must be a DATE or DATE-TIME, received ${text}`);
  const isDate = hour === undefined;
  return { wallTime, zone: utcSuffix && !isDate ? UTC_ZONE : zone, isDate };
}

export function parseDuration(text: string): EventDuration {
  const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(text.toUpperCase());
  if (isNegative) throw new RangeError(`DURATION must not be negative, received ${text}`);
  return { wallMs: (weeks * 7 + days) * DAY_MS, exactMs: ((hours * 60 + minutes) * 60 + seconds) * SECOND_MS };
}

export function getInstant({ wallTime, zone }: DateValue): number {
  return zone.convertToInstant(wallTime);
}

export function measureDuration(start: DateValue, end: DateValue): EventDuration {
  const duration =
    start.isDate && end.isDate
      ? { wallMs: end.wallTime - start.wallTime, exactMs: 0 }
      : { wallMs: 0, exactMs: getInstant(end) - getInstant(start) };
  if (duration.wallMs + duration.exactMs < 0) throw new RangeError('DTEND must not be before DTSTART');
  return duration;
}

function truncateToDay(wallTime: number): number {
  return Math.floor(wallTime / DAY_MS) * DAY_MS;
}

/** Returns the wall time, in the zone of `seriesStart`, of the occurrence that `value` refers to. */
export function convertToSeriesWallTime(value: DateValue, seriesStart: DateValue): number {
  if (seriesStart.isDate) {
    if (value.zone !== UTC_ZONE || value.wallTime % DAY_MS === 0) return truncateToDay(value.wallTime);
    // Exchange writes a date as the calendar's midnight in UTC. That zone is unknown, so the nearest midnight is taken.
    return truncateToDay(convertToZoneWallTime(value.wallTime, seriesStart.zone) + DAY_MS / 2);
  }
  if (value.isDate) return value.wallTime + (seriesStart.wallTime - truncateToDay(seriesStart.wallTime));
  return value.zone === seriesStart.zone ? value.wallTime : convertToZoneWallTime(getInstant(value), seriesStart.zone);
}
