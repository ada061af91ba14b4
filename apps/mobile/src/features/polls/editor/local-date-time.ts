import { convertToInstant, convertToWallTime, MINUTE_MS, parseDate, parseTimeOfDay } from '@repo/time';

/** "YYYY-MM-DD" and "HH:mm", as the native pickers take them. */
export interface LocalDateTime {
  date: string;
  time: string;
}

export function convertToLocalDateTime(isoInstant: string, timeZone: string): LocalDateTime {
  const wallText = new Date(convertToWallTime(Date.parse(isoInstant), timeZone)).toISOString();
  return { date: wallText.slice(0, 10), time: wallText.slice(11, 16) };
}

export function convertToIsoInstant({ date, time }: LocalDateTime, timeZone: string): string {
  return new Date(convertToInstant(parseDate(date) + parseTimeOfDay(time) * MINUTE_MS, timeZone)).toISOString();
}
