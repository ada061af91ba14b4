import { appendQuery, type ShareLink, type ShareLinkInput, type ShareSelection } from '@repo/contracts';
import type { Context, UserContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { createToken, hashToken } from '../../tokens';
import type { MeetingTypeDocument } from '../meeting-types/collections';
import type { ShareLinkDocument } from './collections';
import { buildPdfFileName, buildShareUrl, formatClockParameter } from './share-link-urls';
import { assertSlotsNotEmpty, loadSlotSelection } from './shared-slots';

/** 128 bits cannot be guessed, and keep the QR code small. */
const TOKEN_BYTE_COUNT = 16;

/** The filter equals the unique index, so MongoDB resolves concurrent upserts to one link. */
export async function upsertShareLink(
  { collections, clock }: Context,
  { _id: meetingTypeId, secretToken }: MeetingTypeDocument,
  { rangeStart, rangeEnd, timeZone }: ShareSelection,
): Promise<ShareLinkDocument> {
  const link = await collections.shareLinks.findOneAndUpdate(
    {
      meetingTypeId,
      rangeStart: rangeStart ?? null,
      rangeEnd: rangeEnd ?? null,
      timeZone,
      secretTokenHash: secretToken && hashToken(secretToken),
    },
    { $setOnInsert: { _id: createToken(TOKEN_BYTE_COUNT), createdAt: clock.getNow() } },
    { upsert: true, returnDocument: 'after' },
  );
  return requireFound(link, 'share link');
}

export async function createShareLink(
  context: UserContext,
  meetingTypeId: string,
  input: ShareLinkInput,
): Promise<ShareLink> {
  const { meetingType, slots } = await loadSlotSelection(context, meetingTypeId, input);
  assertSlotsNotEmpty(slots);
  const link = await upsertShareLink(context, meetingType, input);
  const url = buildShareUrl(context, link);
  return {
    url,
    pdfUrl: appendQuery(`${url}/pdf`, { clock: formatClockParameter(input.uses24HourClock) }),
    pdfFileName: buildPdfFileName(meetingType, link),
  };
}
