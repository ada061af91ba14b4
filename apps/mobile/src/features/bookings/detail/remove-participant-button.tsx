import { endpoints, type Participant } from '@repo/contracts';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { useDeviceServices } from '../../../device/device-services';
import { TextButton } from '../../../ui/button';
import { useBookingMutation } from '../mutations';
import { describeEmailRecipients } from '../participant-labels';

interface RemoveParticipantButtonProps {
  bookingId: string;
  participant: Participant;
}

export function RemoveParticipantButton({ bookingId, participant }: RemoveParticipantButtonProps): ReactNode {
  const { confirmAction } = useDeviceServices();
  const removeParticipant = useBookingMutation(endpoints.removeParticipant);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${participant.name} from this meeting?`,
      message: `${describeEmailRecipients([participant])}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeParticipant.mutate({ params: { id: bookingId, participantId: participant.id } });
  }

  return (
    <TextButton
      size="small"
      color="danger"
      label="Remove from meeting"
      isLoading={removeParticipant.isPending}
      onPress={() => runIfOnline(confirmRemoval)}
      style={{ alignSelf: 'flex-start', marginBottom: -10, marginTop: -4 }}
    />
  );
}
