import './nativeModules';
import './phone';
import { configure } from '@testing-library/react-native';
import { fetchFromDevice } from './connections';
import { replaceDevice } from './device';

configure({ asyncUtilTimeout: 20_000 });

// React takes a stack trace for each element until it has taken too many, which is the slowest part of a test.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set: () => undefined },
);
Error.stackTraceLimit = 6;
// The preset makes this a mock, which records each of React's millions of calls.
performance.now = Date.now;

// A title's word joiners are not seen, so they do not count when text is looked for.
jest.mock('@testing-library/react-native/build/matches', () => {
  const actual = jest.requireActual('@testing-library/react-native/build/matches');
  return {
    ...actual,
    matches: (wanted, text, ...rest) => actual.matches(wanted, text?.replaceAll?.('\u2060', ''), ...rest),
  };
});

Object.defineProperty(globalThis, 'fetch', { configurable: true, writable: true, value: fetchFromDevice });

function omitFromConsole(level: 'error' | 'warn', words: string): void {
  const print = console[level];
  console[level] = (message, ...rest) => String(message).includes(words) || print(message, ...rest);
}

// Real replies and real timers update the app between a test's steps, which React would warn of each time.
omitFromConsole('error', 'not wrapped in act(');
// The toast library's doing.
omitFromConsole('warn', 'SafeAreaView has been deprecated');

beforeEach(replaceDevice);
