import { NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { BackgroundFailures } from '@/components/my/BackgroundFailures';
import { SCREEN_NAMES, SCREENS } from '@/config/screens';
import { useMemberSync } from '@/hooks/useMemberSync';
import { useTexts } from '@/i18n';
import { appNavigator, openEarlyScreen } from '@/services/navigation';
import { FONT_FAMILY, useAppTheme, type AppTheme } from '@/theme';
import type { ScreenParams } from '@/types/navigation';
import { BottomTabs } from './BottomTabs';
import { followLinks, LINKING } from './linking';
import { ScreenHost } from './ScreenHost';
import { prefetchLaterScreens } from './useLaterScreens';
import { useStackOptions } from './useStackOptions';

const Root = createNativeStackNavigator<ScreenParams & { Tabs: undefined }>();

const COVERING_SCREENS = SCREEN_NAMES.filter((name) => SCREENS[name].covers);

const regular = { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal' } as const;
const heavy = { fontFamily: FONT_FAMILY.heavy, fontWeight: 'normal' } as const;

const navigationTheme = ({ scheme, colors }: AppTheme): Theme => ({
  dark: scheme === 'dark',
  fonts: { regular, medium: heavy, bold: heavy, heavy },
  colors: {
    primary: colors.brandText,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
});

/** A component of its own, so that what it follows does not re-render the navigators. */
function MemberSync() {
  useMemberSync();
  return <BackgroundFailures />;
}

function handleReady(): void {
  openEarlyScreen();
  prefetchLaterScreens();
}

export function AppNavigation() {
  const { t, language } = useTexts();
  const theme = useAppTheme();
  const optionsOf = useStackOptions();

  useEffect(() => followLinks(), []);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <NavigationContainer
      ref={appNavigator}
      theme={navigationTheme(theme)}
      linking={LINKING}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' | '),
      }}
      onReady={handleReady}
    >
      <MemberSync />
      <Root.Navigator>
        <Root.Screen name="Tabs" component={BottomTabs} options={{ headerShown: false }} />
        {COVERING_SCREENS.map((name) => (
          <Root.Screen key={name} name={name} component={ScreenHost} options={optionsOf(name)} />
        ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}
