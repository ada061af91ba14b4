import { bookingEditSchema, endpoints, formatLocation, type Booking } from '@repo/contracts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../../api/request-error';
import { Banner } from '../../../ui/banner';
import { Card, Section } from '../../../ui/card';
import { FormTextField } from '../../../ui/form-fields';
import { FormScreen } from '../../../ui/form-screen';
import { ListRow } from '../../../ui/list-row';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { LocationFields } from '../../meeting-types/location-fields';
import { useBookingMutation } from '../mutations';
import { findChangedFields } from './find-changed-fields';

/** Shows what someone else saved since the form opened with `original`. */
function ConflictNotice({ original, current }: { original: Booking; current: Booking }): ReactNode {
  const { title, notes, location } = findChangedFields(original, current);
  return (
    <>
      <Banner icon={TriangleAlert} message="Someone else just changed this booking. Save again to apply your edits." />
      <Card>
        {title !== undefined && <ListRow title="Their title" subtitle={title} />}
        {location !== undefined && <ListRow title="Their location" subtitle={formatLocation(location)} />}
        {notes !== undefined && <ListRow title="Their notes" subtitle={notes || 'Removed'} />}
      </Card>
    </>
  );
}

export function EditScreen({ booking }: { booking: Booking }): ReactNode {
  const [original] = useState(booking);
  const [hasConflict, setHasConflict] = useState(false);
  // A refetched version is accepted only after ConflictNotice has shown what it changed.
  const baseline = hasConflict ? booking : original;
  const { title, notes, location, version } = baseline;
  const edit = useBookingMutation(endpoints.editBooking, ['bookings']);
  const form = useSchemaForm({
    schema: bookingEditSchema,
    defaultValues: { title, notes, location },
    async onSubmit(values) {
      await edit.mutateAsync(
        { params: { id: booking.id }, body: { ...findChangedFields(baseline, values), version } },
        { onError: (error) => hasErrorCode(error, 'booking_changed') && setHasConflict(true) },
      );
    },
  });

  const { reset } = form;
  useEffect(() => {
    if (hasConflict) reset({ title, notes, location }, { keepDirtyValues: true, keepDirty: true });
  }, [hasConflict, reset, title, notes, location]);

  return (
    <FormScreen title="Edit booking" form={form}>
      {hasConflict && <ConflictNotice original={original} current={booking} />}
      <Card>
        <FormTextField control={form.control} name="title" label="Title" variant="row" enterKeyHint="done" />
      </Card>
      <Section
        title="Where"
        footer={booking.status === 'completed' ? undefined : 'Participants get an email when the location changes.'}
      >
        <LocationFields control={form.control} />
      </Section>
      <Section title="For hosts" footer="Participants never see these notes.">
        <Card>
          <FormTextField control={form.control} name="notes" label="Notes" variant="row" multiline />
        </Card>
      </Section>
    </FormScreen>
  );
}
