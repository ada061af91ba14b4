import type { ErrorCode, FieldErrors } from '@repo/contracts';
import { ApiError } from '../http/api-error';
import type { HttpContext } from '../http/app';
import { getErrorText } from './error-page';

/** What a form needs to be shown again with nothing lost. */
export interface FormState {
  values: Record<string, string | undefined>;
  fieldErrors?: FieldErrors;
  formError?: string;
}

export async function readFormValues(http: HttpContext): Promise<FormState['values']> {
  return Object.fromEntries(new URLSearchParams(await http.req.text()));
}

/** Converts a refusal to the form's error texts, and rethrows any other error. */
export function describeFormError(error: unknown): Omit<FormState, 'values'> & { code: ErrorCode } {
  if (!(error instanceof ApiError)) throw error;
  const { code, fields } = error;
  return fields ? { code, fieldErrors: fields } : { code, formError: getErrorText(code).message };
}
