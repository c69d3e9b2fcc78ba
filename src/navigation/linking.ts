import { findFocusedRoute, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';
import { SIGN_IN } from '@domain/signIn';
import { BACKEND_ORIGIN } from '@/config/backend';
import { isTabRoot, SCREENS, TAB_ROOTS, type TabName } from '@/config/screens';
import { destinationOf, pathTo } from '@/services/links';
import { openScreen } from '@/services/navigation';
import { isPortalReturn } from '@/services/portalSignIn';
import { finishSignIn } from '@/stores/signIn';
import type { Destination } from '@/types/navigation';

const PREFIXES = [`${SIGN_IN.appScheme}://`, `${BACKEND_ORIGIN}/`];

/** The screen with its tab's first screen beneath it, so that there is always a way back. */
function stateShowing([name, params]: Destination) {
  const { tab, covers } = SCREENS[name];
  const screen = { name, params };
  const root = { name: TAB_ROOTS[tab] };
  const stackOf = <Route>(...routes: Route[]) => ({ routes, index: routes.length - 1 });
  const tabsWith = (...routes: { name: string }[]) => ({
    name: 'Tabs',
    state: stackOf({ name: tab, state: stackOf(...routes) }),
  });
  if (covers) return stackOf<{ name: string }>(tabsWith(root), screen);
  return stackOf(isTabRoot(name) ? tabsWith(screen) : tabsWith(root, screen));
}

export const LINKING: LinkingOptions<ParamListBase> = {
  prefixes: PREFIXES,
  getStateFromPath: (path) => stateShowing(destinationOf(path)),
  getPathFromState(state) {
    const { name = 'Tabs', params } = findFocusedRoute(state) ?? {};
    if (name in SCREENS) return pathTo(...([name, params] as Destination));
    // A tab that has not been opened yet has no stack of its own.
    return pathTo(TAB_ROOTS[name as TabName] ?? 'Home');
  },
  // The browser's Back and Forward replace the whole state.
  getActionFromState: () => undefined,
  // Links to a running app are for `followLinks`.
  subscribe: () => undefined,
};

function destinationOfLink(url: string): Destination | undefined {
  const prefix = PREFIXES.find((each) => url.startsWith(each));
  return prefix ? destinationOf(url.slice(prefix.length)) : undefined;
}

export async function opensAtHome(): Promise<boolean> {
  const url = await Linking.getInitialURL();
  return !url || destinationOfLink(url)?.[0] === 'Home';
}

/** Opens links on top of what is showing, and finishes a sign-in whose answer comes as a link. */
export function followLinks(): () => void {
  void Linking.getInitialURL().then((url) => (url && isPortalReturn(url) ? finishSignIn(url) : undefined));
  if (Platform.OS === 'web') return () => undefined;

  const subscription = Linking.addEventListener('url', ({ url }) => {
    const destination = destinationOfLink(url);
    if (isPortalReturn(url)) void finishSignIn(url);
    else if (destination) openScreen(...destination);
  });
  return () => subscription.remove();
}
