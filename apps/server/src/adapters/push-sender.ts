export interface PushSender {
  sendMessages: (messages: unknown[]) => Promise<void>;
}

export function createExpoPushSender(_accessToken: string | undefined): PushSender {
  return { sendMessages: () => Promise.reject(new Error('push delivery is not implemented')) };
}
