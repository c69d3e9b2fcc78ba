import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { Language } from '@domain/vocabulary';
import { BACKEND_ORIGIN } from '@/config/backend';

/** Null for anything but a well-formed http(s) address. */
function originOf(address: string): string | null {
  try {
    const { protocol, origin } = new URL(address);
    return protocol === 'http:' || protocol === 'https:' ? origin : null;
  } catch {
    return null;
  }
}

export const isWebAddress = (address: string): boolean => originOf(address) !== null;

/** Phones load nothing over plain http, nor does a browser on an https site. Most hosts answer on both. */
export const overHttps = (address: string): string =>
  address.startsWith(`${BACKEND_ORIGIN}/`) ? address : address.replace(/^http:/i, 'https:');

/** A browser frames only our own pages: other sites may forbid it, and that cannot be detected. */
export const canFrame = (address: string): boolean =>
  Platform.OS === 'web' ? originOf(address) === location.origin : isWebAddress(address);

/** Our own pages would otherwise follow the browser's language rather than the app's. */
export const inLanguage = (address: string, language: Language): string =>
  address.startsWith(`${BACKEND_ORIGIN}/portal/`) && !/[?#]/.test(address)
    ? `${address}?lang=${language}`
    : address;

/** In the phone's browser, or in a new tab. Anything but an http(s) address is ignored. */
export function openInBrowser(address: string): void {
  if (!isWebAddress(address)) return;
  // On the web, openBrowserAsync makes a small pop-up window.
  void (Platform.OS === 'web' ? Linking.openURL(address) : WebBrowser.openBrowserAsync(address));
}
