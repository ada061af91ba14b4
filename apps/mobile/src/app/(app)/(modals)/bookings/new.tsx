import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewBookingScreen } from '../../../../features/bookings/actions/new-booking-screen';

export default function NewBookingRoute(): ReactNode {
  return <NewBookingScreen clientId={useLocalSearchParams<{ clientId?: string }>().clientId} />;
}
