import {
  endpoints,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type RequestParts,
} from '@repo/contracts';
import type { DeviceServices } from '../device/device-services';
import { fetchEndpoint } from './fetch-endpoint';
import { hasErrorCode, RequestError } from './request-error';
import type { Session, SessionStore } from './session-store';

export type SendApiRequest = <Definition extends Endpoint>(
  endpoint: Definition,
  request: EndpointRequest<Definition>,
  idempotencyKey?: string,
) => Promise<EndpointResponse<Definition>>;

export function createRequestSender(deviceServices: DeviceServices, sessionStore: SessionStore): SendApiRequest {
  let pendingRefresh: Promise<void> | undefined;

  /** Only a refused refresh token ends the session. A server that is down signs nobody out. */
  async function refreshTokens({ id, refreshToken }: Session): Promise<void> {
    try {
      await sessionStore.replaceTokens(
        id,
        await fetchEndpoint(deviceServices, endpoints.refreshSession, { body: { refreshToken } }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated') && sessionStore.getSession()?.id === id)
        await sessionStore.endSession();
      throw error;
    }
  }

  /** Parallel requests that were refused with one access token share one refresh. */
  async function renewAccessToken(refusedSession: Session): Promise<string> {
    if (sessionStore.getSession() === refusedSession) {
      pendingRefresh ??= refreshTokens(refusedSession).finally(() => (pendingRefresh = undefined));
      await pendingRefresh;
    }
    const session = sessionStore.getSession();
    if (session?.id !== refusedSession.id) throw new RequestError('unauthenticated');
    return session.accessToken;
  }

  return async function sendApiRequest(endpoint, request, idempotencyKey) {
    const parts = request as RequestParts;
    if (endpoint.isPublic) return fetchEndpoint(deviceServices, endpoint, parts);
    const session = sessionStore.getSession();
    if (!session) throw new RequestError('unauthenticated');
    try {
      return await fetchEndpoint(deviceServices, endpoint, parts, { accessToken: session.accessToken, idempotencyKey });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      return fetchEndpoint(deviceServices, endpoint, parts, {
        accessToken: await renewAccessToken(session),
        idempotencyKey,
      });
    }
  };
}
