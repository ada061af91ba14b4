import type { Completion } from '@repo/contracts';
import { SECOND_MS } from '@repo/time';
import type { Collection, Filter, UpdateFilter } from 'mongodb';
import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import { deleteJob, enqueueJob, type JobDefinition } from '../../jobs/job-definition';

/** How long a request runs batches before it leaves the rest to the job runner. */
export const REQUEST_BATCH_DURATION_MS = 10 * SECOND_MS;

/** Keeps each write far below the database's socket timeout. */
const DOCUMENTS_PER_BATCH = 500;

/**
 * Does a bounded amount of work, and returns false only when it found none. It reads what remains from the database,
 * so it may run again after a failure, and concurrently with itself.
 */
type BatchStep<Input> = (context: Context, input: Input) => Promise<boolean>;

interface BatchTask<Input> {
  jobId: string;
  input: Input;
}

/** Work that is too large for one transaction. The request starts it, and the job guarantees that it finishes. */
interface BatchJob<Input> extends JobDefinition<BatchTask<Input>> {
  runBatch: BatchStep<Input>;
}

/** Returns a step that runs one batch of the first of `steps` that has work left. */
export function sequenceSteps<Input>(steps: BatchStep<Input>[]): BatchStep<Input> {
  return async (context, input) => {
    for (const runStep of steps) {
      if (await runStep(context, input)) return true;
    }
    return false;
  };
}

/** Applies `write` to a filter for one batch of the matches of `filter`. After `write`, they must no longer match. */
async function writeBatch<Document extends object>(
  collection: Collection<Document>,
  filter: Filter<Document>,
  write: (batchFilter: Filter<Document>) => Promise<unknown>,
): Promise<boolean> {
  const documents = await collection.find(filter, { projection: { _id: 1 }, limit: DOCUMENTS_PER_BATCH }).toArray();
  if (documents.length === 0) return false;
  await write({ ...filter, _id: { $in: documents.map(({ _id }) => _id) } });
  return true;
}

export function updateBatch<Document extends object>(
  collection: Collection<Document>,
  filter: NoInfer<Filter<Document>>,
  update: NoInfer<UpdateFilter<Document>> | object[],
): Promise<boolean> {
  return writeBatch(collection, filter, (batchFilter) => collection.updateMany(batchFilter, update, { hint: '_id_' }));
}

export function deleteBatch<Document extends object>(
  collection: Collection<Document>,
  filter: NoInfer<Filter<Document>>,
): Promise<boolean> {
  return writeBatch(collection, filter, (batchFilter) => collection.deleteMany(batchFilter, { hint: '_id_' }));
}

export function defineBatchJob<Input>(type: string, runBatch: BatchStep<Input>): BatchJob<Input> {
  const job: BatchJob<Input> = {
    type,
    maxAttemptCount: 8,
    runBatch,
    async run(context, task) {
      if (await runBatch(context, task.input)) await enqueueJob(context, job, task, { id: task.jobId });
    },
  };
  return job;
}

/** Call in the transaction that causes the work, and pass the result to `runBatchTask` after it commits. */
export async function enqueueBatchTask<Input>(
  transaction: Context,
  job: BatchJob<Input>,
  input: Input,
): Promise<BatchTask<Input>> {
  const task = { jobId: createId(), input };
  const runAt = new Date(transaction.clock.getNow().getTime() + REQUEST_BATCH_DURATION_MS);
  await enqueueJob(transaction, job, task, { id: task.jobId, runAt });
  return task;
}

/** Runs `task` until its job is due. A failed batch does not fail the request, because the job repeats it. */
export async function runBatchTask<Input>(
  context: Context,
  job: BatchJob<Input>,
  { jobId, input }: BatchTask<Input>,
): Promise<Completion> {
  const { clock, logger } = context;
  const deadline = clock.getNow().getTime() + REQUEST_BATCH_DURATION_MS;
  try {
    while (await job.runBatch(context, input)) {
      if (clock.getNow().getTime() >= deadline) return { isComplete: false };
    }
    await deleteJob(context, jobId);
    return { isComplete: true };
  } catch (error) {
    logger.warn({ error, type: job.type }, 'batch failed');
    return { isComplete: false };
  }
}
