import { addDays } from '@repo/time';

export const SAMPLE_FEED_URLS = {
  /** A working week in floating times, and an all-day trip. */
  work: 'https://calendar.example.com/work.ics',
  /** Busy from 14:00 to 15:00 UTC every day. */
  daily: 'https://calendar.example.com/daily.ics',
  /** The daily event, and two unreadable events. */
  skippedEvents: 'https://calendar.example.com/skipped-events.ics',
  loginPage: 'https://calendar.example.com/login.ics',
  truncated: 'https://calendar.example.com/truncated.ics',
};

/** Each entry of `events` holds the content lines of one VEVENT. */
export function buildCalendar(events: string[][]): string {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}

/** Maps each sample URL to its text. `today` is "YYYY-MM-DD". */
export function buildSampleFeeds(today: string): Map<string, string> {
  const formatDate = (dayCount: number): string => addDays(today, dayCount).replaceAll('-', '');
  const buildSeries = (uid: string, time: string, duration: string, rule: string): string[] => [
    `UID:${uid}`,
    `DTSTART:${formatDate(-7)}T${time}`,
    `DURATION:${duration}`,
    `RRULE:${rule}`,
  ];
  const dailyEvent = buildSeries('daily', '140000Z', 'PT1H', 'FREQ=DAILY');
  const workEvents = [
    buildSeries('stand-up', '093000', 'PT15M', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'),
    buildSeries('planning', '130000', 'PT90M', 'FREQ=WEEKLY;BYDAY=WE'),
    ['UID:dentist', `DTSTART:${formatDate(2)}T110000`, 'DURATION:PT1H'],
    ['UID:trip', `DTSTART;VALUE=DATE:${formatDate(17)}`, `DTEND;VALUE=DATE:${formatDate(19)}`],
  ];
  const unreadableEvents = [
    ['UID:no-date', 'DTSTART:TBD'],
    buildSeries('invalid-rule', '160000', 'PT1H', 'FREQ=FORTNIGHTLY'),
  ];
  return new Map([
    [SAMPLE_FEED_URLS.work, buildCalendar(workEvents)],
    [SAMPLE_FEED_URLS.daily, buildCalendar([dailyEvent])],
    [SAMPLE_FEED_URLS.skippedEvents, buildCalendar([dailyEvent, ...unreadableEvents])],
    [SAMPLE_FEED_URLS.loginPage, '<!doctype html><title>Sign in</title><form><input type="password"></form>'],
    [SAMPLE_FEED_URLS.truncated, buildCalendar(workEvents).slice(0, 200)],
  ]);
}
