import { expect, test } from 'vitest';
import {
  addMonths,
  buildMonthGrid,
  convertToInstant,
  createTimeFormatter,
  findTimeZone,
  formatDuration,
  formatTimeZone,
  isValidDate,
  listTimeZoneOptions,
} from '../src';

const convertBerlinWallTime = (wallTime) =>
  new Date(convertToInstant(Date.parse(`${wallTime}Z`), 'Europe/Berlin')).toISOString();

test('a wall time in a DST gap moves forward', () => {
  expect(convertBerlinWallTime('2027-03-28T02:30')).toBe('2027-03-28T01:30:00.000Z');
});

test('a wall time in a DST overlap resolves to its first occurrence', () => {
  expect(convertBerlinWallTime('2027-10-31T02:30')).toBe('2027-10-31T00:30:00.000Z');
});

test('the two times of a DST overlap get distinct labels', () => {
  const { formatTime } = createTimeFormatter({ timeZone: 'Europe/Berlin' });

  const labels = ['00:30', '01:30', '02:30'].map((time) => formatTime(Date.parse(`2027-10-31T${time}Z`)));

  expect(labels).toEqual(['02:30 GMT+2', '02:30 GMT+1', '03:30']);
});

test('the 12-hour clock shows midnight as 12:00 am', () => {
  expect(createTimeFormatter({ timeZone: 'UTC', uses24HourClock: false }).formatTime(0)).toBe('12:00 am');
});

test.each([
  [' europe/KYIV ', 'Europe/Kyiv'],
  ['Asia/Calcutta', 'Asia/Calcutta'],
  ['Mars/Olympus', undefined],
  ['constructor', undefined],
])('findTimeZone(%j) returns %j', (name, expected) => {
  expect(findTimeZone(name)).toBe(expected);
});

test.each([
  ['Asia/Calcutta', 'Kolkata (GMT+5:30)'],
  ['America/New_York', 'New York (GMT−5)'],
])('%s is labelled %s', (timeZone, expected) => {
  expect(formatTimeZone(Date.parse('2027-02-09'), timeZone)).toBe(expected);
});

test.each([
  ['Tokyo', 'Japan'],
  ['Toronto', 'Canada'],
  ['Singapore', 'Singapore'],
])('the time zone option %s has the country of its own city, %s', (cityName, expectedCountry) => {
  expect(listTimeZoneOptions().find(({ city }) => city === cityName).countryNames).toEqual([expectedCountry]);
});

test.each([
  ['San Francisco', 'America/Los_Angeles'],
  ['Mumbai', 'Asia/Kolkata'],
  ['Beijing', 'Asia/Shanghai'],
])('%s is listed under %s', (city, expectedTimeZone) => {
  expect(listTimeZoneOptions().find(({ otherCities }) => otherCities.includes(city)).timeZone).toBe(expectedTimeZone);
});

test('a date that does not exist is invalid', () => {
  expect(isValidDate('2027-02-30')).toBe(false);
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-12', 1)).toBe('2028-01');
});

test('a month grid starts on firstWeekday', () => {
  expect(buildMonthGrid('2027-03', 0)[0].slice(0, 2)).toEqual([null, '2027-03-01']);
});

test.each([
  [90, '90 min'],
  [150, '2 h 30 min'],
  [240, '4 hours'],
  [1440, '1 day'],
])('%i minutes are formatted as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});
