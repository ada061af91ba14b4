import { endpoints, type Booking } from '@repo/contracts';
import type { ReactNode } from 'react';
import { Section } from '../../../ui/card';
import { FormScreen } from '../../../ui/form-screen';
import { showToast } from '../../../ui/toast';
import { useBookingMutation } from '../mutations';
import { BookingSummary } from './booking-summary';
import { ParticipantFields } from './participant-fields';
import { useParticipantForm } from './use-participant-form';

export function AddParticipantScreen({ booking }: { booking: Booking }): ReactNode {
  const addParticipant = useBookingMutation(endpoints.addParticipant);
  const form = useParticipantForm(async (body) => {
    await addParticipant.mutateAsync({ params: { id: booking.id }, body });
    showToast({ title: `${body.name} added` });
  });

  return (
    <FormScreen title="Add person" submitLabel="Add" form={form}>
      <BookingSummary booking={booking} />
      <Section title="Who" footer="With an email address, they get an invitation to accept or decline.">
        <ParticipantFields
          form={form}
          isEligible={({ id }) => booking.participants.every(({ clientId }) => clientId !== id)}
        />
      </Section>
    </FormScreen>
  );
}
