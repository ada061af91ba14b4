import { bookingOffsetSchema, type BookingOffset } from '@repo/contracts';
import * as v from 'valibot';

/** An offset as the user enters it. */
export interface OffsetInput {
  direction: 'earlier' | 'later';
  amountText: string;
  unit: 'minutes' | 'hours' | 'days';
}

export function parseOffsetInput({ direction, amountText, unit }: OffsetInput): {
  offset?: BookingOffset;
  error?: string;
} {
  // A typed sign would contradict `direction`, and "1,5" or "1.5" is no whole number.
  if (!/^\d*$/.test(amountText.trim())) return { error: 'Enter a whole number, such as 45.' };
  const amount = Number(amountText) * (direction === 'later' ? 1 : -1);
  const result = v.safeParse(
    bookingOffsetSchema,
    unit === 'hours' ? { amount: amount * 60, unit: 'minutes' } : { amount, unit },
  );
  return result.success ? { offset: result.output } : { error: result.issues[0].message };
}
