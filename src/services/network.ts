import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import { BACKEND_ORIGIN } from '@/config/backend';

/** A hint for the offline bar and for retrying. It can be wrong, so no request waits for it. */
export const network = createStore(() => ({ isOnline: true }));

function setOnline(isOnline: boolean): void {
  if (network.getState().isOnline !== isOnline) network.setState({ isOnline });
}

let losses = 0;

/**
 * A reply proves the hint wrong, unless the connection was lost while it was on its way. A failure proves nothing,
 * and heeding it would make each retry a "reconnect".
 */
export async function asProofOfConnection<Reply>(reply: Promise<Reply>): Promise<Reply> {
  const lossesBefore = losses;
  await reply;
  if (losses === lossesBefore) setOnline(true);
  return reply;
}

export const onReconnect = (listener: () => void): (() => void) =>
  network.subscribe(({ isOnline }) => isOnline && listener());

export function watchNetwork(): () => void {
  // Left alone, NetInfo probes a host of Google's.
  NetInfo.configure({
    reachabilityUrl: `${BACKEND_ORIGIN}/healthz`,
    reachabilityTest: () => Promise.resolve(true),
    shouldFetchWiFiSSID: false,
  });
  let wasOnline = true;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (!isOnline) losses += 1;
    // A reply may have said "online" since the loss. The return must still count as a reconnect.
    if (isOnline && !wasOnline) network.setState({ isOnline });
    else setOnline(isOnline);
    wasOnline = isOnline;
  });
}
