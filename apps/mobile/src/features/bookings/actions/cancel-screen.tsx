import { bookingCancellationSchema, endpoints, type Booking } from '@repo/contracts';
import type { ReactNode } from 'react';
import { FormTextField } from '../../../ui/form-fields';
import { showToast } from '../../../ui/toast';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { useBookingMutation } from '../mutations';
import { describeEmailRecipients } from '../participant-labels';
import { ActionScreen } from './action-screen';
import { BookingSummary } from './booking-summary';

export function CancelScreen({ booking }: { booking: Booking }): ReactNode {
  const cancel = useBookingMutation(endpoints.cancelBooking);
  const form = useSchemaForm({
    schema: bookingCancellationSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await cancel.mutateAsync({ params: { id: booking.id }, body: { reason, version: booking.version } });
      showToast({ title: 'Meeting cancelled' });
    },
  });

  return (
    <ActionScreen
      title="Cancel this meeting?"
      closeLabel="Keep"
      mutation={cancel}
      hasTypedInput={form.formState.isDirty}
      button={{ label: 'Cancel meeting', variant: 'danger', onPress: form.submit }}
      effect={describeEmailRecipients(booking.participants)}
    >
      <BookingSummary booking={booking} />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="Participants will see this. Cancelling can’t be undone."
        multiline
      />
    </ActionScreen>
  );
}
