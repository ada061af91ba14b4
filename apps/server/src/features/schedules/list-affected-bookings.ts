import { LIMITS, type Booking, type ScheduleHours } from '@repo/contracts';
import { createHoursCheck, type Interval } from '@repo/scheduling';
import { DAY_MS } from '@repo/time';
import type { Filter } from 'mongodb';
import type { UserContext } from '../../context';
import { buildHostVisibilityFilter } from '../../permissions';
import { ACTIVE_STATUS_FILTER, type BookingDocument } from '../bookings/collections';
import { presentBookings } from '../bookings/present-bookings';
import { addHolidayDates } from './add-holiday-dates';
import type { ScheduleDocument } from './collections';
import { listMeetingTypeIds } from './list-meeting-type-ids';
import { loadVisibleSchedule } from './load-schedule';

const MAX_ITEM_COUNT = 50;

/** The global schedule covers every booking that its owner hosts, except those of a type with a custom schedule. */
async function buildScheduleBookingFilter(
  context: UserContext,
  schedule: ScheduleDocument,
): Promise<Filter<BookingDocument>> {
  if (!schedule.isGlobal) return { meetingTypeId: { $in: await listMeetingTypeIds(context, schedule) } };
  const hostFilter = { hostIds: schedule.ownerId };
  const excludedTypeIds = await context.collections.meetingTypes.distinct('_id', {
    ...hostFilter,
    scheduleId: { $ne: null },
  });
  return { ...hostFilter, meetingTypeId: { $nin: excludedTypeIds } };
}

async function loadBookedIntervals(
  context: UserContext,
  schedule: ScheduleDocument,
  queryInterval: Interval,
): Promise<(Interval & { id: string })[]> {
  const bookings = await context.collections.bookings
    .find({
      ...(await buildScheduleBookingFilter(context, schedule)),
      ...buildHostVisibilityFilter(context.actor),
      status: ACTIVE_STATUS_FILTER,
      start: { $gte: new Date(queryInterval.start), $lt: new Date(queryInterval.end) },
    })
    .project<Pick<BookingDocument, '_id' | 'start' | 'end'>>({ start: 1, end: 1 })
    .toArray();
  return bookings.map(({ _id: id, start, end }) => ({ id, start: start.getTime(), end: end.getTime() }));
}

/** Previews `draftHours` without saving them. */
export async function listAffectedBookings(
  context: UserContext,
  scheduleId: string,
  draftHours: ScheduleHours,
): Promise<{ items: Booking[]; totalCount: number }> {
  const schedule = await loadVisibleSchedule(context, scheduleId);
  const now = context.clock.getNow().getTime();
  const queryInterval = { start: now, end: now + LIMITS.slotQueryDays * DAY_MS };
  const isInsideSavedHours = createHoursCheck(addHolidayDates(context, schedule, queryInterval), queryInterval);
  const isInsideDraftHours = createHoursCheck(addHolidayDates(context, draftHours, queryInterval), queryInterval);

  const affectedIds = (await loadBookedIntervals(context, schedule, queryInterval))
    .filter((interval) => isInsideSavedHours(interval) && !isInsideDraftHours(interval))
    .sort((first, second) => first.start - second.start)
    .map(({ id }) => id);
  const bookings = await context.collections.bookings
    .find({ _id: { $in: affectedIds.slice(0, MAX_ITEM_COUNT) } })
    .sort({ start: 1 })
    .toArray();
  return { items: await presentBookings(context, bookings), totalCount: affectedIds.length };
}
