import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { RequestError } from '../api/request-error';

export interface SchemaForm<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  /** Validates, then calls `onSubmit`. Resolves to whether that succeeded. */
  submit: () => Promise<boolean>;
  /** The schema's first message for the current values, or undefined if they are valid. */
  findValidationMessage: () => string | undefined;
}

interface SchemaFormOptions<Values extends FieldValues, Output> {
  schema: v.GenericSchema<Values, Output>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /**
   * Usually a `mutateAsync`, which shows its own error toast. The field errors of a refusal go to their fields.
   * Resolve to `false` if the user declined a confirmation: the submit then counts as unsuccessful.
   */
  onSubmit: (values: Output) => Promise<unknown>;
}

/** A form that is validated by a contract schema. It keeps its input on failure and ignores a double submit. */
export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: valibotResolver(schema), defaultValues });
  const isSubmittingRef = useRef(false);

  async function submitForm(): Promise<boolean> {
    if (isSubmittingRef.current) return false;
    isSubmittingRef.current = true;
    let hasSucceeded = false;
    try {
      await form.handleSubmit(async (values) => {
        hasSucceeded = (await onSubmit(values)) !== false;
      })();
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      for (const [name, message] of Object.entries(error.fields ?? {}))
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    } finally {
      isSubmittingRef.current = false;
    }
    return hasSucceeded;
  }

  function findValidationMessage(): string | undefined {
    return v.safeParse(schema, form.getValues()).issues?.[0].message;
  }

  return { ...form, submit: submitForm, findValidationMessage };
}
