import type { MeetingTypeDocument } from '../meeting-types/collections';

/** Whether `meetingType` is a poll that takes votes at `now`: unconfirmed, before `closesAt`, with a future candidate. */
export function isPollOpen({ poll }: Pick<MeetingTypeDocument, 'poll'>, now: Date): boolean {
  return poll !== null && !poll.confirmation && now < poll.closesAt && poll.candidateSlots.some((start) => start > now);
}
