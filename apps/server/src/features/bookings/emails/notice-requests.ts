import type { Participant } from '@repo/contracts';
import type { BookingDocument } from '../collections';
import type { NoticeKind } from './booking-notice';

/** Names the recipient and the kind of one email. */
export type NoticeRequest = { kind: NoticeKind } & ({ hostId: string } | { participant: Participant });

export function listHostNotices(kind: NoticeKind, hostIds: string[]): NoticeRequest[] {
  return hostIds.map((hostId) => ({ kind, hostId }));
}

/** Leaves out those who declined. */
export function listParticipantNotices(kind: NoticeKind, participants: Participant[]): NoticeRequest[] {
  return participants.filter(({ status }) => status !== 'declined').map((participant) => ({ kind, participant }));
}

export function listNoticesForEveryone(kind: NoticeKind, { participants, hostIds }: BookingDocument): NoticeRequest[] {
  return [...listParticipantNotices(kind, participants), ...listHostNotices(kind, hostIds)];
}

const NOTICE_KINDS_BY_STATUS = { accepted: 'confirmed', invited: 'invited', declined: 'declined' } as const;

/** Returns the notice that tells `participant` their current status. */
export function createStatusNotice(participant: Participant): NoticeRequest {
  return { kind: NOTICE_KINDS_BY_STATUS[participant.status], participant };
}
