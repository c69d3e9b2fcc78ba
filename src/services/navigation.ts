import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import { isTabRoot, SCREENS } from '@/config/screens';
import type { Destination } from '@/types/navigation';
import { pathTo } from './links';

export const appNavigator = createNavigationContainerRef<ParamListBase>();

let early: Destination | undefined;

export function currentScreen(): Destination | undefined {
  const route = appNavigator.isReady() ? appNavigator.getCurrentRoute() : undefined;
  return route && ([route.name, route.params] as Destination);
}

/**
 * Shows a screen, from anywhere: a component, a store or a notification. A tab's own screen switches to that tab;
 * any other opens inside the current one. Asking for the screen in front, as a double tap does, changes nothing.
 */
export function openScreen(...destination: Destination): void {
  const current = currentScreen();
  if (!current) {
    early = destination;
    return;
  }
  if (pathTo(...current) === pathTo(...destination)) return;

  const [name, params] = destination;
  const { tab, covers } = SCREENS[name];
  if (isTabRoot(name)) {
    const inTab = { screen: name, params, pop: true };
    appNavigator.dispatch(CommonActions.navigate('Tabs', { screen: tab, params: inTab }, { pop: true }));
    return;
  }
  if (!covers && SCREENS[current[0]].covers) appNavigator.dispatch(StackActions.popToTop());
  appNavigator.dispatch(StackActions.push(name, params));
}

/** Calls back once another screen is in front; new parameters for the same one do not count. Returns the way to stop. */
export function onScreenChange(listener: () => void): () => void {
  const inFront = () => (appNavigator.isReady() ? appNavigator.getCurrentRoute()?.key : undefined);
  const first = inFront();
  return appNavigator.addListener('state', () => first && inFront() !== first && listener());
}

/** Opens what was asked for while the app was still starting. */
export function openEarlyScreen(): void {
  const destination = early;
  early = undefined;
  if (destination) openScreen(...destination);
}

export function goBack(): void {
  if (appNavigator.canGoBack()) appNavigator.goBack();
}

export function closeSignIn(): void {
  if (currentScreen()?.[0] === 'SignIn') goBack();
}
