import { endpoints } from '@repo/contracts';
import * as v from 'valibot';
import type { DeviceServices } from '../device/device-services';
import { fetchEndpoint } from './fetch-endpoint';
import { hasErrorCode } from './request-error';
import { readSecureValue, writeSecureValue } from './secure-value';

const STORAGE_KEY = 'refresh-tokens-to-revoke';

/** Ends the server sessions of sign-outs that could not reach the server. Until then, their pushes continue. */
export interface SessionRevoker {
  enqueueRevocation: (refreshToken: string) => Promise<void>;
  /** Never rejects. A token whose request fails stays queued for the next call. */
  revokeQueuedSessions: () => Promise<void>;
}

/** Resolves when the session has ended, now or earlier. Its access token may have expired, so it is refreshed first. */
async function revokeSession(deviceServices: DeviceServices, refreshToken: string): Promise<void> {
  try {
    const { accessToken } = await fetchEndpoint(deviceServices, endpoints.refreshSession, { body: { refreshToken } });
    await fetchEndpoint(deviceServices, endpoints.signOut, {}, { accessToken });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
}

export async function loadSessionRevoker(deviceServices: DeviceServices): Promise<SessionRevoker> {
  const { secureStorage } = deviceServices;
  let queuedTokens = (await readSecureValue(secureStorage, STORAGE_KEY, v.array(v.string()))) ?? [];
  let pendingRun: Promise<unknown> | undefined;

  function saveQueue(tokens: string[]): Promise<void> {
    queuedTokens = tokens;
    return writeSecureValue(secureStorage, STORAGE_KEY, tokens.length > 0 ? tokens : null);
  }

  async function revokeAndDequeue(refreshToken: string): Promise<void> {
    await revokeSession(deviceServices, refreshToken);
    await saveQueue(queuedTokens.filter((token) => token !== refreshToken));
  }

  return {
    enqueueRevocation: (refreshToken) => saveQueue([...queuedTokens, refreshToken]),
    async revokeQueuedSessions() {
      // A concurrent refresh would replace the access token of the running revocation.
      pendingRun ??= Promise.allSettled(queuedTokens.map(revokeAndDequeue)).finally(() => (pendingRun = undefined));
      await pendingRun;
    },
  };
}
