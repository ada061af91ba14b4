import { appendQuery, LIMITS } from '@repo/contracts';
import type { Next } from 'hono';
import type { App, HttpContext } from '../../http/app';
import { runWithTimeout } from '../../timeout';
import { registerMeetingTypePages } from '../meeting-types/pages';
import { createPdfRenderQueue } from './pdf-render-queue';
import { resolveShareLink } from './resolve-share-link';
import { sendSharePdf } from './send-share-pdf';

/** Longer than a page's timeout, because a download may wait in the queue and for a worker to start. */
const PDF_REQUEST_TIMEOUT_MS = 30_000;

/** Without `tz` in the URL, the page script would switch the page to the browser's zone. */
async function redirectToLinkTimeZone(http: HttpContext, next: Next): Promise<Response | void> {
  if (http.req.query('tz')) return next();
  const { path, defaultTimeZone } = await runWithTimeout(LIMITS.requestTimeoutMs, () =>
    resolveShareLink(http.var.context, http.req.param('token')),
  );
  const { date, clock } = http.req.query();
  return http.redirect(appendQuery(path, { tz: defaultTimeZone, date, clock }));
}

export function registerSharePages(app: App): void {
  app.get('/s/:token', redirectToLinkTimeZone);
  registerMeetingTypePages(app, '/s/:token', (context, http) => resolveShareLink(context, http.req.param('token')));

  const renderPdf = createPdfRenderQueue();
  app.get('/s/:token/pdf', (http) =>
    runWithTimeout(PDF_REQUEST_TIMEOUT_MS, (signal) => sendSharePdf({ ...http.var.context, signal }, http, renderPdf)),
  );
}
