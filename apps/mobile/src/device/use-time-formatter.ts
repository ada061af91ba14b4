import { createTimeFormatter, type TimeFormatter } from '@repo/time';
import { useMemo } from 'react';
import { useDeviceServices } from './device-services';

/** Formats times in `timeZone`, with the device's locale and clock. `timeZone` defaults to the device's. */
export function useTimeFormatter(timeZone?: string): TimeFormatter {
  const { locale, uses24HourClock, timeZone: deviceTimeZone } = useDeviceServices().getLocale();
  return useMemo(
    () => createTimeFormatter({ locale, uses24HourClock, timeZone: timeZone ?? deviceTimeZone }),
    [locale, uses24HourClock, timeZone, deviceTimeZone],
  );
}
