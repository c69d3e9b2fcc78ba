import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { IconButton } from '@/components/common';
import { isTabRoot, SCREENS } from '@/config/screens';
import { useTexts } from '@/i18n';
import { goBack } from '@/services/navigation';
import { FONT_FAMILY, TYPE_SCALE, useAppTheme } from '@/theme';
import type { ScreenName } from '@/types/navigation';

/** A screen's header. A tab's own screen has none: it draws a large title itself. */
export function useStackOptions(): (name: ScreenName) => NativeStackNavigationOptions {
  const { t } = useTexts();
  const { colors } = useAppTheme();

  const close = () => <IconButton icon="close" label={t('common.close')} onPress={goBack} />;
  // The library's web button is small and is named in English only.
  const back = () => <IconButton repeats icon="chevron-back" label={t('common.back')} onPress={goBack} />;

  return (name) => ({
    title: t(`screens.${name}`),
    headerShown: !isTabRoot(name),
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTintColor: colors.text,
    headerTitleStyle: { fontFamily: FONT_FAMILY.heavy, fontSize: TYPE_SCALE.heading.fontSize },
    headerBackButtonDisplayMode: 'minimal',
    ...(Platform.OS === 'web' && { headerLeft: back }),
    ...(SCREENS[name].covers && {
      presentation: 'fullScreenModal',
      headerBackVisible: false,
      headerLeft: close,
    }),
  });
}
