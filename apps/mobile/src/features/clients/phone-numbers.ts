import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** "+1 212 555 0142" */
export function formatPhoneNumber(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
}
