import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { CallError, hasStatus } from '@/types/callError';
import { timeUntilOutdated } from './ageing';
import { onForeground } from './foreground';
import { network } from './network';

const MAX_RETRIES = 3;
const MAX_RETRY_WAIT_MS = 10_000;

/** Only a busy server that says when to come back is retried unasked. Anything else shows Retry at once. */
const isWorthWaitingFor = (error: unknown) =>
  hasStatus(error, 429, 503) && (error.retryAfterMs ?? Infinity) <= MAX_RETRY_WAIT_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
      refetchInterval: ({ state }) => timeUntilOutdated(state),
      staleTime: 30_000,
      retry: (failures, error) => failures < MAX_RETRIES && isWorthWaitingFor(error),
      // Spread out, so that those turned away together do not come back together.
      retryDelay: (_failures, error) =>
        (error instanceof CallError ? (error.retryAfterMs ?? 0) : 0) * (1 + Math.random() / 2),
    },
    mutations: { networkMode: 'always' },
  },
});

focusManager.setEventListener((notify) => onForeground(() => notify()));
onlineManager.setEventListener((setOnline) => network.subscribe(({ isOnline }) => setOnline(isOnline)));
