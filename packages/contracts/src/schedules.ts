import * as v from 'valibot';
import type { Endpoint } from './endpoint';

const timeRangeSchema = v.object({ start: v.string(), end: v.string() });

export const scheduleSchema = v.object({
  id: v.string(),
  name: v.string(),
  isGlobal: v.boolean(),
  timeZone: v.string(),
  /** Keyed by weekday, where 0 is Sunday. */
  weekly: v.record(v.string(), v.array(timeRangeSchema)),
});
export type Schedule = v.InferOutput<typeof scheduleSchema>;

export const scheduleEndpoints = {
  listSchedules: {
    method: 'GET',
    path: '/schedules',
    summary: 'List the schedules that the caller may see',
    response: v.object({ items: v.array(scheduleSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
