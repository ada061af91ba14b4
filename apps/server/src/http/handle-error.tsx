import { API_BASE_PATH, ERROR_STATUSES } from '@repo/contracts';
import { isDatabaseUnavailableError } from '../database/errors';
import { ErrorPage } from '../pages/error-page';
import { sendPage } from '../pages/send-page';
import { TimeoutError } from '../timeout';
import { ApiError } from './api-error';
import type { HttpContext } from './app';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof TimeoutError || isDatabaseUnavailableError(error)) {
    return new ApiError('service_unavailable', 'the database did not answer within the request timeout');
  }
  return new ApiError('internal_error', 'unexpected server error');
}

export function handleError(error: Error, http: HttpContext): Response | Promise<Response> {
  const { code, message, fields } = convertToApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) {
    const { context, userId } = http.var;
    context.logger.error({ error, userId }, 'request failed');
    context.errorReporter.reportError(error, userId);
  }
  if (http.req.path.startsWith(API_BASE_PATH)) return http.json({ error: { code, message, fields } }, status);
  return sendPage(http, <ErrorPage code={code} />, status);
}
