import { createSlug } from '@repo/contracts';
import { randomInt } from 'node:crypto';
import type { Context } from '../../context';
import { createValidationError } from '../../http/api-error';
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

/** Returns whether `handle` now belongs to `owner`, for whom it may have been reserved already. */
async function reserveHandle({ collections, session }: Context, owner: HandleOwner, handle: string): Promise<boolean> {
  if (RESERVED_HANDLES.has(handle)) return false;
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
