import type { Participant } from '@repo/contracts';
import { MINUTE_MS } from '@repo/time';
import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import { ApiError } from '../../http/api-error';
import type { MeetingTypeDocument } from '../meeting-types/collections';
import type { FreeSlot } from '../slots/list-free-slots';
import type { BookingActor, BookingDocument } from './collections';
import { listNoticesForEveryone } from './emails/notice-requests';
import { announceBookingEvent } from './record-booking-event';
import { scheduleReminders } from './reminders';
import { buildSearchPrefixes } from './search-prefixes';

/** Counts the booking on its type and returns its hosts. Refuses when the type changed after the slot check read it. */
async function assignHosts(
  { collections, session }: Context,
  { _id, orgId, ownerId, hostIds, hostMode, kind, active }: MeetingTypeDocument,
  slot: FreeSlot,
): Promise<string[]> {
  const current = await collections.meetingTypes.findOneAndUpdate(
    { _id, orgId, ownerId, hostIds, kind, active },
    { $inc: { bookingCount: 1 } },
    { session, returnDocument: 'after' },
  );
  if (!current) throw new ApiError('slot_unavailable', `meetingTypeId=${_id} changed during the reservation`);
  if (hostMode === 'collective') return hostIds;

  const { lastAssignments, bookingCount } = current;
  const hostId = slot.freeHostIds.reduce((best, other) =>
    (lastAssignments[other] ?? 0) < (lastAssignments[best] ?? 0) ? other : best,
  );
  await collections.meetingTypes.updateOne(
    { _id },
    { $set: { [`lastAssignments.${hostId}`]: bookingCount } },
    { session },
  );
  return [hostId];
}

export interface NewBooking {
  meetingType: MeetingTypeDocument;
  slot: FreeSlot;
  participants: Participant[];
  by: BookingActor;
  notes?: string;
}

/** Call only from the `writeBooking` of `reserveSlot`. */
export async function insertBooking(
  transaction: Context,
  { meetingType, slot, participants, by, notes = '' }: NewBooking,
): Promise<string> {
  const { name, kind, color, ownerId, orgId, location, maxParticipants, bufferBeforeMin, bufferAfterMin } = meetingType;
  const booking: BookingDocument = {
    _id: createId(),
    meetingTypeId: meetingType._id,
    meetingTypeName: name,
    title: name,
    kind,
    color,
    ownerId,
    orgId,
    location,
    maxParticipants,
    bufferBeforeMin,
    bufferAfterMin,
    hostIds: await assignHosts(transaction, meetingType, slot),
    start: new Date(slot.start),
    end: new Date(slot.start + meetingType.durationMin * MINUTE_MS),
    status: 'confirmed',
    participants,
    notes,
    cancelReason: null,
    history: [],
    sequence: 0,
    version: 0,
    searchPrefixes: buildSearchPrefixes({ title: name, meetingTypeName: name, participants }),
    createdAt: transaction.clock.getNow(),
  };
  const notices = listNoticesForEveryone('confirmed', booking);
  const history = [await announceBookingEvent(transaction, booking, { action: 'created', by, notices })];
  await transaction.collections.bookings.insertOne({ ...booking, history }, { session: transaction.session });
  await scheduleReminders(transaction, booking);
  return booking._id;
}
