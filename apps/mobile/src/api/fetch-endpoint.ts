import {
  buildRequestPath,
  errorResponseSchema,
  IDEMPOTENCY_KEY_HEADER,
  LIMITS,
  type Endpoint,
  type RequestParts,
} from '@repo/contracts';
import * as v from 'valibot';
import type { DeviceServices } from '../device/device-services';
import { RequestError } from './request-error';

const NETWORK_ALLOWANCE_MS = 10_000;

interface RequestOptions {
  accessToken?: string;
  idempotencyKey?: string;
}

async function fetchText(
  { apiUrl, fetch }: DeviceServices,
  endpoint: Endpoint,
  request: RequestParts,
  { accessToken, idempotencyKey }: RequestOptions,
): Promise<{ status: number; text: string }> {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    (endpoint.timeoutMs ?? LIMITS.requestTimeoutMs) + NETWORK_ALLOWANCE_MS,
  );
  try {
    const response = await fetch(apiUrl + buildRequestPath(endpoint, request), {
      method: endpoint.method,
      headers: {
        ...(endpoint.body && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(idempotencyKey && { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey }),
      },
      body: JSON.stringify(request.body),
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch {
    throw new RequestError('unreachable');
  } finally {
    clearTimeout(timer);
  }
}

function parseJsonText<Output>(schema: v.GenericSchema<unknown, Output>, text: string, status: number): Output {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  if (result.success) return result.output;
  // A proxy answers 502 to 504 with its own page while the server is down.
  throw new RequestError(status >= 502 ? 'service_unavailable' : 'invalid_response');
}

/** Sends one request and validates its response. Every failure is a `RequestError`. */
export async function fetchEndpoint<Definition extends Endpoint>(
  deviceServices: DeviceServices,
  endpoint: Definition,
  request: RequestParts,
  options: RequestOptions = {},
): Promise<v.InferOutput<Definition['response']>> {
  const { status, text } = await fetchText(deviceServices, endpoint, request, options);
  if (status < 300) return parseJsonText(endpoint.response, text, status);
  const { error } = parseJsonText(errorResponseSchema, text, status);
  throw new RequestError(error.code, error.fields);
}
