import { normalizeSearchText } from '@repo/contracts';
import { listCountryNames } from '@repo/time';
import { getCountries, getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

export interface PhoneCountry {
  /** ISO 3166 alpha-2. */
  countryCode: string;
  name: string;
  /** "+44" */
  callingCode: string;
  searchText: string;
}

/** "+1 212 555 0142" */
export function formatPhoneNumber(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
}

/** Lists the countries that have both a calling code and an ISO name, sorted by name. */
export function listPhoneCountries(): PhoneCountry[] {
  return getCountries()
    .flatMap((countryCode) => {
      const names = listCountryNames(countryCode);
      const callingCode = `+${getCountryCallingCode(countryCode)}`;
      const searchText = normalizeSearchText([...names, countryCode, callingCode].join(' '));
      return names[0] ? [{ countryCode, name: names[0], callingCode, searchText }] : [];
    })
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}
