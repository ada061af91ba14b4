import { createSentryErrorReporter } from './adapters/error-reporter';
import { createHttpFeedFetcher } from './adapters/feed-fetcher';
import { createFileHolidaySource } from './adapters/holiday-source';
import { createLogger } from './adapters/logger';
import { createSmtpMailer } from './adapters/mailer';
import { createExpoPushSender } from './adapters/push-sender';
import { createWorkerPool } from './adapters/worker-pool';
import { ConfigError, parseConfig } from './config';
import { createContext } from './context';
import { createApp } from './create-app';
import { connectDatabase, DatabaseStartupError } from './database/connect-database';
import { registerCrashHandler } from './crash-handler';
import { runServer } from './run-server';

try {
  const config = parseConfig(process.env);
  const context = createContext({
    config,
    database: await connectDatabase(config.mongodbUrl),
    clock: { getNow: () => new Date() },
    logger: createLogger(config.logLevel),
    errorReporter: await createSentryErrorReporter(config.sentryDsn),
    mailer: createSmtpMailer(config),
    pushSender: createExpoPushSender(config.expoAccessToken),
    feedFetcher: createHttpFeedFetcher(),
    holidaySource: createFileHolidaySource(new URL('../data/holidays/', import.meta.url)),
    workerPool: createWorkerPool(new URL('./worker.js', import.meta.url)),
  });
  await runServer(createApp(context), context);
  registerCrashHandler(context);
} catch (error) {
  if (error instanceof ConfigError) console.error(`Invalid settings:\n${error.message}`);
  else if (error instanceof DatabaseStartupError) console.error(error.message);
  else throw error;
  process.exitCode = 1;
}
