import type { ShareEmailInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { enqueueEmail } from '../../emails/send-email';
import { createValidationError, requireFound } from '../../http/api-error';
import { consumeRateLimits } from '../../http/rate-limits';
import { buildOwnerVisibilityFilter } from '../../permissions';
import { buildShareEmail, EMAIL_LISTING_LIMITS } from './build-share-email';
import { upsertShareLink } from './create-share-link';
import { assertSlotsNotEmpty, loadSlotSelection } from './shared-slots';
import { buildSlotListing } from './slot-listing';

async function loadClientEmails({ collections, actor }: UserContext, clientIds: string[]): Promise<string[]> {
  const clients = await collections.clients
    .find({ _id: { $in: clientIds }, ...buildOwnerVisibilityFilter(actor) })
    .toArray();
  const clientsById = new Map(clients.map((client) => [client._id, client]));
  return clientIds.map((clientId) => {
    const { name, email } = requireFound(clientsById.get(clientId), 'client');
    if (!email) throw createValidationError({ clientIds: `${name} has no email address.` });
    return email;
  });
}

export async function sendShareEmail(
  context: UserContext,
  meetingTypeId: string,
  input: ShareEmailInput,
): Promise<{ recipientCount: number }> {
  const { user: sender } = context.actor;
  const selection = await loadSlotSelection(context, meetingTypeId, input);
  assertSlotsNotEmpty(selection.slots);
  const recipients = new Set([...input.emails, ...(await loadClientEmails(context, input.clientIds))]);
  await consumeRateLimits(context, { EMAIL_RECIPIENTS_PER_USER: sender._id }, recipients.size);

  const link = await upsertShareLink(context, selection.meetingType, input);
  const source = { ...selection, link, uses24HourClock: input.uses24HourClock };
  const listing = buildSlotListing(context, source, EMAIL_LISTING_LIMITS);
  const content = buildShareEmail(listing, sender.displayName, input.message);
  await runTransaction(context, async (transaction) => {
    for (const to of recipients) await enqueueEmail(transaction, { to, replyTo: sender.email, content });
  });
  return { recipientCount: recipients.size };
}
