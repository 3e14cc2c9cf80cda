import type { z } from 'zod';
import type { KeyValueStorage } from '@/platform/types';

/** Returns the value stored under `key`, or the defaults of `schema` when it is missing or invalid. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const json = await storage.getItem(key);
  try {
    return schema.parse(JSON.parse(json ?? '{}'));
  } catch (error) {
    // Rejecting would fail every launch, and so lock the user out of an intact checklist.
    console.warn(`The value stored under ${key} is invalid`, error);
    return schema.parse({});
  }
}

export function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
