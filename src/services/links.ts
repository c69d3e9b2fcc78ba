import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { BACKEND_ORIGIN } from '@/config/backend';
import { SCREEN_NAMES, SCREENS } from '@/config/screens';
import type { Destination } from '@/types/navigation';

// A screen has one address whichever tab shows it, so the paths are a flat list.
const PATHS = { screens: Object.fromEntries(SCREEN_NAMES.map((name) => [name, SCREENS[name].path])) };

/** An address holds text only. "Just entered" is news once, and no link may claim it. */
function addressable(params: object = {}): Record<string, string> | undefined {
  const pairs = Object.entries(params).filter(([key, value]) => value && key !== 'justEntered');
  return pairs.length > 0 ? Object.fromEntries(pairs.map(([key, value]) => [key, String(value)])) : undefined;
}

export const pathTo = (...[name, params]: Destination): string =>
  getPathFromState({ routes: [{ name, params: addressable(params) }] }, PATHS);

/** An address to share. It opens the web app, so it works for somebody without the phone app. */
export const linkTo = (...destination: Destination): string => BACKEND_ORIGIN + pathTo(...destination);

/** An address that is none of ours leads Home. */
export function destinationOf(path: string): Destination {
  try {
    const route = getStateFromPath(path, PATHS)?.routes[0];
    return route ? ([route.name, addressable(route.params)] as Destination) : ['Home'];
  } catch {
    return ['Home'];
  }
}
