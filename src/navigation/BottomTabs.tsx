import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common';
import type { TabName } from '@/config/screens';
import { useUnreadCount } from '@/hooks/useNotices';
import { useTexts } from '@/i18n';
import { haptics } from '@/services/haptics';
import { useDepartures } from '@/stores/session';
import { TYPE_SCALE, useAppTheme } from '@/theme';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

const BAR_HEIGHT = 60;
const TABS = [
  { name: 'HomeTab', label: 'home', icon: 'home', idleIcon: 'home-outline' },
  { name: 'SearchTab', label: 'search', icon: 'search', idleIcon: 'search-outline' },
  { name: 'MyTab', label: 'my', icon: 'person', idleIcon: 'person-outline' },
] as const;

export function BottomTabs() {
  const { t } = useTexts();
  const { colors } = useAppTheme();
  const departures = useDepartures(({ count }) => count);
  const unreadCount = useUnreadCount();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      // A browser's Back retraces every step; Android's leads to Home.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenListeners={{ tabPress: haptics.tap }}
      screenOptions={{
        headerShown: false,
        lazy: true,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textThird,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TYPE_SCALE.captionBold,
        tabBarBadgeStyle: { ...TYPE_SCALE.captionBold, backgroundColor: colors.brand, color: colors.onBrand },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, label, icon, idleIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          // A search's address holds its keyword and pace, which the next person must not find.
          navigationKey={name === 'SearchTab' ? String(departures) : undefined}
          component={TabStack}
          options={{
            title: t(`common.tabs.${label}`),
            tabBarAccessibilityLabel: t(`common.tabs.${label}`),
            tabBarBadge: name === 'MyTab' && unreadCount > 0 ? unreadCount : undefined,
            tabBarButtonTestID: name,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : idleIcon} size={24} color={focused ? 'text' : 'textThird'} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
