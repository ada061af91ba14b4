import { describe, expect, test } from 'vitest';
import { buildCalendar } from '../../dev/sample-feeds';
import { parseBusyIntervals } from '../../src/features/calendar-feeds/parse-busy-intervals';

const MEETING = ['DTSTART:20270209T140000Z', 'DTEND:20270209T150000Z'];
const MEETING_INTERVAL = '02-09T14:00/02-09T15:00';
const DAILY_SERIES = ['UID:series', ...MEETING, 'RRULE:FREQ=DAILY;COUNT=3'];

/** Parses the year 2027 for a user in Berlin. Intervals are "MM-DDTHH:mm/MM-DDTHH:mm" in UTC. */
function parseText(icsText, options) {
  const queryInterval = { start: Date.parse('2027-01-01'), end: Date.parse('2028-01-01') };
  const result = parseBusyIntervals({ icsText, timeZone: 'Europe/Berlin', queryInterval, ...options });
  const formatInstant = (instant) => new Date(instant).toISOString().slice(5, 16);
  return { ...result, intervals: result.intervals.map(({ start, end }) => [start, end].map(formatInstant).join('/')) };
}

const listIntervals = (...events) => parseText(buildCalendar(events)).intervals;
const listStarts = (...events) => listIntervals(...events).map((interval) => interval.split('/')[0]);

describe('single events', () => {
  test('overlapping events are sorted and merged', () => {
    expect(listIntervals(['DTSTART:20270209T143000Z', 'DURATION:PT1H'], MEETING)).toEqual(['02-09T14:00/02-09T15:30']);
  });

  test('an event is clipped to queryInterval', () => {
    expect(listIntervals(['DTSTART:20261201T000000Z', 'DTEND:20270102T100000Z'])).toEqual(['01-01T00:00/01-02T10:00']);
  });

  test.each(['TRANSP:TRANSPARENT', 'STATUS:CANCELLED', 'X-MICROSOFT-CDO-BUSYSTATUS:FREE'])('%s is free', (line) => {
    expect(listIntervals([...MEETING, line])).toEqual([]);
  });

  test('a tentative event is busy', () => {
    expect(listIntervals([...MEETING, 'STATUS:TENTATIVE'])).toEqual([MEETING_INTERVAL]);
  });

  test('a timed event of zero length blocks nothing', () => {
    expect(listIntervals(['DTSTART:20270209T140000Z', 'DTEND:20270209T140000Z'])).toEqual([]);
  });

  test("an all-day event whose DTEND equals its DTSTART blocks that day in the user's zone", () => {
    const event = ['DTSTART;VALUE=DATE:20270328', 'DTEND;VALUE=DATE:20270328'];
    expect(listIntervals(event)).toEqual(['03-27T23:00/03-28T22:00']);
  });

  test("an alarm's DURATION is not the event's", () => {
    const alarm = ['BEGIN:VALARM', 'DURATION:PT5M', 'END:VALARM'];
    expect(listIntervals(['DTSTART:20270209T140000Z', ...alarm, 'DURATION:PT1H'])).toEqual([MEETING_INTERVAL]);
  });

  test('an event in ignoredUids blocks nothing', () => {
    expect(parseText(buildCalendar([['UID:own', ...MEETING]]), { ignoredUids: ['own'] }).intervals).toEqual([]);
  });

  test('the highest SEQUENCE of a UID wins', () => {
    const outdatedEvent = ['UID:a', 'SEQUENCE:1', 'DTSTART:20270208T090000Z', 'DURATION:PT1H'];
    expect(listIntervals(['UID:a', 'SEQUENCE:2', ...MEETING], outdatedEvent)).toEqual([MEETING_INTERVAL]);
  });
});

