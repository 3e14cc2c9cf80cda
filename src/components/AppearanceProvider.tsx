import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import type { Settings } from '@/domain/preferences';
import { createI18n, resolveLanguage } from '@/i18n/i18n';
import type { Locale } from '@/platform/types';
import { darkTheme, lightTheme, ThemeContext } from '@/theme/theme';

interface Props {
  settings: Settings;
  locale: Locale;
  children: ReactNode;
}

/** Provides the theme and the language that `settings` and the device select. */
export function AppearanceProvider({ settings, locale, children }: Props) {
  const systemScheme = useColorScheme();
  const scheme =
    settings.appearance === 'system' ? systemScheme : settings.appearance;
  const isDark = scheme === 'dark';
  const language = resolveLanguage(
    settings.language,
    locale.getLanguageCodes(),
  );
  const i18n = useMemo(() => createI18n(language), [language]);

  // Native controls, such as the share sheet and the text selection menu, follow this override only.
  useEffect(() => {
    Appearance.setColorScheme(
      settings.appearance === 'system' ? 'auto' : settings.appearance,
    );
  }, [settings.appearance]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={isDark ? darkTheme : lightTheme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
