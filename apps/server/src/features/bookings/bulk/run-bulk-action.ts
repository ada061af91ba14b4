import type { BulkItemResult } from '@repo/contracts';
import type { UserContext } from '../../../context';
import { runTransaction } from '../../../database/run-transaction';
import { ApiError } from '../../../http/api-error';
import { splitIntoBatches } from '../../../split-into-batches';
import { hashToken } from '../../../tokens';
import { findRecordedBookingId, recordIdempotencyKey } from '../reserve-slot';

/** Items share a transaction to save commits. A small batch keeps host locks and a retry after a conflict short. */
const BATCH_SIZE = 20;

/** Must refuse before its first write, since a refusal does not abort the batch's transaction. */
type BulkOperation = (transaction: UserContext, bookingId: string) => Promise<void>;

/** Returns the code of a refusal, or null on success. Any other error ends the whole request. */
export async function captureErrorCode(operation: Promise<void>): Promise<BulkItemResult['errorCode']> {
  try {
    await operation;
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

function getItemIdempotencyKey({ idempotencyKey }: UserContext, bookingId: string): string | undefined {
  return idempotencyKey && hashToken(`${idempotencyKey}:${bookingId}`);
}

async function applyOnce(transaction: UserContext, bookingId: string, operation: BulkOperation): Promise<void> {
  const idempotencyKey = getItemIdempotencyKey(transaction, bookingId);
  if (await findRecordedBookingId(transaction, idempotencyKey)) return;
  await operation(transaction, bookingId);
  await recordIdempotencyKey(transaction, idempotencyKey, bookingId);
}

/** Applies `operation` to each booking independently. A repeated request skips the bookings that already succeeded. */
export async function runBulkAction(
  context: UserContext,
  bookingIds: string[],
  operation: BulkOperation,
): Promise<{ results: BulkItemResult[] }> {
  const results: BulkItemResult[] = [];
  for (const batch of splitIntoBatches(bookingIds, BATCH_SIZE)) {
    const batchResults = await runTransaction(context, async (transaction) => {
      const itemResults: BulkItemResult[] = [];
      for (const bookingId of batch) {
        itemResults.push({
          bookingId,
          errorCode: await captureErrorCode(applyOnce(transaction, bookingId, operation)),
        });
      }
      return itemResults;
    });
    results.push(...batchResults);
  }
  return { results };
}
