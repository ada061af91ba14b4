import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BookingGate } from '../../../../../features/bookings/actions/booking-gate';
import { EditScreen } from '../../../../../features/bookings/actions/edit-screen';

export default function EditRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingGate bookingId={id}>{(booking) => <EditScreen booking={booking} />}</BookingGate>;
}
