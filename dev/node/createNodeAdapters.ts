import { createHash, randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type {
  Adapters,
  Browser,
  Haptics,
  Share,
  SplashScreen,
} from '@/platform/types';
import { createNodeDatabases } from './databases';
import { createNodeDownloader } from './downloader';
import { createNodeFileSystem } from './fileSystem';
import {
  createNodeKeychain,
  createNodeKeyValueStorage,
} from './keyValueStorage';

export interface NodeAdapterOptions {
  /** The document directory. A second instance on the same directory simulates a restart. */
  directory: string;
  languageCodes?: string[];
  /** Acts as the user on the sign-in page. By default, the user dismisses the browser. */
  handleAuthSession?: Browser['openAuthSession'];
}

/** Adapters whose user-facing effects are recorded for assertions. */
export interface NodeAdapters extends Adapters {
  browser: Browser & { authSessionUrls: string[]; openedUrls: string[] };
  share: Share & { sharedTexts: string[] };
  haptics: Haptics & { playedEffects: ('impact' | 'success')[] };
  splashScreen: SplashScreen & { isHidden: boolean };
}

export function createNodeAdapters({
  directory,
  languageCodes = ['en'],
  handleAuthSession = async () => null,
}: NodeAdapterOptions): NodeAdapters {
  mkdirSync(directory, { recursive: true });

  const adapters: NodeAdapters = {
    databases: createNodeDatabases(directory),
    keyValueStorage: createNodeKeyValueStorage(join(directory, '.storage')),
    fileSystem: createNodeFileSystem(directory),
    downloader: createNodeDownloader(directory),
    keychain: createNodeKeychain(join(directory, '.keychain')),
    browser: {
      redirectUri: 'meguri://auth/callback',
      authSessionUrls: [],
      openedUrls: [],
      async openAuthSession(url) {
        adapters.browser.authSessionUrls.push(url);
        return handleAuthSession(url);
      },
      async openUrl(url) {
        adapters.browser.openedUrls.push(url);
      },
    },
    crypto: {
      getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
      computeSha256Base64: async text =>
        createHash('sha256').update(text).digest('base64'),
    },
    share: {
      sharedTexts: [],
      async shareText(text) {
        adapters.share.sharedTexts.push(text);
      },
    },
    haptics: {
      playedEffects: [],
      playImpact() {
        adapters.haptics.playedEffects.push('impact');
      },
      playSuccess() {
        adapters.haptics.playedEffects.push('success');
      },
    },
    locale: { getLanguageCodes: () => languageCodes },
    splashScreen: {
      isHidden: false,
      async hide() {
        adapters.splashScreen.isHidden = true;
      },
    },
  };
  return adapters;
}
