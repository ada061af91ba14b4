import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BookingScreen } from '../../../features/bookings/detail/booking-screen';

export default function BookingRoute(): ReactNode {
  return <BookingScreen bookingId={useLocalSearchParams<{ id: string }>().id} />;
}
