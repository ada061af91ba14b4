import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import { createIntegerSchema, instantSchema } from './fields';
import { LIMITS } from './limits';

/** Outputs distinct UTC instants in ascending order, so that two spellings of one instant count once. */
const slotStartsSchema = v.pipe(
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
export const pollStatusSchema = v.picklist(['open', 'closed', 'confirmed']);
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

export const pollEndpoints = {} as const satisfies Record<string, Endpoint>;
