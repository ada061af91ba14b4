import { createSentryErrorReporter } from '../../src/adapters/error-reporter';
import { createLogger } from '../../src/adapters/logger';
import { registerCrashHandler } from '../../src/crash-handler';

registerCrashHandler({
  logger: createLogger('error'),
  errorReporter: await createSentryErrorReporter(process.env.SENTRY_DSN),
});

setImmediate(() => {
  const error = new RangeError('mei@example.com');
  if (process.env.CRASH_ORIGIN === 'uncaughtException') throw error;
  void Promise.reject(error);
});
