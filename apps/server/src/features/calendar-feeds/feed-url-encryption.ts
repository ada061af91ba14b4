import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { FeedError } from '../../adapters/feed-error';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

function deriveKey(secretKey: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', 'calendar-feed-url', KEY_BYTE_COUNT));
}

/** Returns the IV, the ciphertext and the authentication tag, in base64url. */
export function encryptFeedUrl(secretKey: string, url: string): string {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey), iv);
  return Buffer.concat([iv, cipher.update(url), cipher.final(), cipher.getAuthTag()]).toString('base64url');
}

export function decryptFeedUrl(secretKey: string, encryptedUrl: string): string {
  const bytes = Buffer.from(encryptedUrl, 'base64url');
  try {
    const decipher = createDecipheriv(ALGORITHM, deriveKey(secretKey), bytes.subarray(0, IV_BYTE_COUNT));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
    const ciphertext = bytes.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  } catch {
    throw new FeedError('url_unreadable', 'encryptedUrl does not authenticate with secretKey');
  }
}
