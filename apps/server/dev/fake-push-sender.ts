import type { PushSender } from '../src/adapters/push-sender';

/** Records messages instead of delivering them. */
export class FakePushSender implements PushSender {
  messages: unknown[] = [];

  sendMessages(messages: unknown[]): Promise<void> {
    this.messages.push(...messages);
    return Promise.resolve();
  }
}
