import { pushDataSchema } from '@repo/contracts';
import * as v from 'valibot';
import type { Resource } from '../../api/query-client';

interface PushTarget {
  /** The screen that a tap opens. */
  path: string;
  staleResources: Resource[];
}

/** Returns undefined for `data` that is not a push of this app version. */
export function parsePushTarget(data: unknown): PushTarget | undefined {
  const result = v.safeParse(pushDataSchema, data);
  if (!result.success) return undefined;
  const { type, bookingId, meetingTypeId } = result.output;
  if (type === 'invite.accepted') return { path: '/organization', staleResources: ['organization'] };
  if (type === 'poll.voted') {
    return {
      path: meetingTypeId ? `/polls/${encodeURIComponent(meetingTypeId)}` : '/meeting-types',
      staleResources: ['polls', 'meetingTypes', 'clients'],
    };
  }
  return {
    path: bookingId ? `/bookings/${encodeURIComponent(bookingId)}` : '/',
    staleResources: ['bookings', 'slots', 'clients', 'polls'],
  };
}
