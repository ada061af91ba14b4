import type { RemovalPreview } from '@repo/contracts';
import { createConflictCheck, type SlotCheck } from '@repo/scheduling';
import type { Context, UserContext } from '../../context';
import { requireFound } from '../../http/api-error';
import type { BookingDocument } from '../bookings/collections';
import { loadHostCalendars } from '../slots/load-host-calendars';
import { buildConflictCriteria } from '../slots/slot-criteria';
import { getActorOrgId } from './memberships';
import { buildFutureBookingFilter } from './release-bookings';
import { assertValidRemoval, type RemovalRequest } from './remove-member';

const LISTED_BOOKING_COUNT = 100;

const BOOKING_PROJECTION = {
  title: 1,
  hostIds: 1,
  start: 1,
  end: 1,
  bufferBeforeMin: 1,
  bufferAfterMin: 1,
  'participants.name': 1,
};

/** Applies the check of `moveBookingToHost` to `bookings`, sorted by start, with one read of the host's calendar. */
async function findConflictingIds(context: Context, bookings: BookingDocument[], hostId: string): Promise<Set<string>> {
  const [first, last] = [bookings[0], bookings.at(-1)];
  if (!first || !last) return new Set();
  const calendars = await loadHostCalendars(
    context,
    { ...buildConflictCriteria(first), hostIds: [hostId], groupTypeId: undefined },
    { start: first.start.getTime(), end: last.start.getTime() + 1 },
  );
  const checksBySlotRules = new Map<string, SlotCheck[]>();
  const conflictingBookings = bookings.filter((booking) => {
    const { slotRules } = buildConflictCriteria(booking);
    const key = JSON.stringify(slotRules);
    const checks =
      checksBySlotRules.get(key) ?? calendars.map((calendar) => createConflictCheck({ ...calendar, slotRules }));
    checksBySlotRules.set(key, checks);
    return !checks.every((isFree) => isFree(booking.start.getTime()));
  });
  return new Set(conflictingBookings.map(({ _id }) => _id));
}

export async function previewMemberRemoval(context: UserContext, request: RemovalRequest): Promise<RemovalPreview> {
  const { collections } = context;
  const { userId, reassignToId } = request;
  const orgId = getActorOrgId(context);
  const organization = requireFound(await collections.organizations.findOne({ _id: orgId }), 'organization');
  await assertValidRemoval(context, organization, request);

  const [futureBookings, deactivatedMeetingTypes] = await Promise.all([
    collections.bookings
      .find(buildFutureBookingFilter(context, { orgId, userId }), { projection: BOOKING_PROJECTION })
      .sort({ start: 1 })
      .toArray(),
    collections.meetingTypes.find({ orgId, hostIds: [userId], active: true }).toArray(),
  ]);
  const bookings = futureBookings.filter(({ hostIds }) => hostIds.length === 1);
  const conflictingIds = reassignToId ? await findConflictingIds(context, bookings, reassignToId) : new Set<string>();

  return {
    bookingCount: bookings.length,
    conflictCount: conflictingIds.size,
    coHostedBookingCount: futureBookings.length - bookings.length,
    bookings: bookings
      .toSorted((first, second) => Number(conflictingIds.has(second._id)) - Number(conflictingIds.has(first._id)))
      .slice(0, LISTED_BOOKING_COUNT)
      .map(({ _id: id, title, start, end, participants }) => ({
        id,
        title,
        start: start.toISOString(),
        end: end.toISOString(),
        participantNames: participants.map(({ name }) => name),
        hasConflict: conflictingIds.has(id),
      })),
    deactivatedMeetingTypeNames: deactivatedMeetingTypes.map(({ name }) => name),
  };
}
