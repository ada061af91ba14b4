import { LOCATION_KIND_LABELS, LOCATION_KINDS, type LocationKind, type MeetingLocation } from '@repo/contracts';
import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { Card } from '../../ui/card';
import { FormSelectRow, FormTextField } from '../../ui/form-fields';
import { URL_INPUT_PROPS, type TextFieldProps } from '../../ui/text-field';

const KIND_OPTIONS = LOCATION_KINDS.map((kind) => ({ value: kind, label: LOCATION_KIND_LABELS[kind] }));

const VALUE_FIELDS: Record<LocationKind, TextFieldProps> = {
  video: { label: 'Video link', placeholder: 'meet.example.com/your-room', ...URL_INPUT_PROPS },
  phone: { label: 'Number to call', placeholder: '+44 20 7946 0958', inputMode: 'tel' },
  in_person: { label: 'Address', placeholder: 'Street and city', autoComplete: 'street-address' },
  custom: { label: 'Details', placeholder: 'How or where you’ll meet' },
};

/** The `location` of any form that has one. */
export function LocationFields<Values extends { location?: MeetingLocation }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const kindName = 'location.kind' as FieldPath<Values>;
  const kind = useWatch({ control, name: kindName }) as LocationKind;
  return (
    <Card>
      <FormSelectRow control={control} name={kindName} label="Location" options={KIND_OPTIONS} />
      <FormTextField
        control={control}
        name={'location.value' as FieldPath<Values>}
        variant="row"
        enterKeyHint="done"
        {...VALUE_FIELDS[kind]}
      />
    </Card>
  );
}
