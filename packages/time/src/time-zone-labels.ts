import englishCountryNames from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import zoneMetadata from 'moment-timezone/data/meta/latest.json' with { type: 'json' };
import { OTHER_CITIES } from './other-cities';
import { getUtcOffsetMin } from './time-zones';

export interface TimeZoneOption {
  timeZone: string;
  city: string;
  otherCities: string[];
  /** The names of the city's country, the usual one first. */
  countryNames: string[];
}

/** Browsers and phones still report these former IANA names. */
const RENAMED_CITIES: Record<string, string> = {
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh',
};

/** Zones whose first country in the IANA data differs from ISO 3166. */
const COUNTRY_CODE_OVERRIDES: Record<string, string> = { 'Europe/Simferopol': 'UA' };

export function getTimeZoneCity(timeZone: string): string {
  // The sign of an "Etc/GMT+5" name is the opposite of its offset.
  if (timeZone.startsWith('Etc/')) return getUtcOffsetMin(0, timeZone) === 0 ? 'UTC' : formatUtcOffset(0, timeZone);
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return RENAMED_CITIES[city] ?? city;
}

/** Formats the offset at `instant`: "GMT", "GMT+5:30", "GMT−5". */
export function formatUtcOffset(instant: number, timeZone: string): string {
  const offsetMin = getUtcOffsetMin(instant, timeZone);
  if (offsetMin === 0) return 'GMT';
  const minutes = Math.abs(offsetMin) % 60;
  const minutesSuffix = minutes === 0 ? '' : `:${minutes}`;
  return `GMT${offsetMin > 0 ? '+' : '−'}${Math.floor(Math.abs(offsetMin) / 60)}${minutesSuffix}`;
}

/** Formats a zone as "Berlin (GMT+1)". */
export function formatTimeZone(instant: number, timeZone: string): string {
  return `${getTimeZoneCity(timeZone)} (${formatUtcOffset(instant, timeZone)})`;
}

/** Lists the English names of an ISO 3166 alpha-2 country, the usual one first. */
export function listCountryNames(countryCode: string): string[] {
  const namesByCode: Record<string, string | string[]> = englishCountryNames.countries;
  return [namesByCode[countryCode] ?? []].flat();
}

/** Lists UTC and each inhabited zone, sorted by city. */
export function listTimeZoneOptions(): TimeZoneOption[] {
  const zones = [{ name: 'UTC', countries: [] }, ...Object.values(zoneMetadata.zones)];
  return zones
    .map(({ name, countries }) => ({
      timeZone: name,
      city: getTimeZoneCity(name),
      otherCities: OTHER_CITIES[name] ?? [],
      // The city's own country is first. The others share its clock, and each of them also has its own zone.
      countryNames: listCountryNames(COUNTRY_CODE_OVERRIDES[name] ?? countries[0] ?? ''),
    }))
    .sort((first, second) => (first.city < second.city ? -1 : 1));
}
