import { PALETTE_NAMES } from '@repo/design-tokens';
import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  scopeSchema,
  slugSchema,
} from './fields';
import { LIMITS } from './limits';
import { locationInputSchema, locationSchema } from './locations';
import { pollInputSchema, pollSchema } from './polls';
import { hostSchema } from './users';

export const meetingKindSchema = v.picklist(['one_on_one', 'group', 'poll']);
export type MeetingKind = v.InferOutput<typeof meetingKindSchema>;

const hostModeSchema = v.picklist(['collective', 'round_robin']);
export type HostMode = v.InferOutput<typeof hostModeSchema>;

export const colorSchema = v.picklist(PALETTE_NAMES);

const durationSchema = createIntegerSchema(LIMITS.minDurationMin, LIMITS.maxDurationMin, 'minutes');
const bufferSchema = createIntegerSchema(0, LIMITS.maxBufferMin, 'minutes');
const hostIdsSchema = v.pipe(
  v.array(idSchema),
  v.transform((hostIds) => [...new Set(hostIds)]),
  v.maxLength(LIMITS.hostCount, `Choose at most ${LIMITS.hostCount} hosts.`),
);

const meetingTypeFieldsSchema = v.object({
  name: nameSchema,
  description: v.optional(longTextSchema, ''),
  color: v.optional(colorSchema, 'teal'),
  durationMin: durationSchema,
  slotStepMin: v.optional(v.nullable(durationSchema), null),
  bufferBeforeMin: v.optional(bufferSchema, 0),
  bufferAfterMin: v.optional(bufferSchema, 0),
  minNoticeMin: v.optional(createIntegerSchema(0, LIMITS.maxNoticeMin, 'minutes'), 0),
  horizonDays: v.optional(createIntegerSchema(1, LIMITS.maxHorizonDays, 'days'), 60),
  location: v.optional(locationInputSchema, { kind: 'video', value: '' }),
  /** Null generates the slug from `name` on creation, and keeps it on update. */
  slug: v.optional(createOptionalTextSchema(slugSchema), null),
  active: v.optional(v.boolean(), true),

  // On update, each field below keeps its stored value when it is absent.

  /** Defaults to `one_on_one`. */
  kind: v.optional(meetingKindSchema),
  /** The seats of a group. Other kinds ignore it. */
  maxParticipants: v.optional(createIntegerSchema(1, LIMITS.participantCount, 'people')),
  secret: v.optional(v.boolean()),
  /** Null, the default, applies each host's global schedule. */
  scheduleId: v.optional(v.nullable(idSchema)),
  /** Defaults to the caller's organization, if any. A type can move into it, but not out. */
  scope: v.optional(scopeSchema),
  /** Defaults to the caller. */
  hostIds: v.optional(hostIdsSchema),
  hostMode: v.optional(hostModeSchema),
  /** Required for a poll. Other kinds ignore it. */
  poll: v.optional(v.nullable(pollInputSchema)),
});

/** The server applies these messages again, after it merges an update with the stored type. */
export const MEETING_TYPE_MESSAGES = {
  roundRobinKind: 'Round robin works only for one-on-one meetings.',
  missingHost: 'Choose at least one host.',
  missingPoll: 'Add the times that people can vote on.',
};

export const meetingTypeInputSchema = v.pipe(
  meetingTypeFieldsSchema,
  v.forward(
    v.partialCheck(
      [['kind'], ['hostMode']],
      ({ kind = 'one_on_one', hostMode }) => hostMode !== 'round_robin' || kind === 'one_on_one',
      MEETING_TYPE_MESSAGES.roundRobinKind,
    ),
    ['hostMode'],
  ),
  v.forward(
    v.partialCheck(
      [['active'], ['hostIds']],
      ({ active, hostIds }) => !active || hostIds?.length !== 0,
      MEETING_TYPE_MESSAGES.missingHost,
    ),
    ['hostIds'],
  ),
  v.forward(
    v.partialCheck(
      [['kind'], ['poll']],
      ({ kind, poll }) => kind !== 'poll' || poll !== null,
      MEETING_TYPE_MESSAGES.missingPoll,
    ),
    ['poll'],
  ),
);
export type MeetingTypeInput = v.InferOutput<typeof meetingTypeInputSchema>;

const meetingTypeSchema = v.object({
  id: v.string(),
  ownerId: v.string(),
  orgId: v.nullable(v.string()),
  hosts: v.array(hostSchema),
  hostMode: hostModeSchema,
  name: v.string(),
  description: v.string(),
  color: colorSchema,
  kind: meetingKindSchema,
  durationMin: v.number(),
  slotStepMin: v.nullable(v.number()),
  bufferBeforeMin: v.number(),
  bufferAfterMin: v.number(),
  minNoticeMin: v.number(),
  horizonDays: v.number(),
  maxParticipants: v.number(),
  /** Null applies each host's global schedule. */
  scheduleId: v.nullable(v.string()),
  location: locationSchema,
  secret: v.boolean(),
  slug: v.string(),
  /** The booking page, with the token of a secret type. */
  url: v.string(),
  active: v.boolean(),
  canEdit: v.boolean(),
  /** True after the first booking or vote. */
  isKindLocked: v.boolean(),
  /** True after a poll's first vote. */
  isDurationLocked: v.boolean(),
  /** Non-null exactly when `kind` is `poll`. */
  poll: v.nullable(pollSchema),
});
export type MeetingType = v.InferOutput<typeof meetingTypeSchema>;

export const meetingTypeEndpoints = {
  listMeetingTypes: {
    method: 'GET',
    path: '/meeting-types',
    summary: 'List the meeting types that the caller may see',
    response: v.object({ items: v.array(meetingTypeSchema) }),
  },
  createMeetingType: {
    method: 'POST',
    path: '/meeting-types',
    summary: 'Create a meeting type',
    body: meetingTypeInputSchema,
    response: meetingTypeSchema,
    successStatus: 201,
  },
  updateMeetingType: {
    method: 'PUT',
    path: '/meeting-types/:id',
    summary: 'Replace the settings of a meeting type',
    params: idParamsSchema,
    body: meetingTypeInputSchema,
    response: meetingTypeSchema,
  },
  getMeetingType: {
    method: 'GET',
    path: '/meeting-types/:id',
    summary: 'Get a meeting type',
    params: idParamsSchema,
    response: meetingTypeSchema,
  },
  duplicateMeetingType: {
    method: 'POST',
    path: '/meeting-types/:id/duplicate',
    summary: 'Create an inactive copy of a meeting type, without its bookings, votes or links',
    params: idParamsSchema,
    response: meetingTypeSchema,
    successStatus: 201,
  },
  setMeetingTypeActive: {
    method: 'PUT',
    path: '/meeting-types/:id/active',
    summary: 'Activate or deactivate a meeting type',
    params: idParamsSchema,
    body: v.object({ active: v.boolean() }),
    response: meetingTypeSchema,
  },
  regenerateMeetingTypeLink: {
    method: 'POST',
    path: '/meeting-types/:id/regenerate-link',
    summary: 'Replace the token of a secret meeting type and end its share links',
    params: idParamsSchema,
    response: meetingTypeSchema,
  },
  deleteMeetingType: {
    method: 'DELETE',
    path: '/meeting-types/:id',
    summary: 'Delete a meeting type that has no future bookings, with its votes and share links',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
