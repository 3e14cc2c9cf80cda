import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import type { Keychain, KeyValueStorage } from '@/platform/types';

/** Stores one file per key. Calls take effect in call order, as AsyncStorage's do. */
export function createNodeKeyValueStorage(directory: string): KeyValueStorage {
  const getPath = (key: string) => join(directory, encodeURIComponent(key));
  mkdirSync(directory, { recursive: true });

  return {
    getItem: async key =>
      existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null,
    setItem: async (key, value) => writeFileSync(getPath(key), value),
    removeItem: async key => rmSync(getPath(key), { force: true }),
  };
}

export function createNodeKeychain(directory: string): Keychain {
  const storage = createNodeKeyValueStorage(directory);

  return {
    getSecret: () => storage.getItem('secret'),
    setSecret: secret => storage.setItem('secret', secret),
    removeSecret: () => storage.removeItem('secret'),
  };
}
