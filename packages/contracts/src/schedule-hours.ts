import * as v from 'valibot';
import { createOptionalTextSchema, dateSchema, timeZoneSchema } from './fields';

export const SCHEDULE_LIMITS = { dailyRangeCount: 12, overrideCount: 730, customScheduleCount: 50 };

const TIME_MESSAGE = 'Enter a time like 09:00.';

/** "HH:mm" up to "24:00". The padding makes string order equal to time order. */
const timeOfDaySchema = v.pipe(
  v.string(TIME_MESSAGE),
  v.trim(),
  v.regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)$/, TIME_MESSAGE),
  v.transform((time) => time.padStart(5, '0')),
);

const timeRangeSchema = v.pipe(
  v.object({
    start: timeOfDaySchema,
    // A native time picker returns midnight as 00:00.
    end: v.pipe(
      timeOfDaySchema,
      v.transform((time) => (time === '00:00' ? '24:00' : time)),
    ),
  }),
  v.forward(
    v.check(({ start, end }) => start < end, 'The end must be after the start.'),
    ['end'],
  ),
);

const dailyRangesSchema = v.optional(
  v.pipe(
    v.array(timeRangeSchema),
    v.maxLength(SCHEDULE_LIMITS.dailyRangeCount, `Use at most ${SCHEDULE_LIMITS.dailyRangeCount} time ranges a day.`),
    v.sortItems((first, second) => first.start.localeCompare(second.start)),
    v.check(
      (ranges) => ranges.every(({ start }, index) => start >= (ranges[index - 1]?.end ?? start)),
      'These hours overlap.',
    ),
  ),
  [],
);

const overrideSchema = v.pipe(
  v.object({ date: dateSchema, closed: v.boolean(), ranges: dailyRangesSchema }),
  v.forward(
    v.check(({ closed, ranges }) => closed || ranges.length > 0, 'Add hours, or close the day.'),
    ['ranges'],
  ),
  v.transform((override) => (override.closed ? { ...override, ranges: [] } : override)),
);

/** ISO 3166 alpha-3. */
export const holidayCountryCodeSchema = v.pipe(
  v.string('Choose a country.'),
  v.toUpperCase(),
  v.regex(/^[A-Z]{3}$/, 'Choose a country.'),
);

/** The fields of a schedule that decide when it is open. */
export const scheduleHoursSchema = v.object({
  timeZone: timeZoneSchema,
  /** Keyed by weekday, where 0 is Sunday. An absent weekday is closed. */
  weekly: v.record(v.pipe(v.string(), v.regex(/^[0-6]$/)), dailyRangesSchema),
  /** One for each date. */
  overrides: v.optional(
    v.pipe(
      v.array(overrideSchema),
      v.maxLength(SCHEDULE_LIMITS.overrideCount, `Use at most ${SCHEDULE_LIMITS.overrideCount} override dates.`),
      v.check(
        (overrides) => new Set(overrides.map(({ date }) => date)).size === overrides.length,
        'A date can have only one override.',
      ),
      v.sortItems((first, second) => first.date.localeCompare(second.date)),
    ),
    [],
  ),
  holidayCountry: v.optional(createOptionalTextSchema(holidayCountryCodeSchema), null),
});
export type ScheduleHours = v.InferOutput<typeof scheduleHoursSchema>;
