import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import {
  createLineSchema,
  createOptionalTextSchema,
  emailSchema,
  emptyResponseSchema,
  idParamsSchema,
  longTextSchema,
  nameSchema,
  parsePhoneNumber,
  scopeSchema,
  timeZoneSchema,
} from './fields';
import { LIMITS } from './limits';
import { normalizeSearchText } from './text';

/** ISO 3166 alpha-2. */
const phoneCountrySchema = createOptionalTextSchema(
  v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{2}$/, 'Choose a country.')),
);

/** A number as typed, with the country for its local form. The output's `number` is E.164, or null when blank. */
export const phoneInputSchema = v.pipe(
  v.object({
    number: v.optional(createOptionalTextSchema(createLineSchema(40)), null),
    country: v.optional(phoneCountrySchema, null),
  }),
  v.transform(({ number, country }) => ({
    number: number && (parsePhoneNumber(number, country ?? undefined) ?? ''),
    country,
  })),
  v.forward(
    v.check(({ number }) => number !== '', 'Check the number and its country, like +44 20 7946 0958.'),
    ['number'],
  ),
);

export const clientInputSchema = v.object({
  name: nameSchema,
  email: v.optional(createOptionalTextSchema(emailSchema), null),
  phone: v.optional(phoneInputSchema, {}),
  timeZone: v.optional(createOptionalTextSchema(timeZoneSchema), null),
  notes: v.optional(longTextSchema, ''),
  /** When absent, a new client goes to the caller's organization, if any, and an existing one keeps its scope. */
  scope: v.optional(scopeSchema),
});
export type ClientInput = v.InferOutput<typeof clientInputSchema>;

export const clientSummarySchema = v.object({
  id: v.string(),
  name: v.string(),
  email: v.nullable(v.string()),
  phoneE164: v.nullable(v.string()),
  timeZone: v.nullable(v.string()),
  scope: scopeSchema,
  ownerId: v.string(),
  /** Both starts count only active bookings that the caller may see and the client has not declined. */
  nextBookingStart: v.nullable(v.string()),
  lastBookingStart: v.nullable(v.string()),
});
export type ClientSummary = v.InferOutput<typeof clientSummarySchema>;

const clientSchema = v.object({
  ...clientSummarySchema.entries,
  notes: v.string(),
  createdAt: v.string(),
  futureBookingCount: v.number(),
});
export type Client = v.InferOutput<typeof clientSchema>;

const contactTextSchema = v.nullish(v.string());

/** The server validates each contact on its own, so a malformed one becomes empty here and is then skipped. */
const contactSchema = v.fallback(
  v.partial(v.object({ name: contactTextSchema, email: contactTextSchema, phone: contactTextSchema })),
  {},
);
export type ImportedContact = v.InferOutput<typeof contactSchema>;

const clientImportSchema = v.object({
  contacts: v.pipe(
    v.array(contactSchema),
    v.maxLength(LIMITS.contactImportCount, 'Import at most 1,000 contacts at a time.'),
  ),
  /** The country of the phone numbers in local form. */
  phoneCountry: v.optional(phoneCountrySchema, null),
  scope: v.optional(scopeSchema, 'personal'),
});
export type ClientImport = v.InferOutput<typeof clientImportSchema>;

const skipReasonSchema = v.picklist([
  'missing_name',
  'name_too_long',
  'invalid_email',
  'invalid_phone',
  'missing_email_and_phone',
]);
export type ContactSkipReason = v.InferOutput<typeof skipReasonSchema>;

/** Each `index` refers to the request's `contacts`. */
const clientImportResultSchema = v.object({
  addedCount: v.number(),
  alreadyPresent: v.array(v.object({ index: v.number(), matchedBy: v.picklist(['email', 'phone']) })),
  skipped: v.array(v.object({ index: v.number(), reason: skipReasonSchema })),
});
export type ClientImportResult = v.InferOutput<typeof clientImportResultSchema>;

/** Sorts by name: the name comes first, and the separator sorts before every character of a name. */
export function buildClientSearchText(client: Pick<ClientSummary, 'name' | 'email' | 'phoneE164'>): string {
  return [normalizeSearchText(client.name), client.email, client.phoneE164].join('\n');
}

/** A client matches when its search text contains every term. A typed phone number is one term of digits. */
export function parseClientSearchTerms(query: string): string[] {
  const text = normalizeSearchText(query);
  // E.164 has neither the international prefix 00 nor the trunk prefix 0.
  const phoneDigits = text.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
  if (phoneDigits && /^[\d ()+./-]+$/.test(text)) return [phoneDigits];
  return text.split(' ').filter(Boolean);
}

export const clientEndpoints = {
  listClients: {
    method: 'GET',
    path: '/clients',
    summary: 'List the clients that the caller may see, by name',
    query: v.object({
      search: v.optional(createLineSchema(254), ''),
      cursor: v.optional(v.pipe(v.string(), v.regex(/^[\w-]*$/)), ''),
    }),
    response: v.object({ items: v.array(clientSummarySchema), nextCursor: v.nullable(v.string()) }),
  },
  getClient: {
    method: 'GET',
    path: '/clients/:id',
    summary: 'Get a client',
    params: idParamsSchema,
    response: clientSchema,
  },
  createClient: {
    method: 'POST',
    path: '/clients',
    summary: 'Create a client',
    body: clientInputSchema,
    response: clientSchema,
    successStatus: 201,
  },
  updateClient: {
    method: 'PUT',
    path: '/clients/:id',
    summary: 'Replace the details of a client, or move a personal client into the organization',
    params: idParamsSchema,
    body: clientInputSchema,
    response: clientSchema,
  },
  deleteClient: {
    method: 'DELETE',
    path: '/clients/:id',
    summary: 'Delete a client and keep their bookings',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  importClients: {
    method: 'POST',
    path: '/clients/import',
    summary: 'Create clients from device contacts',
    body: clientImportSchema,
    response: clientImportResultSchema,
  },
} as const satisfies Record<string, Endpoint>;
