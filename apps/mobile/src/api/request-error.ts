import type { ErrorCode, FieldErrors } from '@repo/contracts';

export type RequestErrorCode = ErrorCode | 'offline' | 'unreachable' | 'invalid_response';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly fields?: FieldErrors,
  ) {
    super(`API request failed with code=${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Tells whether the same request may succeed later. */
export function isTemporaryError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'unreachable', 'service_unavailable');
}
