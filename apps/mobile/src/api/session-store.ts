import { sessionTokensSchema, type SessionTokens } from '@repo/contracts';
import * as v from 'valibot';
import type { DeviceServices } from '../device/device-services';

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
  // An entry that the keystore can no longer decrypt means "signed out", not a start that hangs on the splash screen.
  const storedText = await secureStorage.getItem(STORAGE_KEY).catch(() => null);
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), sessionSchema), storedText);
  let session = stored.success ? stored.output : null;
  const listeners = new Set<() => void>();

  async function saveSession(nextSession: Session | null): Promise<void> {
    const isSameSession = nextSession?.id === session?.id;
    session = nextSession;
    if (!isSameSession) listeners.forEach((listener) => listener());
    await (nextSession
      ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(nextSession))
      : secureStorage.removeItem(STORAGE_KEY));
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
