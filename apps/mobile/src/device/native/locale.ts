import { findTimeZone, SECOND_MS } from '@repo/time';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../device-services';

const FALLBACK_LOCALE = 'en-GB';
const MAX_AGE_MS = SECOND_MS;

/** Returns a tag that `Intl` accepts and that formats Gregorian dates, which the month grid and the API use. */
function normalizeLanguageTag(languageTag: string): string {
  const tagWithoutExtensions = languageTag.replace(/-[a-z]-.*$/i, '');
  try {
    const { calendar } = new Intl.DateTimeFormat(tagWithoutExtensions).resolvedOptions();
    return calendar === 'gregory' ? tagWithoutExtensions : `${tagWithoutExtensions}-u-ca-gregory`;
  } catch {
    return FALLBACK_LOCALE;
  }
}

function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    locale: normalizeLanguageTag(languageTag),
    timeZone: findTimeZone(timeZone ?? '') ?? 'UTC',
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    // A region can also be a numeric area, such as 419 for Latin America.
    countryCode: regionCode?.length === 2 ? regionCode : undefined,
  };
}

/** Every list row reads the locale, so the two synchronous native calls are cached for `MAX_AGE_MS`. */
export function createLocaleGetter(): () => DeviceLocale {
  let cache: { locale: DeviceLocale; expiresAt: number } | undefined;
  return () => {
    const now = performance.now();
    if (!cache || now >= cache.expiresAt) cache = { locale: readDeviceLocale(), expiresAt: now + MAX_AGE_MS };
    return cache.locale;
  };
}
