import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { ActionTile } from '../../../ui/action-tile';
import { Row } from '../../../ui/layout';

export function openBookingModal(bookingId: string, modal: 'edit' | 'reschedule' | 'add-participant' | 'cancel'): void {
  runIfOnline(() => router.push(`/bookings/${bookingId}/${modal}`));
}

/** The actions of an upcoming booking. */
export function ActionTiles({ bookingId, hasFreeSeat }: { bookingId: string; hasFreeSeat: boolean }): ReactNode {
  return (
    <Row gap="sm">
      <ActionTile label="Reschedule" icon={CalendarClock} onPress={() => openBookingModal(bookingId, 'reschedule')} />
      <ActionTile
        label={hasFreeSeat ? 'Add person' : 'No seats left'}
        icon={UserPlus}
        disabled={!hasFreeSeat}
        onPress={() => openBookingModal(bookingId, 'add-participant')}
      />
      <ActionTile
        label="Cancel"
        icon={CalendarX}
        color="danger"
        onPress={() => openBookingModal(bookingId, 'cancel')}
      />
    </Row>
  );
}
