import { ANDROID_CHANNEL_ID, type PushData } from '@repo/contracts';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Agent } from 'undici';

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: PushData;
}

type PushFailure = { status: 'invalid_token' } | { status: 'failed'; error: unknown };

/** The push service's answer to one message. */
export type PushTicket = { token: string } & ({ status: 'accepted'; receiptId: string } | PushFailure);

/** Whether Apple or Google took an accepted message. */
export type PushReceipt = { receiptId: string } & ({ status: 'delivered' } | PushFailure);

export interface PushSender {
  /** Resolves to a ticket for each message, also when a request fails, so that the caller retries only the failed ones. */
  sendMessages: (messages: PushMessage[]) => Promise<PushTicket[]>;
  /** Omits the receipts that are not ready yet. */
  getReceipts: (receiptIds: string[]) => Promise<PushReceipt[]>;
}

const REQUEST_TIMEOUT_MS = 10_000;

function convertToFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const code = details?.error;
  if (code === 'DeviceNotRegistered') return { status: 'invalid_token' };
  return { status: 'failed', error: Object.assign(new Error(`Expo rejected a push with code=${code}`), { code }) };
}

function buildExpoMessage({ token, ...content }: PushMessage): ExpoPushMessage {
  return { to: token, ...content, sound: 'default', priority: 'high', channelId: ANDROID_CHANNEL_ID };
}

export function createExpoPushSender(accessToken: string | undefined, timeoutMs = REQUEST_TIMEOUT_MS): PushSender {
  // The SDK has no timeout option. The agent's timeouts also close the connection, so nothing is sent late.
  const httpAgent = new Agent({ connectTimeout: timeoutMs, headersTimeout: timeoutMs, bodyTimeout: timeoutMs });
  const expo = new Expo({ accessToken, httpAgent });

  async function sendChunk(chunk: ExpoPushMessage[]): Promise<PushTicket[]> {
    const tokens = chunk.flatMap(({ to }) => to);
    try {
      const tickets = await expo.sendPushNotificationsAsync(chunk);
      return tickets.map((ticket, index) => ({
        token: tokens[index] ?? '',
        ...(ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : convertToFailure(ticket)),
      }));
    } catch (error) {
      return tokens.map((token) => ({ token, status: 'failed', error }));
    }
  }

  async function getReceiptChunk(receiptIds: string[]): Promise<PushReceipt[]> {
    const receipts = await expo.getPushNotificationReceiptsAsync(receiptIds);
    return Object.entries(receipts).map(([receiptId, receipt]) => ({
      receiptId,
      ...(receipt.status === 'ok' ? { status: 'delivered' } : convertToFailure(receipt)),
    }));
  }

  return {
    async sendMessages(messages) {
      const chunks = expo.chunkPushNotifications(messages.map(buildExpoMessage));
      return (await Promise.all(chunks.map(sendChunk))).flat();
    },
    async getReceipts(receiptIds) {
      const chunks = expo.chunkPushNotificationReceiptIds(receiptIds);
      return (await Promise.all(chunks.map(getReceiptChunk))).flat();
    },
  };
}
