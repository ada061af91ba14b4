import type { Booking } from '@repo/contracts';
import type { Context } from '../../context';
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
}

async function loadRelatedRecords(context: Context, bookings: BookingDocument[]): Promise<RelatedRecords> {
  const { collections, session } = context;
  const clientIds = bookings.flatMap(({ participants }) => participants.map(({ clientId }) => clientId));
  const clients = await collections.clients
    .find({ _id: { $in: clientIds } }, { session, projection: { phoneE164: 1 } })
    .toArray();
  return {
    usersById: await loadUsers(context, bookings.flatMap(listUserIds)),
    phonesByClientId: new Map(clients.map(({ _id, phoneE164 }) => [_id, phoneE164])),
  };
}

function convertBooking(booking: BookingDocument, { usersById, phonesByClientId }: RelatedRecords, now: Date): Booking {
  return {
    ...booking,
    id: booking._id,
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
