import type { Booking } from '@repo/contracts';
import type { ReactNode } from 'react';
import { QueryView } from '../../../ui/query-view';
import { ModalScreen } from '../../../ui/stack-screen';
import { useBookingQuery } from '../queries';

interface BookingGateProps {
  bookingId: string;
  children: (booking: Booking) => ReactNode;
}

/** Loads the booking of a modal. A failed refetch keeps `children` mounted, and with them the typed input. */
export function BookingGate({ bookingId, children }: BookingGateProps): ReactNode {
  const query = useBookingQuery(bookingId);
  if (query.data) return children(query.data);
  return (
    <ModalScreen>
      <QueryView query={query}>{() => null}</QueryView>
    </ModalScreen>
  );
}
