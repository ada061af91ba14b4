import { hashToken } from '../tokens';
import type { HttpContext } from './app';

/** Binds the caller's `key` to the user, the path and the parsed `request`, so that it cannot replay another result. */
export function scopeIdempotencyKey(http: HttpContext, key: string | undefined, request: object): string | undefined {
  if (!key) return undefined;
  return hashToken(JSON.stringify([key, http.var.userId, http.req.method, http.req.path, request]));
}
