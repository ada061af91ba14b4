import type { AnyBulkWriteOperation } from 'mongodb';
import type { Context } from '../context';
import { createId } from '../database/create-id';
import type { JobDocument } from './collections';

/** A job runs at least once, so `run` must tolerate a repeat. */
export interface JobDefinition<Payload> {
  type: string;
  maxAttemptCount: number;
  /** Makes the job recur, until `deleteJob` removes it. */
  repeatIntervalMs?: number;
  run(context: Context, payload: Payload): Promise<void>;
  /** Runs after the last attempt fails. */
  handleFailure?(context: Context, payload: Payload): Promise<void>;
}

/** Ends a job without further attempts. */
export class PermanentJobError extends Error {}

async function writeJob(
  { collections, pendingJobWrites }: Context,
  write: AnyBulkWriteOperation<JobDocument>,
): Promise<void> {
  if (pendingJobWrites) pendingJobWrites.push(write);
  else await collections.jobs.bulkWrite([write]);
}

/** Writes a job to the outbox, atomically with the caller's transaction. A job with the same `id` is replaced. */
export function enqueueJob<Payload>(
  context: Context,
  { type }: JobDefinition<Payload>,
  payload: Payload,
  { id = createId(), runAt = context.clock.getNow() }: { id?: string; runAt?: Date } = {},
): Promise<void> {
  const replacement = { type, payload, runAt, attemptCount: 0 };
  return writeJob(context, { replaceOne: { filter: { _id: id }, replacement, upsert: true } });
}

export function deleteJob(context: Context, id: string): Promise<void> {
  return writeJob(context, { deleteOne: { filter: { _id: id } } });
}
