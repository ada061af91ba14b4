import { NULL_ERROR_REPORTER } from '../src/adapters/error-reporter';
import { createFileHolidaySource } from '../src/adapters/holiday-source';
import { createLogger } from '../src/adapters/logger';
import { createWorkerPool, type WorkerPool } from '../src/adapters/worker-pool';
import { parseConfig, type Config } from '../src/config';
import type { Dependencies } from '../src/context';
import { FakeFeedFetcher } from './fake-feed-fetcher';
import { FakeMailer } from './fake-mailer';
import { FakePushSender } from './fake-push-sender';
import { LOCAL_MONGODB_URL } from './initiate-replica-set';

const SYSTEM_CLOCK: Dependencies['clock'] = { getNow: () => new Date() };

export interface DevDependencies extends Omit<Dependencies, 'database'> {
  mailer: FakeMailer;
  pushSender: FakePushSender;
  feedFetcher: FakeFeedFetcher;
}

/** Gives every required setting a default. `environment` overrides them. */
export function createDevConfig(environment: Record<string, string | undefined>): Config {
  return parseConfig({
    MONGODB_URL: `${LOCAL_MONGODB_URL}/meeting_scheduling_dev`,
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 4000}`,
    SECRET_KEY: 'development-secret-key-not-for-production',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'bookings@example.com',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}

export function createDevWorkerPool(): WorkerPool {
  return createWorkerPool(new URL('./worker.mjs', import.meta.url));
}

/** The dependencies of the dev server and the tests, with a fake for each external service. */
export function createDevDependencies(config: Config, clock = SYSTEM_CLOCK): DevDependencies {
  return {
    config,
    clock,
    logger: createLogger(config.logLevel),
    errorReporter: NULL_ERROR_REPORTER,
    mailer: new FakeMailer(),
    pushSender: new FakePushSender(),
    feedFetcher: new FakeFeedFetcher(clock),
    holidaySource: createFileHolidaySource(new URL('../data/holidays/', import.meta.url)),
    workerPool: createDevWorkerPool(),
  };
}
