import {
  API_BASE_PATH,
  IDEMPOTENCY_KEY_HEADER,
  LIMITS,
  type Endpoint,
  type EndpointResponse,
  type ParsedEndpointRequest,
} from '@repo/contracts';
import * as v from 'valibot';
import type { RequestContext, UserContext } from '../context';
import { authenticateRequest } from '../features/auth/sessions';
import type { Actor } from '../permissions';
import { runWithTimeout } from '../timeout';
import { ApiError, parseInput } from './api-error';
import type { App, HttpContext } from './app';
import { scopeIdempotencyKey } from './idempotency-key';

type RouteContext<Definition extends Endpoint> = Definition extends { isPublic: true } ? RequestContext : UserContext;

/** The handler of an endpoint with an empty response returns nothing. */
type RouteResult<Definition extends Endpoint> = keyof EndpointResponse<Definition> extends never
  ? void
  : EndpointResponse<Definition>;

type RouteHandler<Definition extends Endpoint> = (
  context: RouteContext<Definition>,
  request: ParsedEndpointRequest<Definition>,
) => Promise<RouteResult<Definition>> | RouteResult<Definition>;

function readJsonBody(http: HttpContext): Promise<unknown> {
  return http.req.json().catch(() => {
    throw new ApiError('validation_failed', 'request body must be valid JSON');
  });
}

/** Has the default timeout on every endpoint, so that one with a long `timeoutMs` also reports an outage quickly. */
function authenticateWithTimeout(http: HttpContext): Promise<Actor> {
  return runWithTimeout(LIMITS.requestTimeoutMs, () =>
    authenticateRequest(http.var.context, http.req.header('Authorization')),
  );
}

async function parseRequest(http: HttpContext, { params, query, body }: Endpoint): Promise<object> {
  return {
    params: params && parseInput(params, http.req.param()),
    query: query && parseInput(query, http.req.query()),
    body: body && parseInput(body, await readJsonBody(http)),
  };
}

/** Serves `endpoint`: authenticates, validates the request, applies the timeout and strips undeclared response fields. */
export function registerRoute<Definition extends Endpoint>(
  app: App,
  endpoint: Definition,
  handleRequest: RouteHandler<Definition>,
): void {
  app.on(endpoint.method, API_BASE_PATH + endpoint.path, async (http) => {
    const result = await runWithTimeout(endpoint.timeoutMs ?? LIMITS.requestTimeoutMs, async (signal) => {
      const actor = endpoint.isPublic ? undefined : await authenticateWithTimeout(http);
      http.set('userId', actor?.user._id);
      const request = await parseRequest(http, endpoint);
      const idempotencyKey = scopeIdempotencyKey(http, http.req.header(IDEMPOTENCY_KEY_HEADER), request);
      const context = { ...http.var.context, signal, actor, idempotencyKey };
      return handleRequest(context as RouteContext<Definition>, request as ParsedEndpointRequest<Definition>);
    });
    return http.json(v.parse(endpoint.response, result ?? {}) as object, endpoint.successStatus ?? 200);
  });
}
