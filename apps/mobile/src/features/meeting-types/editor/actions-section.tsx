import type { MeetingType } from '@repo/contracts';
import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { hasErrorCode } from '../../../api/request-error';
import { useDeviceServices } from '../../../device/device-services';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { SPACING } from '../../../ui/theme';
import { showErrorToast, showToast } from '../../../ui/toast';
import {
  useDeleteMeetingTypeMutation,
  useDuplicateMeetingTypeMutation,
  useSetMeetingTypeActiveMutation,
} from '../queries';

interface DuplicateRowProps {
  meetingType: MeetingType;
  hasUnsavedChanges: boolean;
}

interface DeleteRowProps {
  meetingType: MeetingType;
  onDeleted: () => void;
  onDeactivated: () => void;
}

function openCopy({ id }: MeetingType): void {
  router.setParams({ id });
  showToast({ title: 'You’re editing the copy', message: 'It stays off until you turn it on.' });
}

function DuplicateRow({ meetingType: { id }, hasUnsavedChanges }: DuplicateRowProps): ReactNode {
  const { mutate, isPending } = useDuplicateMeetingTypeMutation();
  return (
    <ListRow
      icon={CopyPlus}
      color="accent"
      title="Duplicate"
      subtitle={hasUnsavedChanges ? 'Save your changes first' : undefined}
      disabled={hasUnsavedChanges || isPending}
      onPress={() => mutate({ params: { id } }, { onSuccess: openCopy })}
    />
  );
}

function DeleteRow({ meetingType, onDeleted, onDeactivated }: DeleteRowProps): ReactNode {
  const { id, name, active, poll } = meetingType;
  const { confirmAction } = useDeviceServices();
  const deleteMutation = useDeleteMeetingTypeMutation();
  const setActiveMutation = useSetMeetingTypeActiveMutation();

  async function offerDeactivation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'It has upcoming bookings',
      message: 'It can’t be deleted until they’re over. Turn it off to stop new bookings and keep those.',
      confirmLabel: 'Turn off',
    });
    if (isConfirmed)
      setActiveMutation.mutate({ params: { id }, body: { active: false } }, { onSuccess: onDeactivated });
  }

  function handleDeleteError(error: Error): void {
    if (!hasErrorCode(error, 'has_future_bookings')) showErrorToast(error);
    else if (active) void offerDeactivation();
    else
      showToast({
        kind: 'error',
        title: 'It has upcoming bookings',
        message: 'Cancel them, or wait until they’re over.',
      });
  }

  async function deleteMeetingType(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: poll
        ? 'Its link stops working and its votes are deleted.'
        : 'Its link stops working. Past bookings stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate({ params: { id } }, { onSuccess: onDeleted, onError: handleDeleteError });
  }

  return (
    <ListRow
      icon={Trash}
      color="danger"
      title={poll ? 'Delete poll' : 'Delete meeting type'}
      disabled={deleteMutation.isPending || setActiveMutation.isPending}
      onPress={() => runIfOnline(deleteMeetingType)}
    />
  );
}

export function ActionsSection({ hasUnsavedChanges, ...props }: DuplicateRowProps & DeleteRowProps): ReactNode {
  return (
    <Card style={{ marginTop: SPACING.sm }}>
      <DuplicateRow meetingType={props.meetingType} hasUnsavedChanges={hasUnsavedChanges} />
      <DeleteRow {...props} />
    </Card>
  );
}
