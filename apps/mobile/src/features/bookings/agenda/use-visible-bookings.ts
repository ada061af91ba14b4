import type { Booking, BookingFilter } from '@repo/contracts';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useNow } from '../../../ui/use-now';
import { dropEndedBookings, mergeCancelledBookings } from './agenda-bookings';
import { useKeyedState } from './use-keyed-state';

const NO_BOOKINGS: Booking[] = [];

interface VisibleBookings {
  visibleBookings: Booking[];
  /** Keeps `bookings` in view, marked as cancelled, until they are cleared, `listKey` changes or the screen blurs. */
  keepCancelledBookings: (bookings: Booking[]) => void;
  clearCancelledBookings: () => void;
}

export function useVisibleBookings(listKey: string, filter: BookingFilter, bookings = NO_BOOKINGS): VisibleBookings {
  const now = useNow();
  const [cancelledBookings, setCancelledBookings] = useKeyedState(listKey, NO_BOOKINGS);
  const clearCancelledBookings = useCallback(() => setCancelledBookings(NO_BOOKINGS), [setCancelledBookings]);
  useFocusEffect(useCallback(() => clearCancelledBookings, [clearCancelledBookings]));

  const mergedBookings = useMemo(
    () => mergeCancelledBookings(bookings, cancelledBookings),
    [bookings, cancelledBookings],
  );
  const visibleBookings = useMemo(
    () => (filter === 'upcoming' ? dropEndedBookings(mergedBookings, now) : bookings),
    [filter, bookings, mergedBookings, now],
  );

  return {
    visibleBookings,
    keepCancelledBookings: (addedBookings) =>
      setCancelledBookings((keptBookings) => [...keptBookings, ...addedBookings]),
    clearCancelledBookings,
  };
}
