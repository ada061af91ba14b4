import type { HolidayCountry } from '@repo/contracts';
import { getDateOfWallTime } from '@repo/time';
import { existsSync, readFileSync } from 'node:fs';

export interface Holiday {
  date: string;
  name: string;
}

export interface HolidaySource {
  listCountries: () => HolidayCountry[];
  /** Returns undefined when the data has no such alpha-3 `countryCode` or `year`. */
  listHolidays: (countryCode: string, year: number) => Holiday[] | undefined;
}

/** An element of `<alpha-3>/<year>.json`. */
export interface HolidayRecord {
  /** `dayOfWeek` runs from 1 for Monday to 7 for Sunday. */
  date: { day: number; month: number; year: number; dayOfWeek: number };
  name: [{ lang: string; text: string }];
  holidayType: 'public_holiday';
}

function readJsonFile(fileUrl: URL): unknown {
  return JSON.parse(readFileSync(fileUrl, 'utf8'));
}

function convertRecord({ date: { year, month, day }, name: [{ text }] }: HolidayRecord): Holiday {
  return { date: getDateOfWallTime(Date.UTC(year, month - 1, day)), name: text };
}

/** Reads each file under `directoryUrl` once, on first use. */
export function createFileHolidaySource(directoryUrl: URL): HolidaySource {
  const countries = readJsonFile(new URL('countries.json', directoryUrl)) as HolidayCountry[];
  const countryCodes = new Set(countries.map(({ alpha3 }) => alpha3));
  const holidaysByPath = new Map<string, Holiday[]>();

  function listHolidays(countryCode: string, year: number): Holiday[] | undefined {
    // Only a countryCode from countries.json becomes part of a path.
    if (!countryCodes.has(countryCode)) return undefined;
    const path = `${countryCode}/${year}.json`;
    const fileUrl = new URL(path, directoryUrl);
    if (!holidaysByPath.has(path) && existsSync(fileUrl))
      holidaysByPath.set(path, (readJsonFile(fileUrl) as HolidayRecord[]).map(convertRecord));
    return holidaysByPath.get(path);
  }

  return { listCountries: () => countries, listHolidays };
}
