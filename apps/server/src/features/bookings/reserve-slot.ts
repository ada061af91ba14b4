import { DAY_MS } from '@repo/time';
import type { Context } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { ApiError } from '../../http/api-error';
import { findFreeSlot, type FreeSlot } from '../slots/list-free-slots';
import type { SlotCriteria } from '../slots/slot-criteria';

const IDEMPOTENCY_KEY_LIFETIME_MS = DAY_MS;

interface SlotReservation {
  criteria: SlotCriteria;
  start: number;
  idempotencyKey?: string;
  /** Writes the booking and enqueues its jobs, and returns its id. It runs again after a write conflict. */
  writeBooking: (transaction: Context, slot: FreeSlot) => Promise<string>;
}

export async function findRecordedBookingId(
  { collections, session, clock }: Context,
  idempotencyKey: string | undefined,
): Promise<string | undefined> {
  if (!idempotencyKey) return undefined;
  const record = await collections.idempotencyKeys.findOne(
    { _id: idempotencyKey, expiresAt: { $gt: clock.getNow() } },
    { session },
  );
  return record?.bookingId;
}

export async function recordIdempotencyKey(
  { collections, session, clock }: Context,
  idempotencyKey: string | undefined,
  bookingId: string,
): Promise<void> {
  if (!idempotencyKey) return;
  const expiresAt = new Date(clock.getNow().getTime() + IDEMPOTENCY_KEY_LIFETIME_MS);
  await collections.idempotencyKeys.replaceOne(
    { _id: idempotencyKey },
    { bookingId, expiresAt },
    { upsert: true, session },
  );
}

/** The $inc makes concurrent transactions for one hostId conflict, in any server process. */
export async function lockHosts({ collections, session }: Context, hostIds: string[]): Promise<void> {
  if (hostIds.length === 0) return;
  const updates = hostIds.map((hostId) => ({
    updateOne: { filter: { _id: hostId }, update: { $inc: { version: 1 } }, upsert: true },
  }));
  await collections.hostLocks.bulkWrite(updates, { session });
}

/** The key is read after the slot: a concurrent request with the same key may be what just took that slot. */
async function checkReservation(
  context: Context,
  { criteria, start, idempotencyKey }: SlotReservation,
): Promise<{ slot: FreeSlot } | { recordedBookingId: string }> {
  const slot = await findFreeSlot(context, criteria, start);
  const recordedBookingId = await findRecordedBookingId(context, idempotencyKey);
  if (recordedBookingId) return { recordedBookingId };
  if (!slot) throw new ApiError('slot_unavailable', `start=${new Date(start).toISOString()} is not a free slot`);
  return { slot };
}

/** Sorted keys prevent a deadlock. The queue only spares competing requests a transaction retry. */
function runInHostQueue<Result>(
  context: Context,
  hostIds: string[],
  operation: () => Promise<Result>,
): Promise<Result> {
  return context.hostQueue.acquire([...new Set(hostIds)].sort(), () => {
    context.signal?.throwIfAborted();
    return operation();
  });
}

async function commitReservation(transaction: Context, reservation: SlotReservation): Promise<string> {
  const { criteria, idempotencyKey, writeBooking } = reservation;
  await lockHosts(transaction, criteria.hostIds);
  const check = await checkReservation(transaction, reservation);
  if ('recordedBookingId' in check) return check.recordedBookingId;
  const bookingId = await writeBooking(transaction, check.slot);
  await recordIdempotencyKey(transaction, idempotencyKey, bookingId);
  return bookingId;
}

/** The only way to take time. Returns the booking's id; a repeated `idempotencyKey` returns the first result. */
export function reserveSlot(context: Context, reservation: SlotReservation): Promise<string> {
  // An open transaction may hold a host lock that the head of the queue waits for, so it must not join the queue.
  if (context.session) return commitReservation(context, reservation);
  const { hostIds } = reservation.criteria;
  const isContended = hostIds.some((hostId) => context.hostQueue.isBusy(hostId));
  return runInHostQueue(context, hostIds, async () => {
    // Under contention, refuses a taken slot without the cost of a transaction. A repeat still runs one, because
    // only its commit proves that a majority of the replica set has the first result.
    if (isContended) await checkReservation(context, reservation);
    return runTransaction(context, (transaction) => commitReservation(transaction, reservation));
  });
}
