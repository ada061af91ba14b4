export interface ErrorReporter {
  reportError: (error: unknown, userId?: string) => void;
  flush: () => Promise<void>;
}

export const NULL_ERROR_REPORTER: ErrorReporter = { reportError: () => undefined, flush: () => Promise.resolve() };

export async function createSentryErrorReporter(_dsn: string | undefined): Promise<ErrorReporter> {
  return NULL_ERROR_REPORTER;
}
