import AsyncStorage from '@react-native-async-storage/async-storage';
import { wrap } from 'comlink';

import type { Adapters } from '@/platform/types';

import { assertStorageWritable } from '../device';
import { openEntries } from '../storage/entries';
import { FileTree } from '../storage/fileTree';
import type { SqliteWorker } from '../storage/sqliteWorker';
import { createBrowser } from './browser';
import { createDatabaseFactory } from './databases';
import { createDownloader } from './downloader';
import { createFileSystem } from './fileSystem';

const SECRET_KEY = 'preview.keychain';

export function createPreviewAdapters(): Adapters {
  const sqlite = wrap<SqliteWorker>(
    new Worker(`${location.origin}/sqliteWorker.js`, { type: 'module' }),
  );
  const fileTree = new FileTree(openEntries(), sqlite);

  return {
    databases: createDatabaseFactory(fileTree, sqlite),
    fileSystem: createFileSystem(fileTree),
    downloader: createDownloader(fileTree),
    browser: createBrowser(),
    keyValueStorage: {
      getItem: key => AsyncStorage.getItem(key),
      async setItem(key, value) {
        assertStorageWritable();
        await AsyncStorage.setItem(key, value);
      },
      removeItem: key => AsyncStorage.removeItem(key),
    },
    keychain: {
      getSecret: () => AsyncStorage.getItem(SECRET_KEY),
      setSecret: secret => AsyncStorage.setItem(SECRET_KEY, secret),
      removeSecret: () => AsyncStorage.removeItem(SECRET_KEY),
    },
    crypto: {
      getRandomBytes: byteCount =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
      async computeSha256Base64(text) {
        const bytes = new TextEncoder().encode(text);
        const digest = await crypto.subtle.digest('SHA-256', bytes);
        return new Uint8Array(digest).toBase64();
      },
    },
    share: {
      shareText(text) {
        console.info(`Share sheet:\n${text}`);
        return Promise.resolve();
      },
    },
    haptics: {
      playImpact() {
        console.debug('Haptics: impact');
      },
      playSuccess() {
        console.debug('Haptics: success');
      },
    },
    locale: {
      getLanguageCodes: () =>
        navigator.languages.map(tag => new Intl.Locale(tag).language),
    },
    splashScreen: {
      hide() {
        // Tests wait for this attribute.
        document.documentElement.dataset.started = 'true';
        return Promise.resolve();
      },
    },
  };
}
