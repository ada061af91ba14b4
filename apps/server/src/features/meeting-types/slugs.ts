import { createSlug } from '@repo/contracts';
import type { Context } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { createValidationError } from '../../http/api-error';

/** Returns the slug of `name`, with the lowest numeric suffix that makes it unique under `profileId`. */
export async function generateSlug(
  { collections, session }: Context,
  profileId: string,
  name: string,
): Promise<string> {
  const baseSlug = createSlug(name) || 'meeting';
  const usedSlugs = new Set(await collections.meetingTypes.distinct('slug', { profileId }, { session }));
  let slug = baseSlug;
  for (let suffix = 2; usedSlugs.has(slug); suffix += 1) slug = `${baseSlug}-${suffix}`;
  return slug;
}

/** Rethrows a violation of the unique slug index as a field error. */
export function rethrowSlugConflict(error: unknown): never {
  throw isDuplicateKeyError(error)
    ? createValidationError({ slug: 'Another meeting type already uses this link.' })
    : error;
}
