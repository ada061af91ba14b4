import type { Schedule } from '@repo/contracts';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { useDeviceServices } from '../../../device/device-services';
import { Button } from '../../../ui/button';
import { showToast } from '../../../ui/toast';
import { useDeleteScheduleMutation } from '../queries';

interface DeleteScheduleButtonProps {
  schedule: Schedule;
  onDeleted: () => void;
}

export function DeleteScheduleButton({ schedule, onDeleted }: DeleteScheduleButtonProps): ReactNode {
  const { id, name, meetingTypes } = schedule;
  const { confirmAction } = useDeviceServices();
  const { mutate, isPending } = useDeleteScheduleMutation();

  function handleDeleted(): void {
    showToast({ title: 'Schedule deleted' });
    onDeleted();
  }

  async function deleteSchedule(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: 'Its hours and date overrides are deleted. Bookings stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ params: { id } }, { onSuccess: handleDeleted });
  }

  return (
    <Button
      variant="danger"
      label="Delete schedule"
      disabled={meetingTypes.length > 0}
      isLoading={isPending}
      onPress={() => runIfOnline(deleteSchedule)}
    />
  );
}
