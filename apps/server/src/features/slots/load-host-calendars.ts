import { countTakenSeats, LIMITS } from '@repo/contracts';
import type { Buffers, Interval, SlotInput } from '@repo/scheduling';
import { MINUTE_MS } from '@repo/time';
import type { Context } from '../../context';
import { runReads } from '../../database/run-reads';
import { ACTIVE_STATUS_FILTER, HOST_CALENDAR_INDEX, type BookingDocument } from '../bookings/collections';
import { addHolidayDates } from '../schedules/add-holiday-dates';
import type { ScheduleDocument } from '../schedules/collections';
import type { SlotCriteria } from './slot-criteria';

export interface BookedInterval extends Interval, Buffers {
  id: string;
  meetingTypeId: string;
  hostIds: string[];
  takenSeatCount: number;
}

/** The slot input of hosts who must all be free. */
export interface HostCalendar extends SlotInput {
  hostIds: string[];
  bookings: BookedInterval[];
}

/** The largest distance between the starts of two meetings that conflict. */
const CONFLICT_MARGIN_MS = (LIMITS.maxDurationMin + LIMITS.maxBufferMin) * MINUTE_MS;

/** The default first batch of 101 documents would cost a second round trip. */
const BATCH_SIZE = 10_000;

const BOOKING_PROJECTION = { start: 1, end: 1, bufferBeforeMin: 1, bufferAfterMin: 1, meetingTypeId: 1, hostIds: 1 };

async function loadBookings(
  { collections, session }: Context,
  criteria: SlotCriteria,
  from: Date,
  to: Date,
): Promise<BookedInterval[]> {
  const projection = criteria.group ? { ...BOOKING_PROJECTION, 'participants.status': 1 } : BOOKING_PROJECTION;
  const { hostIds, groupTypeId, plannedBookings = [], ignoredBookingId } = criteria;
  const branches = [{ hostIds: { $in: hostIds } }, ...(groupTypeId ? [{ meetingTypeId: groupTypeId }] : [])];
  const activeInRange = { start: { $gte: from, $lt: to }, status: ACTIVE_STATUS_FILTER };
  const storedBookings = await collections.bookings
    .find(
      { $or: branches.map((branch) => ({ ...branch, ...activeInRange })) },
      { session, batchSize: BATCH_SIZE, hint: groupTypeId ? undefined : HOST_CALENDAR_INDEX },
    )
    .project<Pick<BookingDocument, '_id' | keyof typeof BOOKING_PROJECTION> & Partial<BookingDocument>>(projection)
    .toArray();
  const plannedIds = new Set(plannedBookings.map(({ _id }) => _id));
  return [...storedBookings.filter(({ _id }) => !plannedIds.has(_id)), ...plannedBookings]
    .filter(({ _id }) => _id !== ignoredBookingId)
    .map(({ _id: id, start, end, bufferBeforeMin, bufferAfterMin, meetingTypeId, hostIds, participants = [] }) => ({
      id,
      start: start.getTime(),
      end: end.getTime(),
      bufferBeforeMin,
      bufferAfterMin,
      meetingTypeId,
      hostIds,
      takenSeatCount: countTakenSeats(participants),
    }));
}

async function loadBusyBlocks(
  { collections, session }: Context,
  hostIds: string[],
  from: Date,
  to: Date,
): Promise<(Interval & { userId: string })[]> {
  const busyBlocks = await collections.busyBlocks
    .find(
      { userId: { $in: hostIds }, start: { $lt: to }, end: { $gt: from } },
      { session, batchSize: BATCH_SIZE, projection: { _id: 0, userId: 1, start: 1, end: 1 } },
    )
    .toArray();
  return busyBlocks.map(({ userId, start, end }) => ({ userId, start: start.getTime(), end: end.getTime() }));
}

function loadSchedules(
  { collections, session }: Context,
  { scheduleId, hostIds }: SlotCriteria,
): Promise<ScheduleDocument[]> {
  const filter = scheduleId ? { _id: scheduleId } : { ownerId: { $in: hostIds }, isGlobal: true };
  return collections.schedules.find(filter, { session }).toArray();
}

/** Returns one calendar for collective hosts, or one for each round-robin host. */
export async function loadHostCalendars(
  context: Context,
  criteria: SlotCriteria,
  queryInterval: Interval,
): Promise<HostCalendar[]> {
  const from = new Date(queryInterval.start - CONFLICT_MARGIN_MS);
  const to = new Date(queryInterval.end + CONFLICT_MARGIN_MS);
  const [schedules, bookings, busyBlocks] = await runReads(context, [
    () => loadSchedules(context, criteria),
    () => loadBookings(context, criteria, from, to),
    () => loadBusyBlocks(context, criteria.hostIds, from, to),
  ]);

  const hostGroups =
    criteria.hostMode === 'round_robin' ? criteria.hostIds.map((hostId) => [hostId]) : [criteria.hostIds];
  return hostGroups.map((hostIds) => {
    const hostSchedules = criteria.scheduleId
      ? schedules
      : hostIds.flatMap((hostId) => schedules.filter(({ ownerId }) => ownerId === hostId));
    return {
      hostIds,
      now: context.clock.getNow().getTime(),
      queryInterval,
      slotRules: criteria.slotRules,
      schedules: hostSchedules.map((schedule) => addHolidayDates(context, schedule, queryInterval)),
      bookings: bookings.filter(
        (booking) =>
          booking.meetingTypeId === criteria.groupTypeId || booking.hostIds.some((hostId) => hostIds.includes(hostId)),
      ),
      busyBlocks: busyBlocks.filter(({ userId }) => hostIds.includes(userId)),
    };
  });
}
