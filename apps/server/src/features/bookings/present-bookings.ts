import type { Booking } from '@repo/contracts';
import type { Context } from '../../context';
import { runReads } from '../../database/run-reads';
import { loadUsers, presentHost, type UsersById } from '../auth/profiles';
import type { BookingActor, BookingDocument } from './collections';

function listUserIds({ hostIds, history }: BookingDocument): string[] {
  const actors = history.flatMap(({ by, emails }) => [by, ...emails.map(({ recipient }) => recipient)]);
  return [...hostIds, ...actors.flatMap((actor) => ('userId' in actor ? actor.userId : []))];
}

function getActorName(usersById: UsersById, actor: BookingActor): string {
  return 'userId' in actor ? presentHost(usersById, actor.userId).displayName : actor.name;
}

interface RelatedRecords {
  usersById: UsersById;
  phonesByClientId: Map<string, string | null>;
  seatLimitsByTypeId: Map<string, number>;
}

async function loadPhones(
  { collections, session }: Context,
  bookings: BookingDocument[],
): Promise<RelatedRecords['phonesByClientId']> {
  const clientIds = bookings.flatMap(({ participants }) => participants.map(({ clientId }) => clientId));
  const clients = await collections.clients
    .find({ _id: { $in: clientIds } }, { session, projection: { phoneE164: 1 } })
    .toArray();
  return new Map(clients.map(({ _id, phoneE164 }) => [_id, phoneE164]));
}

async function loadSeatLimits(
  { collections, session }: Context,
  bookings: BookingDocument[],
): Promise<RelatedRecords['seatLimitsByTypeId']> {
  const typeIds = bookings.filter(({ kind }) => kind === 'group').map(({ meetingTypeId }) => meetingTypeId);
  if (typeIds.length === 0) return new Map();
  const meetingTypes = await collections.meetingTypes.find({ _id: { $in: typeIds } }, { session }).toArray();
  return new Map(meetingTypes.map(({ _id, maxParticipants }) => [_id, maxParticipants]));
}

async function loadRelatedRecords(context: Context, bookings: BookingDocument[]): Promise<RelatedRecords> {
  const [usersById, phonesByClientId, seatLimitsByTypeId] = await runReads(context, [
    () => loadUsers(context, bookings.flatMap(listUserIds)),
    () => loadPhones(context, bookings),
    () => loadSeatLimits(context, bookings),
  ]);
  return { usersById, phonesByClientId, seatLimitsByTypeId };
}

function convertBooking(
  booking: BookingDocument,
  { usersById, phonesByClientId, seatLimitsByTypeId }: RelatedRecords,
  now: Date,
): Booking {
  // Until a group meets, its type's current limit applies.
  const currentSeatLimit = booking.end > now ? seatLimitsByTypeId.get(booking.meetingTypeId) : undefined;
  return {
    ...booking,
    id: booking._id,
    maxParticipants: currentSeatLimit ?? booking.maxParticipants,
    hosts: booking.hostIds.map((hostId) => presentHost(usersById, hostId)),
    start: booking.start.toISOString(),
    end: booking.end.toISOString(),
    status: booking.status !== 'cancelled' && booking.end <= now ? 'completed' : booking.status,
    participants: booking.participants.map((participant) => ({
      ...participant,
      phoneE164: phonesByClientId.get(participant.clientId) ?? participant.phoneE164,
    })),
    history: booking.history.map((entry) => ({
      ...entry,
      fromStart: entry.fromStart?.toISOString(),
      at: entry.at.toISOString(),
      by: getActorName(usersById, entry.by),
      emails: entry.emails.map(({ id, status, recipient }) => ({
        id,
        status,
        recipientName: getActorName(usersById, recipient),
      })),
    })),
  };
}

export async function presentBookings(context: Context, bookings: BookingDocument[]): Promise<Booking[]> {
  const relatedRecords = await loadRelatedRecords(context, bookings);
  return bookings.map((booking) => convertBooking(booking, relatedRecords, context.clock.getNow()));
}

export async function presentBooking(context: Context, booking: BookingDocument): Promise<Booking> {
  return convertBooking(booking, await loadRelatedRecords(context, [booking]), context.clock.getNow());
}
