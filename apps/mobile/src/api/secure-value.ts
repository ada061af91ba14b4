import * as v from 'valibot';
import type { DeviceServices } from '../device/device-services';

type SecureStorage = DeviceServices['secureStorage'];

/** Resolves to null for an entry that is absent or invalid, or that the keystore can no longer decrypt. */
export async function readSecureValue<Value>(
  storage: SecureStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key).catch(() => null);
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}

/** A `value` of null removes the entry. */
export function writeSecureValue(storage: SecureStorage, key: string, value: object | null): Promise<void> {
  return value ? storage.setItem(key, JSON.stringify(value)) : storage.removeItem(key);
}
