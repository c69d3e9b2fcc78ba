type Listener<Event> = (event: Event) => void;

const freshDevice = () => ({
  language: 'en',
  isOnline: true,
  storage: new Map<string, string>(),
  isStorageFull: false,
  unreadableRows: new Set<string>(),
  keychain: new Map<string, string>(),
  isKeychainLocked: false,
  hasFirebase: false,
  launchLink: null as string | null,
  /** What the runner does in the sign-in browser. Resolves to where the portal sends them, unless they close it. */
  inAuthBrowser: async (_url: string): Promise<string | undefined> => undefined,
  /** Every request of the app's, as `GET /api/v1/races?q=a`, with what it sent. */
  requests: [] as { line: string; headers: Record<string, string>; body?: string }[],
  crashReports: [] as { message: string; userId: string }[],
  sharedFiles: [] as { name: string; text: string }[],
});

/** The phone that the app runs on in tests. The native modules' mocks read and write it; each test gets a new one. */
export const device = freshDevice();

const realNow = Date.now;

/** The clock goes on running from there. Until this is called it is the real one, far from the stand-in's. */
export function setDeviceClock(time: string | number): void {
  const shift = new Date(time).getTime() - realNow();
  Date.now = () => realNow() + shift;
}

export function replaceDevice(): void {
  Object.assign(device, freshDevice());
  Date.now = realNow;
}

function channel<Event>() {
  const listeners = new Set<Listener<Event>>();
  return {
    listen(listener: Listener<Event>) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
    emit: (event: Event) => [...listeners].forEach((listener) => listener(event)),
  };
}

export const deviceEvents = {
  appState: channel<string>(),
  link: channel<{ url: string }>(),
  connection: channel<{ isConnected: boolean }>(),
};
