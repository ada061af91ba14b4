import { appendQuery, type VerificationPurpose } from '@repo/contracts';
import { PRODUCT_NAME } from '@repo/design-tokens';
import { randomInt } from 'node:crypto';
import type { RequestContext } from '../../context';
import type { EmailContent } from '../../emails/email-content';
import { renderEmail } from '../../emails/render-email';
import { EMAIL_ATTEMPT_COUNT } from '../../emails/send-email';
import { consumeRateLimits } from '../../http/rate-limits';
import { enqueueJob, type JobDefinition } from '../../jobs/job-definition';
import { createVerification, hashCode, VERIFICATION_LIFETIME_MIN } from './verify-email';

export const MAGIC_LINK_PATH = '/auth/link';

interface VerificationRequest {
  email: string;
  purpose: VerificationPurpose;
}

function buildVerificationEmail(purpose: VerificationPurpose, code: string, url: string): EmailContent {
  const isReset = purpose === 'password_reset';
  return {
    subject: `${code} is your ${PRODUCT_NAME} code`,
    heading: isReset ? 'Reset your password' : 'Your sign-in code',
    paragraphs: ['Enter this code in the app, or tap the button on your phone.'],
    code,
    actions: [{ label: isReset ? 'Choose a new password' : 'Sign in', url }],
    footnote: `The code and the button work once, for ${VERIFICATION_LIFETIME_MIN} minutes. If you didn’t ask for this email, you can ignore it.`,
  };
}

/** Creates the code and the token when it runs, so that the outbox never holds either. */
export const sendVerificationEmailJob: JobDefinition<VerificationRequest> = {
  type: 'send_verification_email',
  maxAttemptCount: EMAIL_ATTEMPT_COUNT,
  async run(context, { email, purpose }) {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const token = await createVerification(context, {
      email,
      purpose,
      stage: 'emailed',
      codeHash: hashCode(context, email, code),
    });
    const url = appendQuery(context.config.publicUrl + MAGIC_LINK_PATH, { token });
    await context.mailer.sendEmail({ to: email, ...renderEmail(buildVerificationEmail(purpose, code, url)) });
  },
};

/** Behaves the same whether or not `email` has an account. */
export async function requestVerification(context: RequestContext, request: VerificationRequest): Promise<void> {
  await consumeRateLimits(context, {
    CODE_REQUESTS_PER_EMAIL: request.email,
    CODE_REQUESTS_PER_ADDRESS: context.clientAddress,
  });
  await enqueueJob(context, sendVerificationEmailJob, request);
}
