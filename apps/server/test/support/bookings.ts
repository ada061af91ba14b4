import { endpoints } from '@repo/contracts';
import { HOUR_MS } from '@repo/time';
import { findEmail, findEmailLink } from './emails';
import { createBooking, createHostWithMeetingType, createMeetingType, TOM } from './factories';

export const GROUP_SETTINGS = { name: 'Workshop', kind: 'group', maxParticipants: 3 };

/** Converts 'HH:mm' in UTC on the tests' usual date to an instant. */
export function buildStart(time) {
  return `2027-02-09T${time}:00.000Z`;
}

export function findManageUrl(emails, address) {
  return findEmailLink(findEmail(emails, address), '(?:Manage booking|Accept or decline|View booking)');
}

/** Books as an invitee, delivers the emails, and returns the booking's id and the invitee's manage link. */
export async function bookAndDeliver(server, meetingType, time, invitee = { email: 'mei@example.com' }) {
  const { id } = await createBooking(server, meetingType, buildStart(time), invitee);
  return { id, manageUrl: findManageUrl(await server.deliverEmails(), invitee.email) };
}

/** Creates Sofia with a meeting type that Mei has booked at 10:00. */
export async function createBookedHost(server, settings) {
  const { host, meetingType } = await createHostWithMeetingType(server, settings);
  return { host, meetingType, ...(await bookAndDeliver(server, meetingType, '10:00')) };
}

export function getBooking(user, id) {
  return user.call(endpoints.getBooking, { params: { id } });
}

/** Sends a request about the booking `id` and resolves to `{ status, body }`. */
export function sendChange(user, endpoint, id, body = {}, headers = {}) {
  return user.send(endpoint, { params: { id }, body, headers });
}

export function sendReschedule(user, id, time, headers) {
  return sendChange(user, endpoints.rescheduleBooking, id, { start: buildStart(time) }, headers);
}

export async function listRescheduleTimes(user, id) {
  const query = { from: buildStart('00:00'), to: buildStart('23:59') };
  const { slots } = await user.call(endpoints.listRescheduleSlots, { params: { id }, query });
  return slots.map(({ start }) => start.slice(11, 16));
}

export function listParticipantNames({ participants }) {
  return participants.map(({ name }) => name);
}

/** Lists emails as 'mei@example.com REQUEST', sorted. */
export function listInvitationMethods(emails) {
  return emails.map(({ to, invitation }) => `${to} ${invitation.method}`).sort();
}

export async function listBookings(viewer, filter = 'upcoming') {
  return (await viewer.call(endpoints.listBookings, { query: { filter } })).items;
}

/** Books the meeting type once, and copies that booking to each of `count - 1` following hours. */
export async function insertHourlyBookings(server, meetingType, count) {
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');
  const booking = await server.collections.bookings.findOne({ meetingTypeId: meetingType.id });
  const copies = Array.from({ length: count - 1 }, (_, index) => ({
    ...booking,
    _id: `${booking._id}-${index}`,
    start: new Date(booking.start.getTime() + (index + 1) * HOUR_MS),
    end: new Date(booking.end.getTime() + (index + 1) * HOUR_MS),
  }));
  await server.collections.bookings.insertMany(copies);
  await server.deliverEmails();
}

/** Makes `host` busy for an hour from `time`, with a personal booking. */
export async function occupyHost(server, host, time) {
  await createBooking(server, await createMeetingType(host, { scope: 'personal' }), buildStart(time), TOM);
}
