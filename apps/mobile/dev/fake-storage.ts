import type { DeviceServices } from '../src/device/device-services';

/** Implements both storages on `entries`: a plain object, or the browser's `localStorage`. */
export function createFakeStorage(
  entries: Record<string, string>,
): Pick<DeviceServices, 'secureStorage' | 'cacheStorage'> {
  return {
    secureStorage: {
      getItem: async (key) => entries[key] ?? null,
      setItem: async (key, value) => void (entries[key] = value),
      removeItem: async (key) => void delete entries[key],
    },
    cacheStorage: {
      getAllKeys: async () => Object.keys(entries),
      multiGet: async (keys) => keys.map((key) => [key, entries[key] ?? null]),
      multiSet: async (pairs) => pairs.forEach(([key, value]) => (entries[key] = value)),
      multiRemove: async (keys) => keys.forEach((key) => delete entries[key]),
    },
  };
}
