import { PALETTE_NAMES } from '@repo/design-tokens';
import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  idParamsSchema,
  longTextSchema,
  nameSchema,
  slugSchema,
} from './fields';
import { LIMITS } from './limits';
import { locationInputSchema, locationSchema } from './locations';
import { hostSchema } from './users';

export const meetingKindSchema = v.picklist(['one_on_one', 'group', 'poll']);
export type MeetingKind = v.InferOutput<typeof meetingKindSchema>;

export const hostModeSchema = v.picklist(['collective', 'round_robin']);
export type HostMode = v.InferOutput<typeof hostModeSchema>;

export const colorSchema = v.picklist(PALETTE_NAMES);

const durationSchema = createIntegerSchema(LIMITS.minDurationMin, LIMITS.maxDurationMin, 'minutes');
const bufferSchema = createIntegerSchema(0, LIMITS.maxBufferMin, 'minutes');

export const meetingTypeInputSchema = v.object({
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
});
export type MeetingTypeInput = v.InferOutput<typeof meetingTypeInputSchema>;

export const meetingTypeSchema = v.object({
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
} as const satisfies Record<string, Endpoint>;
