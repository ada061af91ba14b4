import type { PushData } from '@repo/contracts';
import { createTimeFormatter } from '@repo/time';
import type { PushMessage, PushTicket } from '../../adapters/push-sender';
import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import { enqueueJob, type JobDefinition } from '../../jobs/job-definition';
import { enqueueReceiptCheck } from './check-push-receipts';
import { listPushRecipients, type PushRecipient } from './list-push-recipients';
import { unsetPushTokens } from './push-tokens';

interface PushRequest {
  userIds: string[];
  /** The user who acted, who gets no push. */
  actorId?: string;
  data: PushData;
  title: string;
  body: string;
  /** An instant that is appended to `body` in each recipient's time zone. */
  time?: Date;
}

interface PushPayload extends Omit<PushRequest, 'actorId'> {
  jobId: string;
  /** The tokens for which an earlier attempt was accepted. */
  acceptedTokens: string[];
}

/** At up to 4 bytes per character, this keeps a message under the 4,096 bytes that Apple and Google accept. */
const MAX_BODY_LENGTH = 500;

function truncateBody(body: string): string {
  const characters = Array.from(body);
  return characters.length > MAX_BODY_LENGTH ? `${characters.slice(0, MAX_BODY_LENGTH).join('')}…` : body;
}

function buildMessage({ title, body, data, time }: PushPayload, recipient: PushRecipient): PushMessage {
  const timeText = time && createTimeFormatter(recipient).formatDateTime(time.getTime());
  return { token: recipient.token, title, body: [truncateBody(body), timeText].filter(Boolean).join(' · '), data };
}

function listTokens(tickets: PushTicket[], status: PushTicket['status']): string[] {
  return tickets.filter((ticket) => ticket.status === status).map(({ token }) => token);
}

export const sendPushJob: JobDefinition<PushPayload> = {
  type: 'send_push',
  maxAttemptCount: 3,
  async run(context, payload) {
    const recipients = await listPushRecipients(context, payload.userIds, payload.data);
    const messages = recipients
      .filter(({ token }) => !payload.acceptedTokens.includes(token))
      .map((recipient) => buildMessage(payload, recipient));
    if (messages.length === 0) return;

    const tickets = await context.pushSender.sendMessages(messages);
    await context.collections.jobs.updateOne(
      { _id: payload.jobId },
      { $set: { 'payload.acceptedTokens': [...payload.acceptedTokens, ...listTokens(tickets, 'accepted')] } },
    );
    await unsetPushTokens(context, listTokens(tickets, 'invalid_token'));
    await enqueueReceiptCheck(context, tickets);
    const failure = tickets.find((ticket) => ticket.status === 'failed');
    if (failure) throw failure.error;
  },
};

/** Tokens, notification settings and permissions are read when the job runs, so a change in between applies. */
export async function enqueuePush(context: Context, { actorId, ...request }: PushRequest): Promise<void> {
  const userIds = request.userIds.filter((userId) => userId !== actorId);
  if (userIds.length === 0) return;
  const jobId = createId();
  await enqueueJob(context, sendPushJob, { ...request, userIds, jobId, acceptedTokens: [] }, { id: jobId });
}
