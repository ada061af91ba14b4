import { LIMITS, MEETING_TYPE_MESSAGES, type PollInput } from '@repo/contracts';
import { DAY_MS } from '@repo/time';
import { createValidationError } from '../../http/api-error';
import type { PollSettings } from './collections';
import { includesInstant } from './present-poll';

/**
 * Merges `input` into the `stored` settings. Only a new value must be in the future, so that a poll stays editable
 * after its times pass. A confirmed poll keeps its settings, as the record of its result.
 */
export function resolvePollSettings(
  stored: PollSettings | null,
  input: PollInput | null | undefined,
  now: Date,
): PollSettings {
  if (stored && (!input || stored.confirmation)) return stored;
  if (!input) throw createValidationError({ poll: MEETING_TYPE_MESSAGES.missingPoll });
  const candidateSlots = input.candidateSlots.map((start) => new Date(start));
  const closesAt = new Date(input.closesAt);
  if (candidateSlots.some((start) => start <= now && !includesInstant(stored?.candidateSlots ?? [], start))) {
    throw createValidationError({ 'poll.candidateSlots': 'Remove the times that have already passed.' });
  }
  if (candidateSlots.some((start) => start.getTime() > now.getTime() + LIMITS.maxHorizonDays * DAY_MS)) {
    throw createValidationError({
      'poll.candidateSlots': `Choose times within the next ${LIMITS.maxHorizonDays} days.`,
    });
  }
  if (closesAt <= now && closesAt.getTime() !== stored?.closesAt.getTime()) {
    throw createValidationError({ 'poll.closesAt': 'Choose a closing time in the future.' });
  }
  return { ...stored, candidateSlots, maxVotesPerInvitee: input.maxVotesPerInvitee, closesAt };
}
