import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { isTabRoot, SCREEN_NAMES, SCREENS, TAB_ROOTS, type TabName } from '@/config/screens';
import type { ScreenParams } from '@/types/navigation';
import { ScreenHost } from './ScreenHost';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<ScreenParams>();

const DETAIL_SCREENS = SCREEN_NAMES.filter((name) => !isTabRoot(name) && !SCREENS[name].covers);

/**
 * Each tab holds every detail screen, so that opening one never leaves the tab. Hidden screens are not frozen:
 * with `freezeOnBlur`, React 19.2 can retry two frozen screens in turn for ever.
 */
export function TabStack({ route }: { route: { name: TabName } }) {
  const optionsOf = useStackOptions();
  return (
    <Stack.Navigator>
      {[TAB_ROOTS[route.name], ...DETAIL_SCREENS].map((name) => (
        <Stack.Screen key={name} name={name} component={ScreenHost} options={optionsOf(name)} />
      ))}
    </Stack.Navigator>
  );
}
