import type { MeetingType } from '@repo/contracts';

/** Returns the `params` and `query` that address the meeting type on public endpoints. */
export function buildPublicRequest({ url }: MeetingType): {
  params: { handle: string; slug: string };
  query: { token?: string };
} {
  const { pathname, searchParams } = new URL(url);
  const [, handle = '', slug = ''] = pathname.split('/');
  return { params: { handle, slug }, query: Object.fromEntries(searchParams) };
}
