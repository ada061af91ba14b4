import type { Context } from '../context';
import { createId } from '../database/create-id';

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

/** Writes a job to the outbox, atomically with the caller's transaction. A job with the same `id` is replaced. */
export async function enqueueJob<Payload>(
  { collections, session, clock }: Context,
  { type }: JobDefinition<Payload>,
  payload: Payload,
  { id = createId(), runAt = clock.getNow() }: { id?: string; runAt?: Date } = {},
): Promise<void> {
  await collections.jobs.replaceOne({ _id: id }, { type, payload, runAt, attemptCount: 0 }, { upsert: true, session });
}

export async function deleteJob({ collections, session }: Context, id: string): Promise<void> {
  await collections.jobs.deleteOne({ _id: id }, { session });
}
