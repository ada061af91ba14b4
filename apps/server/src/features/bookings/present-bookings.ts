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

function convertBooking(booking: BookingDocument, usersById: UsersById, now: Date): Booking {
  return {
    ...booking,
    id: booking._id,
    hosts: booking.hostIds.map((hostId) => presentHost(usersById, hostId)),
    start: booking.start.toISOString(),
    end: booking.end.toISOString(),
    status: booking.status !== 'cancelled' && booking.end <= now ? 'completed' : booking.status,
    history: booking.history.map((entry) => ({
      ...entry,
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
  const usersById = await loadUsers(context, bookings.flatMap(listUserIds));
  return bookings.map((booking) => convertBooking(booking, usersById, context.clock.getNow()));
}

export async function presentBooking(context: Context, booking: BookingDocument): Promise<Booking> {
  return convertBooking(booking, await loadUsers(context, listUserIds(booking)), context.clock.getNow());
}
