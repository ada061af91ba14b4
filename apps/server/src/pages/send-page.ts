import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { accepts } from 'hono/accepts';
import type { HttpContext } from '../http/app';
import { PAGE_SCRIPT } from './page-script';

const compressText = promisify(gzip);

const SCRIPT_HASH = createHash('sha256').update(PAGE_SCRIPT).digest('base64');

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': `default-src 'none'; script-src 'sha256-${SCRIPT_HASH}'; style-src 'unsafe-inline'; font-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  Vary: 'Accept-Encoding',
};

export async function sendPage(
  http: HttpContext,
  page: JSX.Element,
  status: ContentfulStatusCode = 200,
): Promise<Response> {
  const html = `<!doctype html>${String(await page)}`;
  const encoding = accepts(http, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' });
  if (encoding !== 'gzip') return http.body(html, status, PAGE_HEADERS);
  return http.body(await compressText(html), status, { ...PAGE_HEADERS, 'Content-Encoding': 'gzip' });
}
