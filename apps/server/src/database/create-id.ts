import { randomBytes } from 'node:crypto';

/** Returns 24 hexadecimal digits: the time, so that new documents are adjacent in an index, then 64 random bits. */
export function createId(): string {
  return Math.floor(Date.now() / 1000).toString(16) + randomBytes(8).toString('hex');
}
