import { buildRequestPath } from '@repo/contracts';

/**
 * `send` resolves to `{ status, body }`. `call` resolves to the body, and rejects unless the status is 2xx.
 * Both take an endpoint of the table and `{ params, query, body, headers }`.
 */
export function createApiClient(serverUrl, accessToken = '') {
  async function sendRequest(endpoint, request = {}) {
    const response = await fetch(serverUrl + buildRequestPath(endpoint, request), {
      method: endpoint.method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}`, ...request.headers },
      body: JSON.stringify(request.body),
    });
    return { status: response.status, body: await response.json() };
  }

  async function callEndpoint(endpoint, request) {
    const { status, body } = await sendRequest(endpoint, request);
    if (status >= 300)
      throw new Error(`${endpoint.method} ${endpoint.path} returned ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { send: sendRequest, call: callEndpoint };
}

/** Resolves to the error code of a refused request. */
export async function getErrorCode(user, endpoint, request) {
  return (await user.send(endpoint, request)).body.error?.code;
}
