import { MINUTE_MS } from '@repo/time';
import type { PushTicket } from '../../adapters/push-sender';
import type { Context } from '../../context';
import { enqueueJob, type JobDefinition } from '../../jobs/job-definition';
import { unsetPushTokens } from './push-tokens';

/** The delay that Expo recommends between a ticket and the request for its receipt. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

type AcceptedTicket = Extract<PushTicket, { status: 'accepted' }>;

/** Most uninstalled apps are reported by a receipt rather than by a ticket. */
export const checkPushReceiptsJob: JobDefinition<AcceptedTicket[]> = {
  type: 'check_push_receipts',
  maxAttemptCount: 3,
  async run(context, tickets) {
    const receipts = await context.pushSender.getReceipts(tickets.map(({ receiptId }) => receiptId));
    const invalidIds = new Set(
      receipts.filter(({ status }) => status === 'invalid_token').map(({ receiptId }) => receiptId),
    );
    const invalidTokens = tickets.filter(({ receiptId }) => invalidIds.has(receiptId)).map(({ token }) => token);
    await unsetPushTokens(context, invalidTokens);

    const failure = receipts.find((receipt) => receipt.status === 'failed');
    if (!failure) return;
    context.logger.warn({ error: failure.error }, 'push not delivered');
    context.errorReporter.reportError(failure.error);
  },
};

export async function enqueueReceiptCheck(context: Context, tickets: PushTicket[]): Promise<void> {
  const acceptedTickets = tickets.filter((ticket) => ticket.status === 'accepted');
  if (acceptedTickets.length === 0) return;
  const runAt = new Date(context.clock.getNow().getTime() + RECEIPT_DELAY_MS);
  await enqueueJob(context, checkPushReceiptsJob, acceptedTickets, { runAt });
}
