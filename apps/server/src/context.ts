import AsyncLock from 'async-lock';
import type { AnyBulkWriteOperation, ClientSession, Db } from 'mongodb';
import type { Logger } from 'pino';
import type { ErrorReporter } from './adapters/error-reporter';
import type { FeedFetcher } from './adapters/feed-fetcher';
import type { HolidaySource } from './adapters/holiday-source';
import type { Mailer } from './adapters/mailer';
import type { PushSender } from './adapters/push-sender';
import type { WorkerPool } from './adapters/worker-pool';
import type { Config } from './config';
import { createReadCoalescer, type CoalesceRead } from './database/coalesce-reads';
import { getCollections, type Collections } from './database/collections';
import { createRateLimiters, type RateLimiters } from './http/rate-limits';
import type { JobDocument } from './jobs/collections';
import type { Actor } from './permissions';

export interface Clock {
  getNow: () => Date;
}

/** What an entry point passes in. */
export interface Dependencies {
  config: Config;
  database: Db;
  clock: Clock;
  logger: Logger;
  errorReporter: ErrorReporter;
  mailer: Mailer;
  pushSender: PushSender;
  feedFetcher: FeedFetcher;
  holidaySource: HolidaySource;
  workerPool: WorkerPool;
}

/** The first argument of every use case and job. */
export interface Context extends Dependencies {
  collections: Collections;
  rateLimiters: RateLimiters;
  hostQueue: AsyncLock;
  coalesceRead: CoalesceRead;
  /** Set inside `runTransaction`. Pass it to every collection call that can run there. */
  session?: ClientSession;
  /** Set inside `runTransaction`, which sends these writes to the outbox in one call before it commits. */
  pendingJobWrites?: AnyBulkWriteOperation<JobDocument>[];
  /** Aborts at the deadline of the request or job. */
  signal?: AbortSignal;
}

export interface RequestContext extends Context {
  clientAddress: string;
  /** The request's key, already scoped by caller, endpoint and body. */
  idempotencyKey?: string;
}

export interface UserContext extends RequestContext {
  actor: Actor;
}

export function createContext(dependencies: Dependencies): Context {
  return {
    ...dependencies,
    collections: getCollections(dependencies.database),
    rateLimiters: createRateLimiters(dependencies),
    hostQueue: new AsyncLock({ maxPending: Infinity }),
    coalesceRead: createReadCoalescer(),
  };
}
