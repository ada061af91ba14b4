import type { ErrorCode, FieldErrors } from '@repo/contracts';
import * as v from 'valibot';

/** A refusal. `message` is for programmers; `fields` holds messages for users. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export function createValidationError(fields: FieldErrors): ApiError {
  return new ApiError('validation_failed', `invalid fields: ${Object.keys(fields).join(', ')}`, fields);
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns `document`, or refuses with 404. A record that the caller may not see is also "not found". */
export function requireFound<Document>(document: Document | null | undefined, entityName: string): Document {
  if (document === null || document === undefined) throw new ApiError('not_found', `${entityName} not found`);
  return document;
}

/** Replaces valibot's default messages, which quote the received value and so could echo a password. */
function describeIssue(issue: v.BaseIssue<unknown>): string {
  return issue.input === undefined ? 'This is required.' : 'This value is not valid.';
}

export function parseInput<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortPipeEarly: true, message: describeIssue });
  if (result.success) return result.output;
  throw createValidationError(
    Object.fromEntries(result.issues.map((issue) => [v.getDotPath(issue) ?? 'body', issue.message])),
  );
}
