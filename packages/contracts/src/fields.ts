import { findTimeZone, isValidDate } from '@repo/time';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import * as v from 'valibot';
import { LIMITS } from './limits';

// Validation messages appear beside form fields, so they are written for users.

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(64));
export const idParamsSchema = v.object({ id: idSchema });
export const tokenSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(200));
export const emptyResponseSchema = v.object({});

/** A lone surrogate has no UTF-8 form, and makes `encodeURIComponent` throw. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(/\p{Cs}/gu, '\uFFFD');
}

/** Single-line text. Control characters and runs of whitespace become one space. */
export function createLineSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string('Enter text.'),
    v.transform(replaceLoneSurrogates),
    v.transform((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim()),
    v.maxLength(maxLength, `Use at most ${maxLength} characters.`),
  );
}

export function createIntegerSchema(min: number, max: number, unit: string): v.GenericSchema<number> {
  const message = `Enter ${min} to ${max} ${unit}.`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

export const nameSchema = v.pipe(createLineSchema(LIMITS.nameLength), v.nonEmpty('Enter a name.'));

export const longTextSchema = v.pipe(
  v.string('Enter text.'),
  v.transform(replaceLoneSurrogates),
  v.transform((text) =>
    text
      .replace(/\r\n?/g, '\n')
      .replace(/[^\P{Cc}\n\t]/gu, '')
      .trim(),
  ),
  v.maxLength(LIMITS.longTextLength, 'Use at most 2,000 characters.'),
);

export const emailSchema = v.pipe(
  v.string('Enter an email address.'),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter an email address.'),
  v.maxLength(254, 'That email address is too long.'),
  v.rfcEmail('Enter an email address like name@example.com.'),
  v.regex(/@.+\.[^.]{2,}$/, 'Enter an email address like name@example.com.'),
);

/** Accepts `schema`, or a blank or absent value, which becomes null. */
export function createOptionalTextSchema(
  schema: v.GenericSchema<string>,
): v.GenericSchema<string | null | undefined, string | null> {
  return v.pipe(
    v.nullish(v.string('Enter text.'), ''),
    v.transform((text) => text.trim() || null),
    v.nullable(schema),
  );
}

/** Converts a typed phone number to E.164. A number in local form needs `countryCode` (ISO 3166 alpha-2). */
export function parsePhoneNumber(text: string, countryCode?: string): string | undefined {
  const internationalText = text.replace(/^[^\d+]*00/, '+');
  const phoneNumber = parsePhoneNumberFromString(internationalText, countryCode as CountryCode | undefined);
  return phoneNumber?.isPossible() ? phoneNumber.number : undefined;
}

const phoneSchema = v.pipe(
  createLineSchema(40),
  v.transform((text) => parsePhoneNumber(text) ?? ''),
  v.nonEmpty('Enter the number with its country code, like +44 20 7946 0958.'),
);

export const timeZoneSchema = v.pipe(
  v.string('Choose a time zone.'),
  v.transform((name) => findTimeZone(name) ?? ''),
  v.nonEmpty('Choose a time zone.'),
);

/** Bounds the year, so that date arithmetic on any accepted value stays within four-digit years. */
const SUPPORTED_YEAR_PATTERN = /^(19[7-9]\d|2\d{3})-/;

export const dateSchema = v.pipe(
  v.string('Choose a date.'),
  v.regex(SUPPORTED_YEAR_PATTERN, 'Choose a date.'),
  v.check(isValidDate, 'Choose a date.'),
);

/** An ISO 8601 date and time with an offset. */
export const instantSchema = v.pipe(
  v.string('Choose a time.'),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/, 'Choose a time.'),
  v.check((text) => v.is(dateSchema, text.slice(0, 10)) && !Number.isNaN(Date.parse(text)), 'Choose a time.'),
);

/** A handle or a meeting type's slug. */
export const slugSchema = v.pipe(
  v.string('Enter a link name.'),
  v.trim(),
  v.toLowerCase(),
  v.transform((text) => text.replace(/\s+/g, '-')),
  v.maxLength(60, 'Use at most 60 characters.'),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use letters a to z, numbers and hyphens.'),
);

/** Whether a record belongs to its owner alone or to the owner's organization. */
export const scopeSchema = v.picklist(['personal', 'organization']);
export type Scope = v.InferOutput<typeof scopeSchema>;

/** The fields that an invitee or a voter enters about themselves. */
export const inviteeSchema = v.object({
  name: nameSchema,
  email: emailSchema,
  timeZone: timeZoneSchema,
  /** Formats the times in the invitee's emails. Absent means true. */
  uses24HourClock: v.optional(v.boolean()),
  phone: v.optional(createOptionalTextSchema(phoneSchema), null),
  note: v.optional(longTextSchema, ''),
});
export type Invitee = v.InferOutput<typeof inviteeSchema>;
