import { createSlug } from '@repo/contracts';
import { randomInt } from 'node:crypto';
import type { Context } from '../../context';
import { createValidationError } from '../../http/api-error';
import { signValues } from '../../tokens';
import type { HandleDocument } from './collections';

/** The first path segments that the server uses, or may come to use. */
export const RESERVED_HANDLES = new Set([
  'admin',
  'api',
  'app',
  'assets',
  'auth',
  'dev',
  'health',
  'help',
  'invitations',
  'manage',
  'privacy',
  's',
  'terms',
  'votes',
]);

type HandleOwner = Omit<HandleDocument, '_id'>;

/** Matches no profile. */
const DELETED_PROFILE_ID = 'deleted';

/** The colon cannot occur in a handle. */
function buildTombstoneId({ config }: Context, handle: string): string {
  return `${DELETED_PROFILE_ID}:${signValues(config.secretKey, 'deleted-handle', handle)}`;
}

/** Returns whether `handle` now belongs to `owner`, for whom it may have been reserved already. */
async function reserveHandle(context: Context, owner: HandleOwner, handle: string): Promise<boolean> {
  const { collections, session } = context;
  if (RESERVED_HANDLES.has(handle)) return false;
  if (await collections.handles.findOne({ _id: buildTombstoneId(context, handle) }, { session })) return false;
  const reservation = await collections.handles.findOneAndUpdate(
    { _id: handle },
    { $setOnInsert: owner },
    { upsert: true, returnDocument: 'after', session },
  );
  return reservation?.profileId === owner.profileId;
}

/** Reserves the first free handle among: the first word of `name`, all of `name`, and `name` with a random number. */
export async function reserveGeneratedHandle(context: Context, name: string, owner: HandleOwner): Promise<string> {
  const slug = createSlug(name);
  const preferredHandles = owner.profileKind === 'user' ? [slug.replace(/-.*/, ''), slug] : [slug];
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    const handle = preferredHandles[attemptIndex] ?? `${slug || owner.profileKind}-${randomInt(1000, 1_000_000)}`;
    if (handle.length >= 2 && (await reserveHandle(context, owner, handle))) return handle;
  }
}

/** Reserves `handle`, which may be a former handle of `owner`. The caller stores it on the user or organization. */
export async function changeHandle(context: Context, owner: HandleOwner, handle: string): Promise<void> {
  if (!(await reserveHandle(context, owner, handle)))
    throw createValidationError({ handle: 'That link is taken. Try another.' });
}

/**
 * Replaces each handle of `userId` by a tombstone that holds only its HMAC, because a handle is usually a name.
 * The handle stays reserved, so that a printed QR code never leads to a stranger's page.
 */
export async function deleteUserHandles(transaction: Context, userId: string): Promise<void> {
  const { collections, session } = transaction;
  for (const handle of await collections.handles.distinct('_id', { profileId: userId }, { session })) {
    await collections.handles.insertOne(
      { _id: buildTombstoneId(transaction, handle), profileKind: 'user', profileId: DELETED_PROFILE_ID },
      { session },
    );
  }
  await collections.handles.deleteMany({ profileId: userId }, { session });
}
