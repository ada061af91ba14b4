import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { createHostWithMeetingType, createUser, listSlotTimes } from '../support/factories';
import { buildRanges, updateGlobalSchedule } from '../support/schedules';
import { createTestServer } from '../support/test-server';

const GOOD_FRIDAY = '2027-03-26';

async function listHolidays(countryCode, now) {
  const server = await createTestServer();
  const user = await createUser(server);
  server.clock.setNow(now);
  return user.call(endpoints.listHolidays, { params: { countryCode } });
}

test('the country list has both codes and the English name of about 200 countries', async () => {
  const user = await createUser(await createTestServer());

  const { items } = await user.call(endpoints.listHolidayCountries);

  expect(items.length).toBeGreaterThan(195);
  expect(items).toContainEqual({ alpha3: 'DEU', alpha2: 'DE', name: 'Germany' });
});

test('the upcoming holidays run from today for 365 days', async () => {
  const { items, missingYears } = await listHolidays('deu', '2027-12-26T12:00:00Z');

  expect(items.at(0)).toEqual({ date: '2027-12-26', name: 'Boxing Day' });
  expect(items.at(-1)).toEqual({ date: '2028-12-25', name: 'Christmas Day' });
  expect(missingYears).toEqual([]);
});

test('a year without data is reported as missing', async () => {
  expect(await listHolidays('DEU', '2090-06-01T12:00:00Z')).toEqual({ items: [], missingYears: [2090, 2091] });
});

test('a country without data has every year missing', async () => {
  expect(await listHolidays('ATA', '2027-06-01T12:00:00Z')).toEqual({ items: [], missingYears: [2027, 2028] });
});

test('a multi-day holiday that begins at sunset has each of its whole days', async () => {
  const { items } = await listHolidays('SAU', '2027-03-01T12:00:00Z');

  const marchDates = items.map(({ date }) => date).filter((date) => date.startsWith('2027-03'));
  expect(marchDates).toEqual(['2027-03-09', '2027-03-10', '2027-03-11', '2027-03-12']);
});

test('a path in place of a country code reads no file', async () => {
  const { holidaySource } = await createTestServer();

  expect(holidaySource.listHolidays('GBR/../DEU', 2027)).toBeUndefined();
});

test.each([
  ['a holiday has no slots', { holidayCountry: 'GBR' }, []],
  [
    'an override opens a holiday',
    { holidayCountry: 'GBR', overrides: [{ date: GOOD_FRIDAY, closed: false, ranges: buildRanges('14:00-15:00') }] },
    ['14:00'],
  ],
  ['a country without data closes nothing', { holidayCountry: 'ATA' }, ['09:00']],
])('%s', async (_title, changes, expectedTimes) => {
  const server = await createTestServer();
  const { host, meetingType } = await createHostWithMeetingType(server, { dailyHours: '09:00-10:00' });

  await updateGlobalSchedule(host, changes);

  expect(await listSlotTimes(server, meetingType, GOOD_FRIDAY)).toEqual(expectedTimes);
});
