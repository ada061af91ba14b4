import type { Booking } from '@repo/contracts';
import type { ReactNode } from 'react';
import { PendingModalScreen } from '../../../ui/pending-modal-screen';
import { useBookingQuery } from '../queries';

interface BookingGateProps {
  bookingId: string;
  children: (booking: Booking) => ReactNode;
}

/** Loads the booking of a modal. A failed refetch keeps `children` mounted, and with them the typed input. */
export function BookingGate({ bookingId, children }: BookingGateProps): ReactNode {
  const query = useBookingQuery(bookingId);
  return query.data ? children(query.data) : <PendingModalScreen query={query} />;
}
