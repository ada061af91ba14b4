export interface Holiday {
  date: string;
  name: string;
}

export interface HolidaySource {
  /** Returns undefined when the data has no such alpha-3 `countryCode` or `year`. */
  listHolidays: (countryCode: string, year: number) => Holiday[] | undefined;
}

export function createFileHolidaySource(_directoryUrl: URL): HolidaySource {
  return { listHolidays: () => undefined };
}