describe('time zones', () => {
  test.each([
    ['', '07-06T08:00'],
    [';TZID=America/New_York', '07-06T14:00'],
    [';TZID=/mozilla.org/20050126_1/America/New_York', '07-06T14:00'],
    [';TZID=India Standard Time', '07-06T04:30'],
    [';TZID="(UTC-08:00) Pacific Time (US & Canada)"', '07-06T17:00'],
    [';TZID="(UTC-07:00) La Paz, Mazatlan"', '07-06T17:00'],
  ])('10:00 in "DTSTART%s" without a VTIMEZONE is %s', (parameters, expectedStart) => {
    expect(listStarts([`DTSTART${parameters}:20270706T100000`, 'DURATION:PT1H'])).toEqual([expectedStart]);
  });

  test.each([
    ['Office', '07-06T07:00'],
    ['Asia/Tokyo', '07-06T01:00'],
  ])('a VTIMEZONE applies unless its TZID is an IANA name: %s', (tzid, expectedStart) => {
    const observance = 'BEGIN:STANDARD\nDTSTART:19700101T000000\nTZOFFSETFROM:+0300\nTZOFFSETTO:+0300\nEND:STANDARD';
    const icsText = buildCalendar([[`DTSTART;TZID=${tzid}:20270706T100000`, 'DURATION:PT1H']]).replace(
      'END:VCALENDAR',
      `BEGIN:VTIMEZONE\nTZID:${tzid}\n${observance}\nEND:VTIMEZONE\nEND:VCALENDAR`,
    );
    expect(parseText(icsText).intervals[0].split('/')[0]).toBe(expectedStart);
  });

  test.each([
    ['20270328T023000', '03-28T01:30'],
    ['20270328T030000', '03-28T01:00'],
    ['20271031T023000', '10-31T00:30'],
    ['20271031T030000', '10-31T02:00'],
  ])('%s at a DST change of a VTIMEZONE is %s', (time, expectedStart) => {
    const icsText = `BEGIN:VCALENDAR
BEGIN:VTIMEZONE\nTZID:Office
BEGIN:DAYLIGHT\nDTSTART:20270328T020000\nTZOFFSETFROM:+0100\nTZOFFSETTO:+0200\nEND:DAYLIGHT
BEGIN:STANDARD\nDTSTART:20261025T030000\nRRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10
TZOFFSETFROM:+0200\nTZOFFSETTO:+0100\nEND:STANDARD
END:VTIMEZONE
BEGIN:VEVENT\nDTSTART;TZID=Office:${time}\nDURATION:PT1H\nEND:VEVENT
END:VCALENDAR`;
    expect(parseText(icsText).intervals[0].split('/')[0]).toBe(expectedStart);
  });
});

