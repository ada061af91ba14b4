import type { ErrorEvent, EventHint, StackFrame } from '@sentry/node';
import { isAbsolute } from 'node:path';

export interface ErrorReporter {
  reportError: (error: unknown, userId?: string) => void;
  flush: () => Promise<void>;
}

export const NULL_ERROR_REPORTER: ErrorReporter = { reportError: () => undefined, flush: () => Promise.resolve() };

const FLUSH_TIMEOUT_MS = 2000;

/** Sentry's stack parser also makes frames from the lines of a multi-line error message that contain "at ". */
function isSourceFrame({ filename = '', lineno }: StackFrame): boolean {
  return lineno !== undefined && (isAbsolute(filename) || filename.startsWith('node:'));
}

/** Copies only fields that cannot hold client data. Database and SMTP errors quote such data in their messages. */
function buildAllowlistedEvent(event: ErrorEvent, { originalException }: EventHint): ErrorEvent {
  const { event_id, timestamp, platform, environment, release, user, exception } = event;
  const errorCode = originalException instanceof Error && 'code' in originalException && originalException.code;
  const values = exception?.values?.map(({ type, stacktrace }) => ({
    type,
    value: errorCode ? `code=${String(errorCode)}` : undefined,
    stacktrace: { frames: stacktrace?.frames?.filter(isSourceFrame) },
  }));
  return {
    type: undefined,
    level: 'error',
    event_id,
    timestamp,
    platform,
    environment,
    release,
    user: user?.id ? { id: user.id } : undefined,
    exception: { values },
  };
}

/** Loads the SDK only when `dsn` is set, so that a server without one does not hold it in memory. */
export async function createSentryErrorReporter(dsn: string | undefined): Promise<ErrorReporter> {
  if (!dsn) return NULL_ERROR_REPORTER;
  const sentry = await import('@sentry/node');
  sentry.init({
    dsn,
    defaultIntegrations: false,
    enableRuntimeChannelInjection: false,
    sendClientReports: false,
    beforeSend: buildAllowlistedEvent,
  });
  return {
    reportError(error, userId) {
      sentry.captureException(error, { user: { id: userId } });
    },
    async flush() {
      await sentry.flush(FLUSH_TIMEOUT_MS);
    },
  };
}
