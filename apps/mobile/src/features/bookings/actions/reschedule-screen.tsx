import { endpoints, type Booking } from '@repo/contracts';
import { getTimeZoneCity } from '@repo/time';
import type { ReactNode } from 'react';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { SlotPicker } from '../../slots/slot-picker';
import { useSlotSelection } from '../../slots/use-slot-selection';
import { findForeignCity } from '../booking-labels';
import { useBookingMutation } from '../mutations';
import { describeEmailRecipients } from '../participant-labels';
import { ActionScreen } from './action-screen';

export function RescheduleScreen({ booking }: { booking: Booking }): ReactNode {
  const { id, version, participants } = booking;
  const { timeZone, formatDateTime } = useViewerTimeFormatter();
  const currentStart = Date.parse(booking.start);
  const selection = useSlotSelection({ endpoint: endpoints.listRescheduleSlots, id, initialInstant: currentStart });
  const reschedule = useBookingMutation(endpoints.rescheduleBooking);
  const { slot } = selection;
  const foreignParticipant = participants.find((person) => findForeignCity(currentStart, person.timeZone, timeZone));

  function moveBooking(): void {
    if (!slot) return;
    reschedule.mutate(
      { params: { id }, body: { start: slot.start, version } },
      { onSuccess: ({ start }) => showToast({ title: `Moved to ${formatDateTime(Date.parse(start))}` }) },
    );
  }

  return (
    <ActionScreen
      title="Reschedule"
      mutation={reschedule}
      button={{
        label: slot ? `Move to ${formatDateTime(Date.parse(slot.start))}` : 'Pick a new time',
        disabled: !slot,
        onPress: moveBooking,
      }}
      effect={describeEmailRecipients(participants)}
    >
      <Text size="small" color="textMuted" isCentered>
        Now {formatDateTime(currentStart)} · times in {getTimeZoneCity(timeZone)}
      </Text>
      <SlotPicker
        selection={selection}
        meetingTypeId={booking.meetingTypeId}
        participant={foreignParticipant ?? participants[0]}
      />
    </ActionScreen>
  );
}
