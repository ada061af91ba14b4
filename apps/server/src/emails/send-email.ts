import type { Context } from '../context';
import { createId } from '../database/create-id';
import { enqueueJob, type JobDefinition } from '../jobs/job-definition';
import type { EmailContent } from './email-content';
import { renderEmail } from './render-email';

/** The first attempt and three retries. */
export const EMAIL_ATTEMPT_COUNT = 4;

interface OutgoingEmail {
  to: string;
  replyTo?: string;
  content: EmailContent;
}

export const sendEmailJob: JobDefinition<OutgoingEmail & { messageId: string }> = {
  type: 'send_email',
  maxAttemptCount: EMAIL_ATTEMPT_COUNT,
  run: ({ mailer }, { content, ...headers }) => mailer.sendEmail({ ...headers, ...renderEmail(content) }),
};

/** For an email without a personal token. One with a token has its own job, which creates the token when it runs. */
export function enqueueEmail(context: Context, email: OutgoingEmail): Promise<void> {
  return enqueueJob(context, sendEmailJob, { ...email, messageId: createId() });
}
