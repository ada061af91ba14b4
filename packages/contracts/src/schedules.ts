import * as v from 'valibot';
import { bookingSchema } from './bookings';
import type { Endpoint } from './endpoint';
import { dateSchema, emptyResponseSchema, idParamsSchema, nameSchema, scopeSchema, timeZoneSchema } from './fields';
import { colorSchema } from './meeting-types';
import { holidayCountryCodeSchema, scheduleHoursSchema } from './schedule-hours';
import { slotSchema } from './slots';

export * from './schedule-hours';

export const scheduleInputSchema = v.object({
  ...scheduleHoursSchema.entries,
  /** The global schedule ignores `name` and `scope`. */
  name: nameSchema,
  /** When absent, a new schedule goes to the caller's organization, if any, and an existing one keeps its scope. */
  scope: v.optional(scopeSchema),
});
export type ScheduleInput = v.InferOutput<typeof scheduleInputSchema>;

const timeRangesSchema = v.array(v.object({ start: v.string(), end: v.string() }));

const scheduleSchema = v.object({
  id: v.string(),
  ownerId: v.string(),
  scope: scopeSchema,
  name: v.string(),
  isGlobal: v.boolean(),
  timeZone: v.string(),
  /** Keyed by weekday, where 0 is Sunday. All seven are present. */
  weekly: v.record(v.string(), timeRangesSchema),
  overrides: v.array(v.object({ date: v.string(), closed: v.boolean(), ranges: timeRangesSchema })),
  holidayCountry: v.nullable(v.string()),
  /** The meeting types that use the schedule, among those that the caller may see. */
  meetingTypes: v.array(v.object({ id: v.string(), name: v.string(), color: colorSchema })),
});
export type Schedule = v.InferOutput<typeof scheduleSchema>;

const holidayCountrySchema = v.object({ alpha3: v.string(), alpha2: v.string(), name: v.string() });
export type HolidayCountry = v.InferOutput<typeof holidayCountrySchema>;

const holidayListSchema = v.object({
  items: v.array(v.object({ date: v.string(), name: v.string() })),
  /** The years without data, in which holidays are not applied. */
  missingYears: v.array(v.number()),
});
export type HolidayList = v.InferOutput<typeof holidayListSchema>;

const slotExplanationSchema = v.object({
  ...slotSchema.entries,
  /** `teammate_unavailable` stands for any cause in a teammate's global schedule, calendar or hidden bookings. */
  reason: v.picklist([
    'free',
    'outside_hours',
    'override',
    'holiday',
    'notice',
    'horizon',
    'booking',
    'buffer',
    'calendar',
    'teammate_unavailable',
  ]),
  /** Present when `reason` is `booking`. */
  bookingId: v.optional(v.string()),
});
export type SlotExplanation = v.InferOutput<typeof slotExplanationSchema>;

export const scheduleEndpoints = {
  listSchedules: {
    method: 'GET',
    path: '/schedules',
    summary: 'List the schedules that the caller may see: the global one, then the others by name',
    response: v.object({ items: v.array(scheduleSchema) }),
  },
  createSchedule: {
    method: 'POST',
    path: '/schedules',
    summary: 'Create a custom schedule',
    body: scheduleInputSchema,
    response: scheduleSchema,
    successStatus: 201,
  },
  updateSchedule: {
    method: 'PUT',
    path: '/schedules/:id',
    summary: 'Replace the settings of a schedule and keep its bookings',
    params: idParamsSchema,
    body: scheduleInputSchema,
    response: scheduleSchema,
  },
  deleteSchedule: {
    method: 'DELETE',
    path: '/schedules/:id',
    summary: 'Delete a custom schedule that no meeting type uses',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  listAffectedBookings: {
    method: 'POST',
    path: '/schedules/:id/affected-bookings',
    summary: 'List the first 50 future bookings that are inside the saved hours and outside the draft hours',
    params: idParamsSchema,
    body: scheduleHoursSchema,
    response: v.object({ items: v.array(bookingSchema), totalCount: v.number() }),
  },
  listHolidayCountries: {
    method: 'GET',
    path: '/holiday-countries',
    summary: 'List the countries with holiday data, by English name',
    response: v.object({ items: v.array(holidayCountrySchema) }),
  },
  listHolidays: {
    method: 'GET',
    path: '/holiday-countries/:countryCode/holidays',
    summary: 'List the public holidays of a country from today to the longest booking horizon',
    params: v.object({ countryCode: holidayCountryCodeSchema }),
    response: holidayListSchema,
  },
  explainSlots: {
    method: 'GET',
    path: '/meeting-types/:id/slot-explanations',
    summary: 'List each candidate time of one day with the reason why it is free or closed',
    params: idParamsSchema,
    query: v.object({ date: dateSchema, timeZone: timeZoneSchema }),
    response: v.object({ items: v.array(slotExplanationSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
