import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

export function createToken(byteCount = 32): string {
  return randomBytes(byteCount).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the HMAC of `values`. Callers put a purpose first, so that a signature is valid for one purpose only. */
export function signValues(secretKey: string, ...values: string[]): string {
  return createHmac('sha256', secretKey).update(JSON.stringify(values)).digest('base64url');
}

/** Compares in constant time. */
export function areTokensEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(first)), Buffer.from(hashToken(second)));
}
