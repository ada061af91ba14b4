import { MINUTE_MS } from '@repo/time';
import type { DateTimePickerProps } from '../device-services';

// The native pickers take a `Date` and show it in the device's zone. These functions convert between
// that and values without a zone: a date is placed at local noon, and a time on a day without a DST change.

const TIME_REFERENCE_DATE = '2019-01-15';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function convertToLocalNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

/** A date outside the limits moves to the nearest limit, which is what the picker shows. */
export function buildPickerDates({ mode, value, minimumDate, maximumDate }: DateTimePickerProps): PickerDates {
  if (mode === 'time') return { value: new Date(`${TIME_REFERENCE_DATE}T${value}:00`) };
  let date = value;
  if (minimumDate && date < minimumDate) date = minimumDate;
  if (maximumDate && date > maximumDate) date = maximumDate;
  return {
    value: convertToLocalNoon(date),
    minimumDate: minimumDate ? convertToLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? convertToLocalNoon(maximumDate) : undefined,
  };
}

export function formatPickerValue(mode: DateTimePickerProps['mode'], date: Date): string {
  const localIsoText = new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).toISOString();
  return mode === 'date' ? localIsoText.slice(0, 10) : localIsoText.slice(11, 16);
}
