import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { APP_THEMES, type AppTheme } from './themes';

export const AppThemeContext = createContext<AppTheme>(APP_THEMES.light);

export const useAppTheme = (): AppTheme => use(AppThemeContext);

/** Makes a hook that returns the styles for the current scheme. Each scheme's are built once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: AppTheme) => Styles,
): () => Styles {
  const built: Partial<Record<AppTheme['scheme'], Styles>> = {};
  const stylesOf = (theme: AppTheme) => (built[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return stylesOf(useAppTheme());
  };
}
