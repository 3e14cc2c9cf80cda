// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import 'dayjs/locale/ja';
import { createInstance, type i18n } from 'i18next';
import type { Settings } from '@/domain/preferences';
import { en } from './en/strings';
import { ja } from './ja/strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'ja';

export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCodes: string[],
): Language {
  if (setting !== 'system') {
    return setting;
  }
  return (
    deviceLanguageCodes.find(code => code === 'en' || code === 'ja') ?? 'en'
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React Native renders text, never HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
