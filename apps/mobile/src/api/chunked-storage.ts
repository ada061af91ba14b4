import type { AsyncStorage } from '@tanstack/react-query-persist-client';
import type { CacheStorage } from '../device/device-services';

const KEY_PREFIX = 'query-cache/';

/** Android cannot read an entry over 2 MB. At up to 3 UTF-8 bytes a character, a chunk stays under 1 MB. */
const CHUNK_LENGTH = 300_000;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    // A surrogate pair that is split between two chunks would not survive UTF-8 encoding.
    const endsInsidePair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (endsInsidePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Removes the chunks of every session, except `keptKeys`. */
export async function removeChunks(storage: CacheStorage, keptKeys: string[] = []): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX) && !keptKeys.includes(key));
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Stores one value as several entries. `canWrite` stops a throttled save that would land after a sign-out. */
export function createChunkedStorage(storage: CacheStorage, canWrite: () => boolean): AsyncStorage {
  return {
    async getItem(key) {
      const chunkKeys = (await storage.getAllKeys()).filter((chunkKey) => chunkKey.startsWith(`${KEY_PREFIX}${key}/`));
      if (chunkKeys.length === 0) return null;
      return (await storage.multiGet(chunkKeys.sort())).map(([, chunk]) => chunk).join('');
    },
    async setItem(key, value) {
      const entries = splitIntoChunks(value).map((chunk, index): [string, string] => [
        `${KEY_PREFIX}${key}/${String(index).padStart(3, '0')}`,
        chunk,
      ]);
      if (canWrite()) await storage.multiSet(entries);
      if (canWrite())
        await removeChunks(
          storage,
          entries.map(([chunkKey]) => chunkKey),
        );
    },
    removeItem: () => removeChunks(storage),
  };
}
