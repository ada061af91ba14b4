import { DAY_MS } from '@repo/time';
import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import { idParamsSchema, instantSchema } from './fields';
import { LIMITS } from './limits';

export const publicMeetingTypeParamsSchema = v.object({ handle: v.string(), slug: v.string() });

/** `token` opens a secret meeting type. */
export const secretTokenQuerySchema = v.object({ token: v.optional(v.string()) });

export const slotQuerySchema = v.pipe(
  v.object({ from: instantSchema, to: instantSchema, ...secretTokenQuerySchema.entries }),
  v.forward(
    v.check(({ from, to }) => Date.parse(from) < Date.parse(to), 'The end must be after the start.'),
    ['to'],
  ),
  v.forward(
    v.check(
      ({ from, to }) => Date.parse(to) - Date.parse(from) <= LIMITS.slotQueryDays * DAY_MS,
      `Choose at most ${LIMITS.slotQueryDays} days.`,
    ),
    ['to'],
  ),
);

/** `freeSeatCount` is present for a group type. */
export const slotSchema = v.object({ start: v.string(), freeSeatCount: v.optional(v.number()) });
export type Slot = v.InferOutput<typeof slotSchema>;

export const slotListSchema = v.object({ slots: v.array(slotSchema) });

export const slotEndpoints = {
  listPublicSlots: {
    method: 'GET',
    path: '/public/:handle/:slug/slots',
    summary: 'List the free slots of a published meeting type',
    isPublic: true,
    params: publicMeetingTypeParamsSchema,
    query: slotQuerySchema,
    response: slotListSchema,
  },
  listSlots: {
    method: 'GET',
    path: '/meeting-types/:id/slots',
    summary: 'List the free slots of a meeting type',
    params: idParamsSchema,
    query: slotQuerySchema,
    response: slotListSchema,
  },
} as const satisfies Record<string, Endpoint>;
