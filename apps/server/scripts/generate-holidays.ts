// Rewrites data/holidays for the current year and the next four.
import type { HolidayCountry } from '@repo/contracts';
import { addDays, DAY_MS, getWeekday } from '@repo/time';
import Holidays, { type HolidaysTypes } from 'date-holidays';
import isoCountries from 'i18n-iso-countries';
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import type { HolidayRecord } from '../src/adapters/holiday-source';

const YEAR_COUNT = 5;
const OUTPUT_DIRECTORY_URL = new URL('../data/holidays/', import.meta.url);

/** Returns no dates for a part-day holiday, and each date of a multi-day one. */
function listWholeDates({ date, start, end }: HolidaysTypes.Holiday): string[] {
  // `date` names the day, while `start` is the evening before for a holiday that begins at sunset.
  const [firstDate = '', startTime] = date.split(' ');
  const dayCount = Math.floor((end.getTime() - start.getTime()) / DAY_MS);
  const firstDayIndex = startTime === '00:00:00' ? 0 : 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, firstDayIndex + index));
}

function buildRecord(date: string, text: string): HolidayRecord {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return {
    date: { day, month, year, dayOfWeek: getWeekday(date) || 7 },
    name: [{ lang: 'en', text }],
    holidayType: 'public_holiday',
  };
}

/** Returns one record for each date, ascending. */
function listRecords(calendar: Holidays, year: number): HolidayRecord[] {
  const namesByDate = new Map<string, Set<string>>();
  // A multi-day holiday of the previous year can end in `year`.
  for (const holiday of [...calendar.getHolidays(year - 1, 'en'), ...calendar.getHolidays(year, 'en')]) {
    for (const date of listWholeDates(holiday)) namesByDate.set(date, new Set(namesByDate.get(date)).add(holiday.name));
  }
  return [...namesByDate]
    .sort(([firstDate], [secondDate]) => firstDate.localeCompare(secondDate))
    .map(([date, names]) => buildRecord(date, [...names].join(' / ')))
    .filter(({ date }) => date.year === year);
}

/** One element on each line keeps the diff of an update readable. */
function writeJsonArray(fileUrl: URL, elements: object[]): void {
  writeFileSync(fileUrl, `[\n${elements.map((element) => JSON.stringify(element)).join(',\n')}\n]\n`);
}

function writeCountry({ alpha2, alpha3 }: HolidayCountry, firstYear: number): void {
  const directoryUrl = new URL(`${alpha3}/`, OUTPUT_DIRECTORY_URL);
  rmSync(directoryUrl, { recursive: true, force: true });
  mkdirSync(directoryUrl, { recursive: true });
  // In UTC every whole day lasts DAY_MS.
  const calendar = new Holidays(alpha2, { types: ['public'], timezone: 'UTC' });
  for (let year = firstYear; year < firstYear + YEAR_COUNT; year += 1) {
    const records = listRecords(calendar, year);
    if (records.length > 0) writeJsonArray(new URL(`${year}.json`, directoryUrl), records);
  }
}

function listCountries(): HolidayCountry[] {
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  return Object.keys(new Holidays().getCountries())
    .flatMap((alpha2) => {
      const alpha3 = isoCountries.alpha2ToAlpha3(alpha2);
      return alpha3 ? { alpha3, alpha2, name: countryNames.of(alpha2) ?? alpha3 } : [];
    })
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

const countries = listCountries();
for (const country of countries) writeCountry(country, new Date().getUTCFullYear());
writeJsonArray(new URL('countries.json', OUTPUT_DIRECTORY_URL), countries);
copyFileSync(new URL('../LICENSE', import.meta.resolve('date-holidays')), new URL('LICENSE', OUTPUT_DIRECTORY_URL));
