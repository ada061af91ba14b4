import type { Participant } from '@repo/contracts';
import type { Context } from '../../../context';
import { loadUsers } from '../../auth/profiles';
import type { BookingDocument, EmailDeliveryDocument } from '../collections';
import type { BookingNotice } from './booking-notice';
import type { NoticeRequest } from './notice-requests';

export interface NoticeDetails {
  notices: NoticeRequest[];
  /** The previous start of a rescheduled booking. */
  fromStart?: Date;
  reason?: string;
  /** The participant who joined, left or answered. */
  participant?: Participant;
}

interface AddressedNotice {
  recipient: EmailDeliveryDocument['recipient'];
  notice: BookingNotice;
}

/** A notice copies its data, so it can be sent after the booking or a host's account is deleted. */
export async function buildNotices(
  context: Context,
  booking: BookingDocument,
  { notices: requests, fromStart, reason, participant }: NoticeDetails,
): Promise<AddressedNotice[]> {
  const { _id: bookingId, title, start, end, location, sequence, hostIds, participants } = booking;
  const recipientHostIds = requests.flatMap((request) => ('hostId' in request ? request.hostId : []));
  const usersById = await loadUsers(context, [...hostIds, ...recipientHostIds]);
  const hosts = hostIds.flatMap((hostId) => usersById.get(hostId) ?? []);
  const hostNames = hosts.map(({ displayName }) => displayName);
  const common = { meeting: { bookingId, title, start, end, location, sequence, hostNames }, fromStart, reason };
  const invitee = participant ?? (participants.length === 1 ? participants[0] : undefined);

  function buildParticipantNotice(
    kind: BookingNotice['kind'],
    { id, status, name, email, timeZone, uses24HourClock }: Participant,
  ): AddressedNotice[] {
    if (!email) return [];
    const recipient = { name, email, timeZone, uses24HourClock, participant: { id, status } };
    const notice = { ...common, kind, recipient, counterpartNames: hostNames, replyTo: hosts[0]?.email };
    return [{ recipient: { name, email }, notice }];
  }

  function buildHostNotice(kind: BookingNotice['kind'], userId: string): AddressedNotice[] {
    const host = usersById.get(userId);
    if (!host) return [];
    const { displayName, email, timeZone, uses24HourClock } = host;
    const notice = {
      ...common,
      kind,
      recipient: { name: displayName, email, timeZone, uses24HourClock },
      counterpartNames: participants.filter(({ status }) => status !== 'declined').map(({ name }) => name),
      invitee: invitee && { name: invitee.name, note: invitee.note },
    };
    return [{ recipient: { userId }, notice }];
  }

  return requests.flatMap((request) =>
    'hostId' in request
      ? buildHostNotice(request.kind, request.hostId)
      : buildParticipantNotice(request.kind, request.participant),
  );
}
