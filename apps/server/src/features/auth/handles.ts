import { createSlug } from '@repo/contracts';
import { randomInt } from 'node:crypto';
import type { Context } from '../../context';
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

/** Reserves the first free handle among: the first word of `name`, all of `name`, and `name` with a random number. */
export async function reserveGeneratedHandle(
  { collections, session }: Context,
  name: string,
  profile: Omit<HandleDocument, '_id'>,
): Promise<string> {
  const slug = createSlug(name);
  const preferredHandles = profile.profileKind === 'user' ? [slug.replace(/-.*/, ''), slug] : [slug];
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    const handle = preferredHandles[attemptIndex] ?? `${slug || profile.profileKind}-${randomInt(1000, 1_000_000)}`;
    if (handle.length < 2 || RESERVED_HANDLES.has(handle)) continue;
    const { upsertedCount } = await collections.handles.updateOne(
      { _id: handle },
      { $setOnInsert: profile },
      { upsert: true, session },
    );
    if (upsertedCount === 1) return handle;
  }
}
