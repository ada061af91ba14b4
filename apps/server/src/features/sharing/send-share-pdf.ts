import { LIMITS } from '@repo/contracts';
import type { RequestContext } from '../../context';
import type { HttpContext } from '../../http/app';
import { consumeRateLimits } from '../../http/rate-limits';
import { runWithTimeout } from '../../timeout';
import type { PdfRenderQueue } from './pdf-render-queue';
import { resolveShareLink } from './resolve-share-link';
import { buildPdfFileName } from './share-link-urls';
import { assertSlotsNotEmpty, getSharedInterval, listSharedSlots } from './shared-slots';
import { buildSlotListing, type ListingLimits } from './slot-listing';

/** A day of 96 slots fits on one page. `linkCount` bounds the render time, and allows 92 days of 16 slots. */
const PDF_LISTING_LIMITS: ListingLimits = { slotsPerDay: 96, linkCount: 1500 };

export async function sendSharePdf(
  context: RequestContext,
  http: HttpContext,
  renderPdf: PdfRenderQueue,
): Promise<Response> {
  // The first read has the default timeout, so that a database outage is reported quickly.
  const { link, meetingType, profile } = await runWithTimeout(LIMITS.requestTimeoutMs, () =>
    resolveShareLink(context, http.req.param('token')),
  );
  await consumeRateLimits(context, { PDF_DOWNLOADS_PER_ADDRESS: context.clientAddress });
  const slots = await listSharedSlots(context, meetingType, getSharedInterval(link));
  assertSlotsNotEmpty(slots);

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
