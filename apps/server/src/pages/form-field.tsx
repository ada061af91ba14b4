import type { JSX } from 'hono/jsx/jsx-runtime';
import type { FormState } from './form-state';

interface FormFieldProps {
  form: FormState;
  name: string;
  label: string;
  type?: 'text' | 'email' | 'tel' | 'multiline';
  autocomplete?: 'name' | 'email' | 'tel';
  placeholder?: string;
  maxlength?: number;
  required?: boolean;
}

export function FormField({ form, name, label, type = 'text', ...attributes }: FormFieldProps): JSX.Element {
  const error = form.fieldErrors?.[name];
  const errorId = `${name}-error`;
  const controlProps = {
    ...attributes,
    id: name,
    name,
    ...(error && { 'aria-invalid': 'true', 'aria-describedby': errorId, autofocus: true }),
  };
  return (
    <div class="field">
      <label for={name}>
        {label} {!attributes.required && <span class="muted">optional</span>}
      </label>
      {type === 'multiline' ? (
        <textarea {...controlProps} rows={3}>
          {form.values[name]}
        </textarea>
      ) : (
        <input {...controlProps} type={type} value={form.values[name]} />
      )}
      {error && (
        <p class="error" id={errorId}>
          {error}
        </p>
      )}
    </div>
  );
}

export function FormError({ form }: { form: FormState }): JSX.Element {
  return (
    <>
      {form.formError && (
        <p class="notice" role="alert">
          {form.formError}
        </p>
      )}
    </>
  );
}
