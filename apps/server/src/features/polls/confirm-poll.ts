import type { Participant, PollResults } from '@repo/contracts';
import type { Context, UserContext } from '../../context';
import { ApiError, createValidationError } from '../../http/api-error';
import { createParticipant } from '../bookings/create-participant';
import { insertBooking } from '../bookings/insert-booking';
import { reserveSlot } from '../bookings/reserve-slot';
import { loadVisibleMeetingType } from '../meeting-types/load-meeting-type';
import type { FreeSlot } from '../slots/list-free-slots';
import { buildSlotCriteria } from '../slots/slot-criteria';
import { enqueueResultEmails } from './emails/result-email';
import { getPollResults } from './get-poll-results';
import { loadVotes, requirePoll, type PollMeetingType } from './load-poll';
import { filterVotesForSlot } from './present-poll';

function createConfirmedError(meetingTypeId: string): ApiError {
  return new ApiError('poll_closed', `meetingTypeId=${meetingTypeId} is already confirmed`);
}

async function bookVoters(
  transaction: Context,
  meetingType: PollMeetingType,
  slot: FreeSlot,
  userId: string,
): Promise<string> {
  const { collections, session } = transaction;
  const start = new Date(slot.start);
  const votes = await loadVotes(transaction, meetingType._id);
  const slotVotes = filterVotesForSlot(votes, start);
  if (slotVotes.length === 0) throw createValidationError({ start: 'Nobody has voted for this time.' });

  const participants: Participant[] = [];
  for (const { name, email, phone, timeZone, uses24HourClock, note } of slotVotes) {
    const details = { name, email, phoneE164: phone, timeZone, uses24HourClock, note, status: 'accepted' } as const;
    participants.push(await createParticipant(transaction, meetingType, details));
  }
  const bookingId = await insertBooking(transaction, { meetingType, slot, participants, by: { userId } });
  const { matchedCount } = await collections.meetingTypes.updateOne(
    { _id: meetingType._id, 'poll.confirmation': { $exists: false } },
    { $set: { 'poll.confirmation': { bookingId, start } } },
    { session },
  );
  if (matchedCount === 0) throw createConfirmedError(meetingType._id);

  const otherVotes = votes.filter((vote) => !slotVotes.includes(vote));
  await enqueueResultEmails(transaction, meetingType, slot.start, otherVotes);
  return bookingId;
}

/** A poll is confirmed once. Repeating that confirmation returns the same results; any other `start` is refused. */
export async function confirmPoll(context: UserContext, meetingTypeId: string, start: number): Promise<PollResults> {
  const meetingType = requirePoll(await loadVisibleMeetingType(context, meetingTypeId));
  try {
    await reserveSlot(context, {
      criteria: { ...buildSlotCriteria(meetingType), strictness: 'conflicts' },
      start,
      writeBooking: (transaction, slot) => bookVoters(transaction, meetingType, slot, context.actor.user._id),
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // An earlier or concurrent confirmation may be the cause of the refusal.
    const { confirmation } = requirePoll(await loadVisibleMeetingType(context, meetingTypeId)).poll;
    if (!confirmation) throw error;
    if (confirmation.start.getTime() !== start) throw createConfirmedError(meetingTypeId);
  }
  return getPollResults(context, meetingTypeId);
}
