import { SECOND_MS } from '@repo/time';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { createId } from '../database/create-id';
import { runWithTimeout } from '../timeout';
import type { JobDocument } from './collections';
import { PermanentJobError } from './job-definition';
import { getJobDefinition } from './job-registry';

const JOB_TIMEOUT_MS = 80 * SECOND_MS;
const LEASE_MS = JOB_TIMEOUT_MS + 10 * SECOND_MS;
const FIRST_BACKOFF_MS = 30 * SECOND_MS;
const BACKOFF_FACTOR = 4;
const POLL_INTERVAL_MS = 500;
const CONCURRENT_JOB_COUNT = 4;

function claimDueJob({ collections, clock }: Context): Promise<JobDocument | null> {
  const now = clock.getNow();
  return collections.jobs.findOneAndUpdate(
    { runAt: { $lte: now } },
    { $set: { runAt: new Date(now.getTime() + LEASE_MS), claimId: createId() }, $inc: { attemptCount: 1 } },
    { sort: { runAt: 1 }, returnDocument: 'after' },
  );
}

async function postponeJob(
  { collections, clock }: Context,
  job: JobDocument,
  delayMs: number,
  attemptCount: number,
): Promise<void> {
  const runAt = new Date(clock.getNow().getTime() + delayMs);
  await collections.jobs.updateOne(
    { _id: job._id, claimId: job.claimId },
    { $set: { runAt, attemptCount }, $unset: { claimId: '' } },
  );
}

async function runJob(context: Context, job: JobDocument): Promise<void> {
  const { type, payload, attemptCount } = job;
  const definition = getJobDefinition(type);
  try {
    await runWithTimeout(JOB_TIMEOUT_MS, (signal) => definition.run({ ...context, signal }, payload));
  } catch (error) {
    const canRetry = !(error instanceof PermanentJobError) && attemptCount < definition.maxAttemptCount;
    context.logger.warn({ error, type, attemptCount, canRetry }, 'job failed');
    if (canRetry)
      return postponeJob(context, job, FIRST_BACKOFF_MS * BACKOFF_FACTOR ** (attemptCount - 1), attemptCount);
    context.errorReporter.reportError(error);
    await definition.handleFailure?.(context, payload);
  }
  if (definition.repeatIntervalMs) return postponeJob(context, job, definition.repeatIntervalMs, 0);
  await context.collections.jobs.deleteOne({ _id: job._id, claimId: job.claimId });
}

/** Runs jobs one at a time until none is due or `stopSignal` aborts. */
export async function runDueJobs(context: Context, stopSignal?: AbortSignal): Promise<void> {
  while (!stopSignal?.aborted) {
    const job = await claimDueJob(context);
    if (!job) return;
    await runJob(context, job);
  }
}

/** Polls the outbox. `stop` resolves when the jobs in flight have finished. */
export function startJobRunner(context: Context): { stop: () => Promise<void> } {
  const stopController = new AbortController();

  async function pollJobs(loopIndex: number): Promise<void> {
    await sleep((loopIndex * POLL_INTERVAL_MS) / CONCURRENT_JOB_COUNT);
    while (!stopController.signal.aborted) {
      await runDueJobs(context, stopController.signal).catch((error: unknown) =>
        context.logger.error({ error }, 'job runner failed'),
      );
      await sleep(POLL_INTERVAL_MS);
    }
  }

  const loops = Array.from({ length: CONCURRENT_JOB_COUNT }, (_, loopIndex) => pollJobs(loopIndex));
  return {
    async stop() {
      stopController.abort();
      await Promise.all(loops);
    },
  };
}
