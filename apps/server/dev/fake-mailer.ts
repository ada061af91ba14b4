import type { EmailMessage, Mailer } from '../src/adapters/mailer';

/** Keeps messages in memory. */
export class FakeMailer implements Mailer {
  messages: EmailMessage[] = [];
  /** While set, every send rejects with it. */
  failure: Error | undefined;

  sendEmail(message: EmailMessage): Promise<void> {
    if (this.failure) return Promise.reject(this.failure);
    this.messages.push(message);
    return Promise.resolve();
  }
}
