import { PRODUCT_NAME } from '@repo/design-tokens';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import { PermanentJobError } from '../jobs/job-definition';

export interface EmailMessage {
  /** One recipient per message, because SMTP reports a partly rejected message as sent. */
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  /** The local part of the Message-ID. A repeated delivery with the same value is shown once. */
  messageId?: string;
  invitation?: { method: 'REQUEST' | 'CANCEL'; content: string };
}

export interface Mailer {
  /** Rejects with a `PermanentJobError` when a retry cannot succeed. */
  sendEmail: (message: EmailMessage) => Promise<void>;
}

/** Below the job timeout, so that a stalled connection ends before its job is retried. */
const SMTP_TIMEOUT_MS = 15_000;

/** nodemailer sets the same `code` for 4xx and 5xx replies; only `responseCode` differs. */
function isPermanentSmtpError(error: unknown): boolean {
  return error instanceof Error && 'responseCode' in error && Number(error.responseCode) >= 500;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const senderDomain = mailFrom.slice(mailFrom.lastIndexOf('@') + 1);

  async function sendEmail({ messageId, invitation, ...message }: EmailMessage): Promise<void> {
    try {
      await transport.sendMail({
        ...message,
        from: { name: PRODUCT_NAME, address: mailFrom },
        messageId: messageId && `<${messageId}@${senderDomain}>`,
        icalEvent: invitation && { ...invitation, filename: 'invite.ics' },
      });
    } catch (error) {
      throw isPermanentSmtpError(error)
        ? new PermanentJobError('SMTP server replied with 5xx', { cause: error })
        : error;
    }
  }

  return { sendEmail };
}
