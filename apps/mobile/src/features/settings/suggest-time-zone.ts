import { findTimeZone, formatTimeZone } from '@repo/time';

/** Returns `deviceTimeZone` when its city or offset differs from the profile's. Two names of one zone do not differ. */
export function suggestTimeZone(now: number, profileTimeZone: string, deviceTimeZone: string): string | undefined {
  const suggestion = findTimeZone(deviceTimeZone);
  if (!suggestion) return undefined;
  const currentLabel = formatTimeZone(now, findTimeZone(profileTimeZone) ?? profileTimeZone);
  return formatTimeZone(now, suggestion) === currentLabel ? undefined : suggestion;
}
