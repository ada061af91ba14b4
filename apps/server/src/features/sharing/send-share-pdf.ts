import type { RequestContext } from '../../context';
import type { HttpContext } from '../../http/app';
import { consumeRateLimits } from '../../http/rate-limits';
import type { PdfRenderQueue } from './pdf-render-queue';
import { resolveShareLink } from './resolve-share-link';
import { buildPdfFileName } from './share-link-urls';
import { assertHasSlots, getSharedInterval, listSharedSlots } from './shared-slots';
import { buildSlotListing, type ListingLimits } from './slot-listing';

/** A day of 96 slots fits on one page. `linkCount` bounds the render time, and allows 92 days of 16 slots. */
const PDF_LISTING_LIMITS: ListingLimits = { slotsPerDay: 96, linkCount: 1500 };

export async function sendSharePdf(
  context: RequestContext,
  http: HttpContext,
  renderPdf: PdfRenderQueue,
): Promise<Response> {
  const { link, meetingType, profile } = await resolveShareLink(context, http.req.param('token'));
  // The prefix gives downloads their own counter, so that they do not use up the address's bookings.
  await consumeRateLimits(context, { PUBLIC_WRITES_PER_ADDRESS: `pdf:${context.clientAddress}` });
  const slots = await listSharedSlots(context, meetingType, getSharedInterval(link));
  assertHasSlots(slots);

  const uses24HourClock = http.req.query('clock') !== '12';
  const pdf = await renderPdf(context, {
    ...buildSlotListing(context, { meetingType, slots, link, uses24HourClock }, PDF_LISTING_LIMITS),
    hostName: profile.name,
    description: meetingType.description,
    color: meetingType.color,
  });
  return http.body(pdf, 200, {
    'Content-Type': 'application/pdf',
    'Content-Disposition': `attachment; filename="${buildPdfFileName(meetingType, link)}"`,
    'X-Robots-Tag': 'noindex',
  });
}
