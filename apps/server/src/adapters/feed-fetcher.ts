import type { FeedErrorCode } from '@repo/contracts';
import { SECOND_MS } from '@repo/time';
import { unescape } from 'node:querystring';
import { fetch, type Agent, type Response } from 'undici';
import { FeedError } from './feed-error';
import { createGuardedAgent, isPublicAddress, type AddressPredicate } from './guarded-agent';

/** The ETag and Last-Modified headers of a response. */
export interface FeedValidators {
  etag: string | null;
  lastModified: string | null;
}

export type FeedResponse = { isModified: false } | { isModified: true; icsBytes: Buffer; validators: FeedValidators };

export interface FeedFetcher {
  /** `validators` makes the request conditional. Rejects with a `FeedError`. */
  fetchFeed: (url: string, validators?: FeedValidators) => Promise<FeedResponse>;
}

interface HttpFeedFetcherOptions {
  isAddressAllowed?: AddressPredicate;
  /** Covers all redirects and the body. */
  timeoutMs?: number;
  /** Replaces the trusted certificates. */
  ca?: string;
}

const MAX_DECODED_BYTE_COUNT = 20 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const ERROR_CODES_BY_STATUS: Record<number, FeedErrorCode> = {
  401: 'access_denied',
  403: 'access_denied',
  404: 'not_found',
  410: 'not_found',
};

function buildHeaders({ username, password }: URL, validators: FeedValidators | undefined): Record<string, string> {
  const credentials = Buffer.from(unescape(`${username}:${password}`)).toString('base64');
  return {
    Accept: 'text/calendar, */*;q=0.5',
    'User-Agent': 'MeetingSchedulingAdmin/1.0',
    ...(username && { Authorization: `Basic ${credentials}` }),
    ...(validators?.etag && { 'If-None-Match': validators.etag }),
    ...(validators?.lastModified && { 'If-Modified-Since': validators.lastModified }),
  };
}

async function followRedirects(
  firstUrl: string,
  validators: FeedValidators | undefined,
  options: { dispatcher: Agent; signal: AbortSignal },
): Promise<Response> {
  let url = new URL(firstUrl);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    if (url.protocol !== 'https:')
      throw new FeedError('address_not_allowed', `protocol must be https:, received ${url.protocol}`);
    // fetch refuses a URL with credentials, so they move to a header.
    const headers = buildHeaders(url, validators);
    const response = await fetch(url.origin + url.pathname + url.search, { ...options, headers, redirect: 'manual' });
    const location = response.headers.get('Location');
    if (!location || !REDIRECT_STATUSES.has(response.status)) return response;
    await response.body?.cancel();
    url = new URL(location.replace(/^webcal:/i, 'https:'), url);
  }
  throw new FeedError('too_many_redirects', `request exceeded ${MAX_REDIRECT_COUNT} redirects`);
}

/** Counts bytes after decompression, which Content-Length does not. */
async function readBody({ body }: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  try {
    for await (const chunk of body ?? []) {
      byteCount += chunk.length;
      if (byteCount > MAX_DECODED_BYTE_COUNT) break;
      chunks.push(chunk);
    }
  } catch {
    throw new FeedError('truncated', `body ended after byteCount=${byteCount}`);
  }
  if (byteCount > MAX_DECODED_BYTE_COUNT)
    throw new FeedError('too_large', `body exceeded ${MAX_DECODED_BYTE_COUNT} decoded bytes`);
  return Buffer.concat(chunks);
}

async function readResponse(response: Response, isConditional: boolean): Promise<FeedResponse> {
  const { status, headers } = response;
  if (status === 304 && isConditional) return { isModified: false };
  if (status !== 200) throw new FeedError(ERROR_CODES_BY_STATUS[status] ?? 'provider_error', `status=${status}`);
  const validators = { etag: headers.get('ETag'), lastModified: headers.get('Last-Modified') };
  return { isModified: true, icsBytes: await readBody(response), validators };
}

function convertToFeedError(error: unknown): FeedError {
  if (error instanceof FeedError) return error;
  // fetch wraps a connection error in a TypeError.
  if (error instanceof Error && error.cause instanceof FeedError) return error.cause;
  return new FeedError('unreachable', 'request failed before a response');
}

export function createHttpFeedFetcher({
  isAddressAllowed = isPublicAddress,
  timeoutMs = 30 * SECOND_MS,
  ca,
}: HttpFeedFetcherOptions = {}): FeedFetcher {
  return {
    async fetchFeed(url, validators) {
      const dispatcher = createGuardedAgent(isAddressAllowed, ca);
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const response = await followRedirects(url, validators, { dispatcher, signal });
        return await readResponse(response, validators !== undefined);
      } catch (error) {
        if (signal.aborted) throw new FeedError('timeout', `request exceeded timeoutMs=${timeoutMs}`);
        throw convertToFeedError(error);
      } finally {
        await dispatcher.destroy();
      }
    },
  };
}
