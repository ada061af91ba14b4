import { LIMITS, type PollInput } from '@repo/contracts';
import { addDays, getLocalDate } from '@repo/time';
import { convertToIsoInstant, convertToLocalDateTime } from './local-date-time';

const VOTING_DAY_COUNT = 3;
const CLOSING_TIME = '17:00';
const FIRST_CANDIDATE_TIME = '10:00';

/** As `maxVotesPerInvitee`, this lets a voter choose every candidate. */
export const UNLIMITED_VOTE_COUNT = LIMITS.pollCandidateCount;

export function createDefaultPoll(now: number, timeZone: string): PollInput {
  const closingDate = addDays(getLocalDate(now, timeZone), VOTING_DAY_COUNT);
  return {
    candidateSlots: [],
    maxVotesPerInvitee: UNLIMITED_VOTE_COUNT,
    closesAt: convertToIsoInstant({ date: closingDate, time: CLOSING_TIME }, timeZone),
  };
}

/** Returns a start on the day after the latest candidate, `closesAt` and `now`, at the last candidate's local time. */
export function createNextCandidate({ candidateSlots, closesAt }: PollInput, now: number, timeZone: string): string {
  const latestInstant = Math.max(now, ...[closesAt, ...candidateSlots].map((instant) => Date.parse(instant)));
  const lastStart = candidateSlots.at(-1);
  const time = lastStart ? convertToLocalDateTime(lastStart, timeZone).time : FIRST_CANDIDATE_TIME;
  return convertToIsoInstant({ date: addDays(getLocalDate(latestInstant, timeZone), 1), time }, timeZone);
}
