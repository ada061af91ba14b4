import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { SwitchRow } from './list-row';
import { SelectRow, type SelectRowProps } from './select-row';
import { TextField, type TextFieldProps } from './text-field';

// The shared inputs, bound to a react-hook-form field and showing its error.

interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** An empty or non-numeric text becomes NaN, which the schema refuses with its own message. */
export function FormIntegerField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      inputMode="numeric"
      value={Number.isInteger(value) ? String(value) : ''}
      onChangeText={(text) => onChange(Number.parseInt(text, 10))}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output> & { label: string; subtitle?: string; disabled?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}

export function FormSelectRow<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output> & Omit<SelectRowProps<Value>, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectRow<Value> value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />
  );
}
