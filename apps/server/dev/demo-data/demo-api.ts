import {
  buildRequestPath,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type RequestParts,
} from '@repo/contracts';
import type { Context } from '../../src/context';
import { createApp } from '../../src/create-app';
import { hashPassword } from '../../src/features/auth/passwords';
import { createSession } from '../../src/features/auth/sessions';
import { createUser } from '../../src/features/auth/sign-up';

export const DEMO_PASSWORD = 'demo-password';

export type CallEndpoint = <Definition extends Endpoint>(
  endpoint: Definition,
  request: EndpointRequest<Definition>,
) => Promise<EndpointResponse<Definition>>;

export interface DemoUser {
  id: string;
  email: string;
  call: CallEndpoint;
}

/** Calls the real API in this process, so that demo data obeys every rule. */
export function createCaller(context: Context, accessToken = ''): CallEndpoint {
  const app = createApp(context);
  return async (endpoint, request) => {
    const parts = request as RequestParts;
    const response = await app.request(
      buildRequestPath(endpoint, parts),
      {
        method: endpoint.method,
        headers: { Authorization: `Bearer ${accessToken}` },
        body: JSON.stringify(parts.body),
      },
      { incoming: { socket: { remoteAddress: 'demo-data' } } },
    );
    if (!response.ok) throw new Error(`${endpoint.method} ${endpoint.path} failed: ${await response.text()}`);
    return (await response.json()) as EndpointResponse<typeof endpoint>;
  };
}

/** Returns "sofia@example.com" for "Sofia Lind". */
export function buildDemoEmail(name: string): string {
  return `${name.replace(/ .*/, '').toLowerCase()}@example.com`;
}

export async function createDemoUser(context: Context, displayName: string, timeZone: string): Promise<DemoUser> {
  const email = buildDemoEmail(displayName);
  const user = await createUser(context, {
    email,
    displayName,
    timeZone,
    passwordHash: await hashPassword(DEMO_PASSWORD),
  });
  const { accessToken } = await createSession(context, user._id);
  return { id: user._id, email, call: createCaller(context, accessToken) };
}
