import './nativeModules';
import './phone';
import { configure } from '@testing-library/react-native';
import { device, replaceDevice } from './device';

configure({ asyncUtilTimeout: 15_000 });

Object.defineProperty(globalThis, 'fetch', {
  configurable: true,
  writable: true,
  async value(url: string, init: RequestInit = {}) {
    const { pathname, search } = new URL(url);
    const line = `${init.method ?? 'GET'} ${pathname}${search}`;
    if (!device.isOnline) throw new TypeError('Network request failed');
    device.requests.push({ line, headers: { ...init.headers }, body: init.body });
    return host.fetch(url, init);
  },
});

// Real replies and real timers update the app between a test's steps, which React would warn of each time.
const printError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act(')) printError(message, ...rest);
};

beforeEach(replaceDevice);
