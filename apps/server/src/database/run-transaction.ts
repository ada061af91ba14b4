import type { Context } from '../context';

/**
 * Runs `operation` atomically, and again after a write conflict. A nested call joins the open transaction.
 * A session allows one call at a time, so `operation` must await each collection call before the next.
 */
export function runTransaction<Caller extends Context, Result>(
  context: Caller,
  operation: (transaction: Caller) => Promise<Result>,
): Promise<Result> {
  if (context.session) return operation(context);
  return context.database.client.withSession((session) =>
    session.withTransaction(async () => {
      context.signal?.throwIfAborted();
      const pendingJobWrites: Context['pendingJobWrites'] = [];
      const result = await operation({ ...context, session, pendingJobWrites });
      if (pendingJobWrites.length > 0) await context.collections.jobs.bulkWrite(pendingJobWrites, { session });
      context.signal?.throwIfAborted();
      return result;
    }),
  );
}
