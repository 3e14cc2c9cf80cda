import type { z } from 'zod';
import type { KeyValueStorage } from '@/platform/types';

/** Returns the value stored under `key`, or the defaults of `schema` when none is stored. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const json = await storage.getItem(key);
  return schema.parse(JSON.parse(json ?? '{}'));
}

export function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
