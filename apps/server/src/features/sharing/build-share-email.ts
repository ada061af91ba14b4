import type { EmailContent } from '../../emails/email-content';
import type { ListingLimits, SlotListing } from './slot-listing';

/** Keeps the HTML well under the 102 kB at which Gmail clips a message. */
export const EMAIL_LISTING_LIMITS: ListingLimits = { slotsPerDay: 16, linkCount: 50 };

export function buildShareEmail(listing: SlotListing, senderName: string, message: string): EmailContent {
  const { meetingName, isPoll, url, details, days, slotCount, freshnessNote } = listing;
  const invitation = isPoll
    ? `${senderName} would like to know which of these times work for you.`
    : `${senderName} shared these times with you. Pick one to book it.`;
  const seeAllLabel = slotCount === 1 ? 'Open the booking page' : `See all ${slotCount} times`;
  return {
    subject: `${isPoll ? 'Vote on' : 'Pick'} a time for ${meetingName} with ${senderName}`,
    heading: meetingName,
    paragraphs: message ? [message, invitation] : [invitation],
    details,
    linkGroups: days.map(({ weekday, date, links }) => ({ title: `${weekday}, ${date}`, links })),
    actions: [{ label: isPoll ? 'Vote on a time' : seeAllLabel, url }],
    footnote: `${freshnessNote} Reply to this email to reach ${senderName}.`,
  };
}
