import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { currentLanguage, translator } from '@/i18n';
import { LanguageContext } from '@/i18n/languageContext';
import { APP_THEMES, AppThemeContext } from '@/theme';

/** Follows the colour scheme and the language once for the whole app, rather than in each text of each row. */
export function ReaderSettings({ children }: PropsWithChildren) {
  const theme = APP_THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  useTranslation(undefined, { i18n: translator });
  return (
    <AppThemeContext value={theme}>
      <LanguageContext value={currentLanguage()}>{children}</LanguageContext>
    </AppThemeContext>
  );
}
