import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BookingGate } from '../../../../../features/bookings/actions/booking-gate';
import { AddParticipantScreen } from '../../../../../features/bookings/actions/add-participant-screen';

export default function AddParticipantRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingGate bookingId={id}>{(booking) => <AddParticipantScreen booking={booking} />}</BookingGate>;
}