describe('recurrence', () => {
  test('an old series keeps its wall time across DST, through UNTIL', () => {
    const rule = 'RRULE:FREQ=MONTHLY;BYDAY=1MO;UNTIL=20270405T080000Z';
    const series = ['DTSTART;TZID=Europe/Berlin:20100104T100000', 'DURATION:PT1H', rule];
    expect(listStarts(series)).toEqual(['01-04T09:00', '02-01T09:00', '03-01T09:00', '04-05T08:00']);
  });

  test('an UNTIL date includes that whole day', () => {
    expect(listStarts([...MEETING, 'RRULE:FREQ=DAILY;UNTIL=20270210'])).toEqual(['02-09T14:00', '02-10T14:00']);
  });

  test.each(['20270210', '20270209T230000Z', '20270210T225959Z', '20270210T235959Z', '20270210T050000Z'])(
    'an all-day series with UNTIL=%s ends with 10 February',
    (until) => {
      const series = ['DTSTART;VALUE=DATE:20270209', `RRULE:FREQ=DAILY;UNTIL=${until}`];
      expect(listIntervals(series)).toEqual(['02-08T23:00/02-10T23:00']);
    },
  );

  test.each(['EXDATE:20270210T140000Z', 'EXDATE;TZID=Asia/Tokyo:20270210T230000', 'EXDATE;VALUE=DATE:20270210'])(
    '%s removes one occurrence',
    (line) => {
      expect(listStarts([...DAILY_SERIES, line])).toEqual(['02-09T14:00', '02-11T14:00']);
    },
  );

  test('RDATE adds starts and periods', () => {
    expect(listIntervals([...MEETING, 'RDATE:20270301T090000Z', 'RDATE;VALUE=PERIOD:20270302T090000Z/PT3H'])).toEqual([
      MEETING_INTERVAL,
      '03-01T09:00/03-01T10:00',
      '03-02T09:00/03-02T12:00',
    ]);
  });

  test('RECURRENCE-ID moves one occurrence', () => {
    const override = ['UID:series', 'RECURRENCE-ID:20270210T140000Z', 'DTSTART:20270210T090000Z', 'DURATION:PT1H'];
    expect(listStarts(override, DAILY_SERIES)).toEqual(['02-09T14:00', '02-10T09:00', '02-11T14:00']);
  });

  test('an override affects only the series with its UID', () => {
    const cancellation = ['UID:other', 'RECURRENCE-ID:20270210T140000Z', 'STATUS:CANCELLED'];
    expect(listStarts(DAILY_SERIES, cancellation)).toEqual(['02-09T14:00', '02-10T14:00', '02-11T14:00']);
  });

  test('RANGE=THISANDFUTURE moves later occurrences too', () => {
    const recurrenceId = 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270210T140000Z';
    const override = ['UID:series', recurrenceId, 'DTSTART:20270210T090000Z', 'DURATION:PT1H'];
    expect(listStarts(DAILY_SERIES, override)).toEqual(['02-09T14:00', '02-10T09:00', '02-11T09:00']);
  });

  test('a rule that never matches blocks its DTSTART and leaves other events intact', () => {
    const series = ['DTSTART:20270105T090000Z', 'DURATION:PT1H', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'];
    expect(listStarts(series, MEETING)).toEqual(['01-05T09:00', '02-09T14:00']);
  });
});

describe('malformed input', () => {
  test.each([
    ['no DTSTART', ['SUMMARY:Lunch']],
    ['an impossible date', ['DTSTART:20270230T100000Z', 'DURATION:PT1H']],
    ['DTEND before DTSTART', ['DTSTART:20270301T100000Z', 'DTEND:20270301T090000Z']],
    ['an unknown TZID', ['DTSTART;TZID=Office:20270301T100000', 'DURATION:PT1H']],
    ['an invalid rule', ['DTSTART:20270301T100000Z', 'DURATION:PT1H', 'RRULE:FREQ=FORTNIGHTLY']],
    ['a rule for every second', ['DTSTART:20270301T100000Z', 'DURATION:PT1S', 'RRULE:FREQ=SECONDLY']],
  ])('an event with %s is skipped and counted', (_description, event) => {
    expect(parseText(buildCalendar([event, MEETING]))).toEqual({ intervals: [MEETING_INTERVAL], skippedEventCount: 1 });
  });

  test.each([
    ['LF line ends', (text) => text.replaceAll('\r\n', '\n')],
    ['CR line ends', (text) => text.replaceAll('\r\n', '\r')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['lower case', (text) => text.toLowerCase()],
    ['trailing spaces', (text) => text.replaceAll('\r\n', '  \r\n')],
    ['a folded line', (text) => text.replace('DTSTART:2027', 'DTSTART:20\r\n 27')],
    ['a raw line break in a text value', (text) => text.replace('DTEND', 'LOCATION:1 Road\r\nTown\r\nDTEND')],
  ])('a feed with %s gives the same result', (_description, transformText) => {
    expect(parseText(transformText(buildCalendar([MEETING]))).intervals).toEqual([MEETING_INTERVAL]);
  });

  test.each([
    ['a login page', '<!doctype html><title>Sign in</title>', 'not_a_calendar'],
    ['an empty response', '', 'not_a_calendar'],
    ['a feed cut off after an event', buildCalendar([MEETING]).replace('END:VCALENDAR', ''), 'truncated'],
  ])('%s is an error, not an empty calendar', (_description, icsText, code) => {
    expect(() => parseText(icsText)).toThrow(expect.objectContaining({ code }));
  });
});
