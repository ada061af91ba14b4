import { sessionTokensSchema, type SessionTokens } from '@repo/contracts';
import * as v from 'valibot';
import type { DeviceServices } from '../device/device-services';
import { readSecureValue, writeSecureValue } from './secure-value';

const STORAGE_KEY = 'session';

/** `id` identifies one sign-in on this phone, and names its offline cache. */
const sessionSchema = v.object({ id: v.string(), ...sessionTokensSchema.entries });
export type Session = v.InferOutput<typeof sessionSchema>;

export interface SessionStore {
  getSession: () => Session | null;
  startSession: (tokens: SessionTokens) => Promise<void>;
  /** Does nothing when `sessionId` has ended. */
  replaceTokens: (sessionId: string, tokens: SessionTokens) => Promise<void>;
  endSession: () => Promise<void>;
  /** Calls `listener` when a session starts or ends. */
  subscribe: (listener: () => void) => () => void;
}

export async function loadSessionStore({ secureStorage, createUuid }: DeviceServices): Promise<SessionStore> {
  let session = await readSecureValue(secureStorage, STORAGE_KEY, sessionSchema);
  const listeners = new Set<() => void>();

  async function saveSession(nextSession: Session | null): Promise<void> {
    const isSameSession = nextSession?.id === session?.id;
    session = nextSession;
    if (!isSameSession) listeners.forEach((listener) => listener());
    await writeSecureValue(secureStorage, STORAGE_KEY, nextSession);
  }

  return {
    getSession: () => session,
    startSession: ({ accessToken, refreshToken }) => saveSession({ id: createUuid(), accessToken, refreshToken }),
    async replaceTokens(sessionId, tokens) {
      if (session?.id === sessionId) await saveSession({ id: sessionId, ...tokens });
    },
    endSession: () => saveSession(null),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
