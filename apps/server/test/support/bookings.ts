import { endpoints } from '@repo/contracts';
import { findEmail, findEmailLink } from './emails';
import { createBooking, createHostWithMeetingType } from './factories';

export const TOM = { name: 'Tom Becker', email: 'tom@example.com' };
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
