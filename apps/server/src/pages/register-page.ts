import { LIMITS } from '@repo/contracts';
import type { RequestContext } from '../context';
import type { App, HttpContext } from '../http/app';
import { runWithTimeout } from '../timeout';

type PageHandler = (context: RequestContext, http: HttpContext) => Response | Promise<Response>;

/** Serves a public page within the request timeout. An error that `handlePage` throws becomes an `ErrorPage`. */
export function registerPage(app: App, method: 'GET' | 'POST', path: string, handlePage: PageHandler): void {
  app.on(method, path, (http) =>
    runWithTimeout(LIMITS.requestTimeoutMs, async (signal) => handlePage({ ...http.var.context, signal }, http)),
  );
}
