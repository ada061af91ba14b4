import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:https';
import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createHttpFeedFetcher } from '../../src/adapters/feed-fetcher';
import { isPublicAddress } from '../../src/adapters/guarded-agent';

const TLS_PEM = readFileSync(new URL('./fixtures/loopback-tls.pem', import.meta.url), 'utf8');
const MAX_BYTE_COUNT = 20 * 1024 * 1024;

async function startFeedServer(handleRequest = (_request, response) => response.end('feed')) {
  const requests = [];
  const server = createServer({ key: TLS_PEM, cert: TLS_PEM }, (request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `https://127.0.0.1:${server.address().port}`, requests };
}

function startRedirectServer(location) {
  return startFeedServer((_request, response) => response.writeHead(302, { Location: location }).end());
}

/** The path "/n" reaches the feed after n redirects. */
function startRedirectChainServer() {
  return startFeedServer(({ url }, response) =>
    url === '/0' ? response.end('feed') : response.writeHead(301, { Location: `/${url.slice(1) - 1}` }).end(),
  );
}

function fetchFeed(url, { validators, ...options } = {}) {
  const isAddressAllowed = (address) => address === '127.0.0.1';
  return createHttpFeedFetcher({ isAddressAllowed, ca: TLS_PEM, ...options }).fetchFeed(url, validators);
}

describe('isPublicAddress', () => {
  test.each(['93.184.216.34', '172.32.0.1', '2606:4700::1111'])('accepts %s', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });

  test.each([
    ...['0.0.0.0', '127.0.0.1', '10.1.2.3', '172.16.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1', '224.0.0.1'],
    ...['::', '::1', 'fe80::1', 'fd00::1', '::ffff:10.0.0.1', '::10.0.0.1', '64:ff9b::a00:1', '2002:a00:1::', 'text'],
  ])('refuses %s', (address) => {
    expect(isPublicAddress(address)).toBe(false);
  });
});

describe('download', () => {
  test('returns the decompressed body and the validators', async () => {
    const headers = { ETag: '"1"', 'Last-Modified': 'Mon, 01 Feb 2027 08:00:00 GMT', 'Content-Encoding': 'gzip' };
    const { url } = await startFeedServer((_request, response) =>
      response.writeHead(200, headers).end(gzipSync('Café')),
    );

    expect(await fetchFeed(url)).toEqual({
      isModified: true,
      icsBytes: Buffer.from('Café'),
      validators: { etag: '"1"', lastModified: 'Mon, 01 Feb 2027 08:00:00 GMT' },
    });
  });

  test('a conditional request sends both validators and accepts 304', async () => {
    const { url, requests } = await startFeedServer((_request, response) => response.writeHead(304).end());

    const response = await fetchFeed(url, { validators: { etag: '"1"', lastModified: 'Mon, 01 Feb 2027' } });

    expect(response).toEqual({ isModified: false });
    expect(requests[0].headers).toMatchObject({ 'if-none-match': '"1"', 'if-modified-since': 'Mon, 01 Feb 2027' });
  });

  test.each([
    [401, 'access_denied'],
    [403, 'access_denied'],
    [404, 'not_found'],
    [410, 'not_found'],
    [304, 'provider_error'],
    [503, 'provider_error'],
  ])('status %i fails with %s', async (status, code) => {
    const { url } = await startFeedServer((_request, response) => response.writeHead(status).end());

    await expect(fetchFeed(url)).rejects.toMatchObject({ code });
  });

  test('a connection that closes during the body fails as truncated', async () => {
    const { url } = await startFeedServer((_request, response) =>
      response.writeHead(200, { 'Content-Length': 1000 }).write('BEGIN:VCALENDAR', () => response.socket.end()),
    );

    await expect(fetchFeed(url)).rejects.toMatchObject({ code: 'truncated' });
  });

  test('a body that never ends fails with a timeout', async () => {
    const { url } = await startFeedServer((_request, response) => response.write('BEGIN:VCALENDAR'));

    await expect(fetchFeed(url, { timeoutMs: 300 })).rejects.toMatchObject({ code: 'timeout' });
  });

  test('a body of exactly 20 MB is accepted', async () => {
    const { url } = await startFeedServer((_request, response) => response.end(Buffer.alloc(MAX_BYTE_COUNT, 'a')));

    expect((await fetchFeed(url)).icsBytes.length).toBe(MAX_BYTE_COUNT);
  });

  test('the size limit counts decompressed bytes', async () => {
    const { url } = await startFeedServer((_request, response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(Buffer.alloc(MAX_BYTE_COUNT + 1))),
    );

    await expect(fetchFeed(url)).rejects.toMatchObject({ code: 'too_large' });
  });

  test('an untrusted certificate fails as unreachable', async () => {
    const { url } = await startFeedServer();

    await expect(fetchFeed(url, { ca: undefined })).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('addresses', () => {
  test('a host name with an allowed address is fetched', async () => {
    const { url } = await startFeedServer();

    expect((await fetchFeed(url.replace('127.0.0.1', 'localhost'))).icsBytes.toString()).toBe('feed');
  });

  test.each(['127.0.0.1', 'localhost'])('the host %s gets no request if its address is refused', async (host) => {
    const { url, requests } = await startFeedServer();

    const response = fetchFeed(url.replace('127.0.0.1', host), { isAddressAllowed: () => false });

    await expect(response).rejects.toMatchObject({ code: 'address_not_allowed' });
    expect(requests).toEqual([]);
  });
});

describe('redirects', () => {
  test('five redirects are followed', async () => {
    const { url } = await startRedirectChainServer();

    expect((await fetchFeed(`${url}/5`)).icsBytes.toString()).toBe('feed');
  });

  test('a sixth redirect fails', async () => {
    const { url } = await startRedirectChainServer();

    await expect(fetchFeed(`${url}/6`)).rejects.toMatchObject({ code: 'too_many_redirects' });
  });

  test('the address of a redirect is checked', async () => {
    const target = await startFeedServer();
    const origin = await startRedirectServer(target.url);

    const response = fetchFeed(origin.url, { isAddressAllowed: () => origin.requests.length === 0 });

    await expect(response).rejects.toMatchObject({ code: 'address_not_allowed' });
    expect(target.requests).toEqual([]);
  });

  test('a redirect to plain HTTP is refused', async () => {
    const target = await startFeedServer();
    const origin = await startRedirectServer(target.url.replace('https:', 'http:'));

    await expect(fetchFeed(origin.url)).rejects.toMatchObject({ code: 'address_not_allowed' });
  });

  test('credentials in the URL are sent to its origin only', async () => {
    const target = await startFeedServer();
    const origin = await startRedirectServer(target.url);

    await fetchFeed(origin.url.replace('//', '//sofia:p%40ss@'));

    expect(origin.requests[0].headers.authorization).toBe(`Basic ${btoa('sofia:p@ss')}`);
    expect(target.requests[0].headers.authorization).toBeUndefined();
  });
});
