import { MongoError, MongoNetworkError, MongoServerError, MongoServerSelectionError } from 'mongodb';

export function isDuplicateKeyError(error: unknown): boolean {
  return error instanceof MongoServerError && error.code === 11000;
}

/** ShutdownInProgress, PrimarySteppedDown, NotWritablePrimary, InterruptedAtShutdown, InterruptedDueToReplStateChange, NotPrimary*. */
const FAILOVER_ERROR_CODES = new Set<unknown>([91, 189, 10107, 11600, 11602, 13435, 13436]);

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof MongoNetworkError || error instanceof MongoServerSelectionError) return true;
  return (
    error instanceof MongoError && (FAILOVER_ERROR_CODES.has(error.code) || error.name === 'MongoWaitQueueTimeoutError')
  );
}
