import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context';
import type { AppEnvironment, HttpContext } from './app';

/** One subscriber holds a whole IPv6 /64, so that prefix counts as one address. */
function normalizeAddress(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

/** Each trusted proxy appends its peer to X-Forwarded-For. Entries further left come from the client and are ignored. */
function getClientAddress(http: HttpContext, trustedProxyCount: number): string {
  const forwardedAddresses = http.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, http.env.incoming.socket.remoteAddress ?? ''];
  return normalizeAddress(addresses[Math.max(0, addresses.length - 1 - trustedProxyCount)]?.trim() ?? '');
}

/** Provides the `RequestContext`, and logs the route pattern rather than the URL, which can hold a token. */
export function createRequestMiddleware(context: Context): MiddlewareHandler<AppEnvironment> {
  return async (http, next) => {
    const startTime = performance.now();
    http.set('context', { ...context, clientAddress: getClientAddress(http, context.config.trustedProxyCount) });
    http.header('Cache-Control', 'no-store');
    http.header('X-Content-Type-Options', 'nosniff');
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    context.logger.info(
      { method: http.req.method, route: routePath(http), status: http.res.status, durationMs, userId: http.var.userId },
      'request',
    );
  };
}
