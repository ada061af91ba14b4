import { countDaysBetween } from '@repo/time';
import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import { dateSchema, emailSchema, idParamsSchema, idSchema, longTextSchema, timeZoneSchema } from './fields';
import { LIMITS } from './limits';
import { slotListSchema } from './slots';

interface OptionalDateRange {
  rangeStart?: string;
  rangeEnd?: string;
}

function findRangeError({ rangeStart, rangeEnd }: OptionalDateRange): string | undefined {
  if (!rangeStart && !rangeEnd) return undefined;
  if (!rangeStart || !rangeEnd) return 'Choose a first and a last day.';
  if (rangeEnd < rangeStart) return 'The last day can’t be before the first.';
  const dayCount = countDaysBetween(rangeStart, rangeEnd) + 1;
  return dayCount > LIMITS.shareRangeDays ? `Choose at most ${LIMITS.shareRangeDays} days.` : undefined;
}

/** Reports an invalid range on `rangeEnd`. */
function createRangeCheck<Input extends OptionalDateRange>(): v.RawCheckAction<Input> {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed || dataset.issues) return;
    const { value: input } = dataset;
    const message = findRangeError(input);
    if (message)
      addIssue({
        message,
        path: [{ type: 'unknown', origin: 'value', input, key: 'rangeEnd', value: input.rangeEnd }],
      });
  });
}

/** Both dates are inclusive and local to `timeZone`. Only a poll may omit them, which selects all its candidates. */
const selectionEntries = {
  rangeStart: v.optional(dateSchema),
  rangeEnd: v.optional(dateSchema),
  timeZone: timeZoneSchema,
};

export const shareSelectionSchema = v.pipe(v.object(selectionEntries), createRangeCheck());
export type ShareSelection = v.InferOutput<typeof shareSelectionSchema>;

/** `uses24HourClock` is the sender's choice, and formats the times in the email and the PDF. */
const shareLinkEntries = { ...selectionEntries, uses24HourClock: v.optional(v.boolean(), true) };

const shareLinkInputSchema = v.pipe(v.object(shareLinkEntries), createRangeCheck());
export type ShareLinkInput = v.InferOutput<typeof shareLinkInputSchema>;

/** `pdfUrl` needs no access token. It answers 200 with the PDF, or an error status with an HTML page. */
const shareLinkSchema = v.object({ url: v.string(), pdfUrl: v.string(), pdfFileName: v.string() });
export type ShareLink = v.InferOutput<typeof shareLinkSchema>;

export const shareEmailInputSchema = v.pipe(
  v.object({
    ...shareLinkEntries,
    emails: v.optional(v.array(emailSchema), []),
    clientIds: v.optional(v.array(idSchema), []),
    message: v.optional(longTextSchema, ''),
  }),
  createRangeCheck(),
  v.forward(
    v.check(({ emails, clientIds }) => emails.length + clientIds.length > 0, 'Add at least one recipient.'),
    ['emails'],
  ),
  v.forward(
    v.check(
      ({ emails, clientIds }) => new Set([...emails, ...clientIds]).size <= LIMITS.shareRecipientCount,
      `Send to at most ${LIMITS.shareRecipientCount} people at a time.`,
    ),
    ['emails'],
  ),
);
export type ShareEmailInput = v.InferOutput<typeof shareEmailInputSchema>;

/**
 * `:id` is a meeting type's id. Each endpoint refuses with `meeting_type_inactive` or `poll_closed`.
 * For a selection without slots the preview is empty, and the other two refuse with `no_free_slots`.
 */
export const sharingEndpoints = {
  previewSharedSlots: {
    method: 'GET',
    path: '/meeting-types/:id/share-preview',
    summary: 'List the free slots, or the future poll candidates, that a selection shares',
    params: idParamsSchema,
    query: shareSelectionSchema,
    response: slotListSchema,
  },
  createShareLink: {
    method: 'POST',
    path: '/meeting-types/:id/share-links',
    summary: 'Create the share link of a selection, or return the existing one',
    params: idParamsSchema,
    body: shareLinkInputSchema,
    response: shareLinkSchema,
  },
  sendShareEmail: {
    method: 'POST',
    path: '/meeting-types/:id/share-emails',
    summary: 'Email the slots of a selection to each recipient separately',
    params: idParamsSchema,
    body: shareEmailInputSchema,
    response: v.object({ recipientCount: v.number() }),
    successStatus: 202,
  },
} as const satisfies Record<string, Endpoint>;
