import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BookingGate } from '../../../../../features/bookings/actions/booking-gate';
import { CancelScreen } from '../../../../../features/bookings/actions/cancel-screen';

export default function CancelRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingGate bookingId={id}>{(booking) => <CancelScreen booking={booking} />}</BookingGate>;
}
