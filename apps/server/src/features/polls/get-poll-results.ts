import type { PollResults } from '@repo/contracts';
import { createConflictCheck } from '@repo/scheduling';
import { MINUTE_MS } from '@repo/time';
import type { Context, UserContext } from '../../context';
import { loadVisibleMeetingType } from '../meeting-types/load-meeting-type';
import { loadHostCalendars } from '../slots/load-host-calendars';
import { buildSlotCriteria } from '../slots/slot-criteria';
import { loadVotes, requirePoll, type PollMeetingType } from './load-poll';
import { filterVotesForSlot, presentPoll } from './present-poll';

/** Maps each future candidate's start to the hosts who have a conflict with it. */
async function findBusyHostIds(context: Context, meetingType: PollMeetingType): Promise<Map<number, string[]>> {
  const { candidateSlots, confirmation } = meetingType.poll;
  const starts = candidateSlots.filter((start) => start > context.clock.getNow()).map((start) => start.getTime());
  if (confirmation || starts.length === 0) return new Map();
  // `round_robin` yields one calendar per host.
  const calendars = await loadHostCalendars(
    context,
    { ...buildSlotCriteria(meetingType), hostMode: 'round_robin' },
    { start: Math.min(...starts), end: Math.max(...starts) + 1 },
  );
  const checks = calendars.map((calendar) => ({ hostIds: calendar.hostIds, isFree: createConflictCheck(calendar) }));
  return new Map(
    starts.map((start) => [start, checks.flatMap(({ hostIds, isFree }) => (isFree(start) ? [] : hostIds))]),
  );
}

export async function getPollResults(context: UserContext, meetingTypeId: string): Promise<PollResults> {
  const meetingType = requirePoll(await loadVisibleMeetingType(context, meetingTypeId));
  const { poll, durationMin } = meetingType;
  const now = context.clock.getNow();
  const [votes, busyHostIdsByStart] = await Promise.all([
    loadVotes(context, meetingTypeId),
    findBusyHostIds(context, meetingType),
  ]);
  return {
    ...presentPoll(poll, votes, now),
    candidates: poll.candidateSlots.map((start) => ({
      start: start.toISOString(),
      end: new Date(start.getTime() + durationMin * MINUTE_MS).toISOString(),
      voterIds: filterVotesForSlot(votes, start).map(({ _id }) => _id),
      busyHostIds: busyHostIdsByStart.get(start.getTime()) ?? [],
      isPast: start <= now,
    })),
    voters: votes
      .filter(({ slotStarts }) => slotStarts.length > 0)
      .map((vote) => ({ ...vote, id: vote._id, phoneE164: vote.phone })),
  };
}
