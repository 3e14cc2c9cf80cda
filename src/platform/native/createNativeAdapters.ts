import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Adapters } from '../types';
import { createNativeBrowser } from './browser';
import { createNativeDatabases } from './databases';
import { createNativeDownloader } from './downloader';
import { createNativeFileSystem } from './fileSystem';
import { createNativeKeychain } from './keychain';

export function createNativeAdapters(): Adapters {
  return {
    databases: createNativeDatabases(),
    keyValueStorage: AsyncStorage,
    fileSystem: createNativeFileSystem(),
    downloader: createNativeDownloader(),
    keychain: createNativeKeychain(),
    browser: createNativeBrowser(),
    crypto: {
      // expo-crypto's getRandomBytes can fall back to Math.random in a debug build.
      getRandomBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
      computeSha256Base64: text =>
        digestStringAsync(CryptoDigestAlgorithm.SHA256, text, {
          encoding: CryptoEncoding.BASE64,
        }),
    },
    share: {
      async shareText(text) {
        await Share.share({ message: text });
      },
    },
    haptics: {
      playImpact: () => void impactAsync().catch(console.warn),
      playSuccess: () => void notificationAsync().catch(console.warn),
    },
    locale: {
      getLanguageCodes: () =>
        getLocales().flatMap(locale => locale.languageCode ?? []),
    },
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
  };
}
