import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BookingGate } from '../../../../../features/bookings/actions/booking-gate';
import { RescheduleScreen } from '../../../../../features/bookings/actions/reschedule-screen';

export default function RescheduleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingGate bookingId={id}>{(booking) => <RescheduleScreen booking={booking} />}</BookingGate>;
}
