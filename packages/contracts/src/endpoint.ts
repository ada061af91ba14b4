import type * as v from 'valibot';

export const API_BASE_PATH = '/api/v1';
export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `API_BASE_PATH`, with a `:name` segment for each key of `params`. */
  path: string;
  summary: string;
  /** A public endpoint needs no access token. */
  isPublic?: true;
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  response: v.GenericSchema;
  /** Defaults to 200. */
  successStatus?: 201 | 202;
  /** Replaces `LIMITS.requestTimeoutMs`, for an endpoint that waits on more than the database. */
  timeoutMs?: number;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request parts that a caller sends. */
export type EndpointRequest<Definition extends Endpoint> = {
  [Part in RequestPart & keyof Definition]: Definition[Part] extends v.GenericSchema
    ? v.InferInput<Definition[Part]>
    : never;
};

/** The request parts after validation. */
export type ParsedEndpointRequest<Definition extends Endpoint> = {
  [Part in RequestPart & keyof Definition]: Definition[Part] extends v.GenericSchema
    ? v.InferOutput<Definition[Part]>
    : never;
};

export type EndpointResponse<Definition extends Endpoint> = v.InferOutput<Definition['response']>;

export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

/** Returns the path and query string of a request to `endpoint`. */
export function buildRequestPath(endpoint: Endpoint, { params = {}, query = {} }: RequestParts): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_segment, name: string) => encodeURIComponent(params[name] ?? ''));
  return API_BASE_PATH + appendQuery(path, query);
}

/** Appends the defined values of `query` to `path`, which has no query string yet. */
export function appendQuery(path: string, query: Record<string, string | undefined>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
