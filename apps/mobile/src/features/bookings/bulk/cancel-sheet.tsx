import { endpoints } from '@repo/contracts';
import { formatCount } from '@repo/time';
import type { ReactNode } from 'react';
import { useDeviceServices } from '../../../device/device-services';
import { Button } from '../../../ui/button';
import { FormTextField } from '../../../ui/form-fields';
import { Sheet } from '../../../ui/sheet';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { SheetNote, type ActionSheetProps } from './action-sheet-parts';
import { describeSkipped, formatCancelQuestion } from './bulk-rules';
import { listBookingIds, useBulkMutation } from './queries';

export function CancelSheet({ bookings, skippedCount, onFinish, onClose }: ActionSheetProps): ReactNode {
  const { confirmAction } = useDeviceServices();
  const { mutateAsync } = useBulkMutation(endpoints.cancelBookings, onFinish);
  const { control, formState, submit } = useSchemaForm({
    schema: endpoints.cancelBookings.body,
    defaultValues: { bookingIds: listBookingIds(bookings), reason: '' },
    onSubmit: (body) => mutateAsync({ body }),
  });
  const { isDirty, isSubmitting } = formState;

  async function requestClose(): Promise<void> {
    const confirmation = { title: 'Discard the reason?', confirmLabel: 'Discard', cancelLabel: 'Keep editing' };
    if (!isDirty || (await confirmAction({ ...confirmation, isDestructive: true }))) onClose();
  }

  return (
    <Sheet title={formatCancelQuestion(bookings)} onClose={requestClose}>
      <SheetNote sentences={['This can’t be undone.', describeSkipped('cancel', skippedCount)]} />
      <FormTextField
        control={control}
        name="reason"
        label="Reason (optional)"
        hint="Included in the emails."
        multiline
      />
      <Button
        variant="danger"
        label={`Cancel ${formatCount(bookings.length, 'meeting')}`}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
