import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import { BACKEND_ORIGIN } from '@/config/backend';

/** A hint for the offline bar and for retrying. It can be wrong, so no request waits for it. */
export const network = createStore(() => ({ isOnline: true }));

/** What a request has just found out outranks the last hint. */
export function noteReachable(isOnline: boolean): void {
  if (network.getState().isOnline !== isOnline) network.setState({ isOnline });
}

export const onReconnect = (listener: () => void): (() => void) =>
  network.subscribe(({ isOnline }) => isOnline && listener());

export function watchNetwork(): () => void {
  noteReachable(true);
  // Left alone, NetInfo probes a host of Google's.
  NetInfo.configure({
    reachabilityUrl: `${BACKEND_ORIGIN}/healthz`,
    reachabilityTest: () => Promise.resolve(true),
    shouldFetchWiFiSSID: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    noteReachable(isConnected !== false && isInternetReachable !== false),
  );
}
