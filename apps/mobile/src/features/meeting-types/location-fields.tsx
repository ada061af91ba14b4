import { LOCATION_KIND_LABELS, LOCATION_KINDS, type LocationKind, type MeetingLocation } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { Card } from '../../ui/card';
import { SelectRow } from '../../ui/select-row';
import { TextField, URL_INPUT_PROPS, type TextFieldProps } from '../../ui/text-field';

const KIND_OPTIONS = LOCATION_KINDS.map((kind) => ({ value: kind, label: LOCATION_KIND_LABELS[kind] }));

const VALUE_FIELDS: Record<LocationKind, TextFieldProps> = {
  video: { label: 'Video link', placeholder: 'meet.example.com/your-room', ...URL_INPUT_PROPS },
  phone: { label: 'Number to call', placeholder: '+44 20 7946 0958', inputMode: 'tel' },
  in_person: { label: 'Address', placeholder: 'Street and city', autoComplete: 'street-address' },
  custom: { label: 'Details', placeholder: 'How or where you’ll meet' },
};

/** The `location` of any form that has one. Each kind keeps its own value, so an address never becomes a video link. */
export function LocationFields<Values extends { location?: MeetingLocation }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { field: kindField } = useController({ control, name: 'location.kind' as FieldPath<Values> });
  const {
    field: { ref, value, onChange: changeValue },
    fieldState,
  } = useController({ control, name: 'location.value' as FieldPath<Values> });
  const kind = kindField.value as LocationKind;
  const [valuesByKind, setValuesByKind] = useState<Partial<Record<LocationKind, string>>>({});

  function changeKind(nextKind: LocationKind): void {
    const nextValuesByKind = { ...valuesByKind, [kind]: value };
    setValuesByKind(nextValuesByKind);
    kindField.onChange(nextKind);
    changeValue(nextValuesByKind[nextKind] ?? '');
  }

  return (
    <Card>
      <SelectRow label="Location" options={KIND_OPTIONS} value={kind} onChange={changeKind} />
      <TextField
        ref={ref}
        variant="row"
        enterKeyHint="done"
        value={value as string}
        onChangeText={changeValue}
        error={fieldState.error?.message}
        {...VALUE_FIELDS[kind]}
      />
    </Card>
  );
}
