import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import {
  createIntegerSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  inviteeSchema,
  scopeSchema,
  emptyResponseSchema,
} from './fields';
import { LIMITS } from './limits';
import { publicMeetingTypeParamsSchema, secretTokenQuerySchema } from './slots';

/** Outputs distinct UTC instants in ascending order, so that two spellings of one instant count once. */
export const slotStartsSchema = v.pipe(
  v.array(instantSchema, 'Choose at least one time.'),
  v.transform((starts) => [...new Set(starts.map((start) => new Date(start).toISOString()))].sort()),
  v.maxLength(LIMITS.pollCandidateCount, `Choose at most ${LIMITS.pollCandidateCount} times.`),
);

export const pollInputSchema = v.object({
  /** An update that drops a candidate deletes the votes for it. */
  candidateSlots: v.pipe(slotStartsSchema, v.nonEmpty('Add at least one time.')),
  maxVotesPerInvitee: createIntegerSchema(1, LIMITS.pollCandidateCount, 'votes'),
  closesAt: instantSchema,
});
export type PollInput = v.InferOutput<typeof pollInputSchema>;

/** A `closed` poll takes no votes, and can still be confirmed. */
const pollStatusSchema = v.picklist(['open', 'closed', 'confirmed']);
export type PollStatus = v.InferOutput<typeof pollStatusSchema>;

export const pollSchema = v.object({
  candidateSlots: v.array(v.string()),
  /** Maps each of `candidateSlots` to its number of votes. */
  voteCounts: v.record(v.string(), v.number()),
  maxVotesPerInvitee: v.number(),
  closesAt: v.string(),
  status: pollStatusSchema,
  voterCount: v.number(),
  /** Non-null exactly when `status` is `confirmed`, as is `confirmedStart`. */
  bookingId: v.nullable(v.string()),
  confirmedStart: v.nullable(v.string()),
});
export type Poll = v.InferOutput<typeof pollSchema>;

export const voteInputSchema = v.object({
  slotStarts: v.pipe(slotStartsSchema, v.nonEmpty('Choose at least one time.')),
  ...inviteeSchema.entries,
});
export type VoteInput = v.InferOutput<typeof voteInputSchema>;

const publicPollSchema = v.object({
  isOpen: v.boolean(),
  closesAt: v.string(),
  maxVotesPerInvitee: v.number(),
  candidates: v.array(v.object({ start: v.string(), isFull: v.boolean() })),
});
export type PublicPoll = v.InferOutput<typeof publicPollSchema>;

const voterSchema = v.object({
  id: v.string(),
  clientId: v.string(),
  name: v.string(),
  email: v.string(),
  phoneE164: v.nullable(v.string()),
  timeZone: v.string(),
  note: v.string(),
});
export type Voter = v.InferOutput<typeof voterSchema>;

const pollCandidateSchema = v.object({
  start: v.string(),
  end: v.string(),
  /** The ids of its `voters`, earliest first. */
  voterIds: v.array(v.string()),
  /** The hosts who have a conflicting booking or busy block. Confirming is refused unless it is empty. */
  busyHostIds: v.array(v.string()),
  isPast: v.boolean(),
});
export type PollCandidate = v.InferOutput<typeof pollCandidateSchema>;

const pollResultsSchema = v.object({
  ...pollSchema.entries,
  candidates: v.array(pollCandidateSchema),
  voters: v.array(voterSchema),
});
export type PollResults = v.InferOutput<typeof pollResultsSchema>;

/** The editor's current values. Absent hosts, scope and schedule come from `meetingTypeId`, or are the defaults. */
export const pollDraftSchema = v.object({
  meetingTypeId: v.optional(idSchema),
  durationMin: createIntegerSchema(LIMITS.minDurationMin, LIMITS.maxDurationMin, 'minutes'),
  bufferBeforeMin: v.optional(createIntegerSchema(0, LIMITS.maxBufferMin, 'minutes'), 0),
  bufferAfterMin: v.optional(createIntegerSchema(0, LIMITS.maxBufferMin, 'minutes'), 0),
  scope: v.optional(scopeSchema),
  hostIds: v.optional(v.pipe(v.array(idSchema), v.maxLength(LIMITS.hostCount))),
  scheduleId: v.optional(v.nullable(idSchema)),
  /** Suggestions fall on other days than these. */
  candidateSlots: v.optional(slotStartsSchema, []),
  /** Suggestions start after it, and at least one day from now. */
  closesAt: v.optional(instantSchema),
});
export type PollDraft = v.InferOutput<typeof pollDraftSchema>;

export const pollEndpoints = {
  getPublicPoll: {
    method: 'GET',
    path: '/public/:handle/:slug/poll',
    summary: 'Get the future candidates and the limits of a published poll',
    isPublic: true,
    params: publicMeetingTypeParamsSchema,
    query: secretTokenQuerySchema,
    response: publicPollSchema,
  },
  createPublicVote: {
    method: 'POST',
    path: '/public/:handle/:slug/votes',
    summary: 'Vote in a poll. A repeat for one email address only resends the personal link',
    isPublic: true,
    params: publicMeetingTypeParamsSchema,
    query: secretTokenQuerySchema,
    body: voteInputSchema,
    response: emptyResponseSchema,
    successStatus: 201,
  },
  getPollResults: {
    method: 'GET',
    path: '/meeting-types/:id/poll',
    summary: 'Get the votes and voters of a poll, and the conflicts of its candidates',
    params: idParamsSchema,
    response: pollResultsSchema,
  },
  confirmPoll: {
    method: 'POST',
    path: '/meeting-types/:id/poll/confirm',
    summary: 'Book a candidate for its voters and close the poll. A repeat with the same start changes nothing',
    params: idParamsSchema,
    body: v.object({ start: instantSchema }),
    response: pollResultsSchema,
  },
  closePoll: {
    method: 'POST',
    path: '/meeting-types/:id/poll/close',
    summary: 'End the voting now. An update with a future closesAt reopens it',
    params: idParamsSchema,
    response: pollResultsSchema,
  },
  suggestPollSlots: {
    method: 'POST',
    path: '/poll-suggestions',
    summary: 'Suggest up to five free candidates, on distinct days, for a poll that need not be saved',
    body: pollDraftSchema,
    response: v.object({ candidateSlots: v.array(v.string()) }),
  },
} as const satisfies Record<string, Endpoint>;
