import { randomUUID } from 'node:crypto';
import type { PushMessage, PushReceipt, PushSender, PushTicket } from '../src/adapters/push-sender';

/** Records messages instead of delivering them. */
export class FakePushSender implements PushSender {
  messages: PushMessage[] = [];

  sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    this.messages.push(...messages);
    return Promise.resolve(messages.map(({ token }) => ({ token, status: 'accepted', receiptId: randomUUID() })));
  }

  getReceipts(receiptIds: string[]): Promise<PushReceipt[]> {
    return Promise.resolve(receiptIds.map((receiptId) => ({ receiptId, status: 'delivered' })));
  }
}
