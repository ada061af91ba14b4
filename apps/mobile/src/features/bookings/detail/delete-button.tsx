import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { useDeviceServices } from '../../../device/device-services';
import { Button } from '../../../ui/button';
import { closeScreen } from '../../../ui/stack-screen';
import { showToast } from '../../../ui/toast';
import { useDeleteBookingMutation } from '../mutations';

function leaveDeletedBooking(): void {
  showToast({ title: 'Booking deleted' });
  closeScreen();
}

export function DeleteButton({ bookingId }: { bookingId: string }): ReactNode {
  const { confirmAction } = useDeviceServices();
  const deleteBooking = useDeleteBookingMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this booking?',
      message: 'Its notes and history are deleted for every host. Nobody gets an email.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteBooking.mutate({ params: { id: bookingId } }, { onSuccess: leaveDeletedBooking });
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label="Delete booking"
      isLoading={deleteBooking.isPending}
      onPress={() => runIfOnline(confirmDeletion)}
    />
  );
}
