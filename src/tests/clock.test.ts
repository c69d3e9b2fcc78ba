import { act, renderHook } from '@testing-library/react-native';
import { useClock } from '@/hooks/useClock';
import { noteServerTime, serverNow } from '@/services/serverClock';
import { deviceEvents } from './support/device';

const OPENS_AT = Date.parse('2026-05-01T11:00:00.400Z');

function renderIsOpen(serverTime: number) {
  noteServerTime(serverTime, Date.now(), Date.now());
  const seen: boolean[] = [];
  renderHook(() => seen.push(useClock((now) => ({ isOpen: now >= OPENS_AT }), [OPENS_AT]).isOpen));
  return seen;
}

const advance = (ms: number) => act(() => void jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2020-01-01T00:00:00Z') }));
afterEach(() => jest.useRealTimers());

test("changes at the instant on the server's clock, and does not render while the value stands", () => {
  const seen = renderIsOpen(OPENS_AT - 60_000);
  advance(57_000);
  expect(seen).toEqual([false]);
  advance(2999);
  expect(seen).not.toContain(true);
  advance(5);
  expect(seen.at(-1)).toBe(true);
});

test('catches up on returning to the foreground', () => {
  const seen = renderIsOpen(OPENS_AT - 60_000);
  jest.setSystemTime(Date.now() + 61_000);
  act(() => deviceEvents.appState.emit('active'));
  expect(seen).toEqual([false, true]);
});

test('a slow reply does not drag the clock back', () => {
  noteServerTime(OPENS_AT, Date.now(), Date.now());
  noteServerTime(OPENS_AT - 4000, Date.now() - 5000, Date.now());
  expect(serverNow()).toBe(OPENS_AT);
});
