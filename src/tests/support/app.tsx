import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Language } from '@domain/vocabulary';
import { BACKEND_ORIGIN } from '@/config/backend';
import { translator } from '@/i18n';
import { resumeCredentials } from '@/services/credentials';
import { pathTo } from '@/services/links';
import { currentScreen } from '@/services/navigation';
import { queryClient } from '@/services/queryCache';
import { App } from '../../../App';
import { cutConnections } from './connections';
import { device, deviceEvents } from './device';
import { submitPortalForm } from './portalForms';
import { standinControls, type TestMember } from './standinControls';
import { storedSession } from './storedSession';

export { device };
export { TEST_START, type TestMember } from './standinControls';

export const standin = standinControls(BACKEND_ORIGIN, host.fetch);

// The cache's five-minute clean-up timers would hold the process open.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

export const pause = (ms: number) => act(() => new Promise<void>((resolve) => setTimeout(resolve, ms)));

let running: { unmount(): void } | undefined;

/** As when the system ends the app: nothing that was under way goes on, to disturb the next launch or test. */
export async function quitApp(): Promise<void> {
  if (!running) return;
  jest.useRealTimers();
  running.unmount();
  running = undefined;
  resumeCredentials(undefined);
  queryClient.clear();
  cutConnections();
  await pause(0);
}

beforeAll(() => host.startStandin());
beforeEach(() => standin.reset());
afterEach(quitApp);

function installSession(member: TestMember): void {
  const { storage, keychain } = storedSession(member);
  for (const [key, text] of Object.entries(storage)) device.storage.set(key, text);
  for (const [key, text] of Object.entries(keychain)) device.keychain.set(key, text);
}

interface Launch {
  /** The device's language; English unless given. */
  language?: Language;
  /** A path such as `/races/race-open`, opened as a link. */
  link?: string;
  signedInAs?: TestMember;
}

const asLink = (path: string) => (path.startsWith('/') ? `raceentry:/${path}` : path);

/** For a launch that may not get as far as a screen. */
export async function startApp({ language, link, signedInAs }: Launch = {}): Promise<void> {
  await quitApp();
  if (language) device.language = language;
  if (signedInAs) installSession(signedInAs);
  device.launchLink = link ? asLink(link) : null;
  running = render(<App />);
}

/** Starts the whole app. Called again, it restarts it with what the device has stored. */
export async function launchApp(launch?: Launch): Promise<void> {
  await startApp(launch);
  await waitFor(() => expect(currentScreen()).toBeDefined());
}

/** The address of the screen in front. */
export const currentPath = () => pathTo(...currentScreen()!);
export const expectPath = (path: string) => waitFor(() => expect(currentPath()).toBe(path));

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const openTab = (tab: 'Home' | 'Search' | 'My') => fireEvent.press(screen.getByTestId(`${tab}Tab`));
export const openLink = (path: string) => act(async () => deviceEvents.link.emit({ url: asLink(path) }));

const setOnline = (isConnected: boolean) =>
  act(async () => {
    device.isOnline = isConnected;
    deviceEvents.connection.emit({ isConnected });
  });
export const goOffline = () => setOnline(false);
export const goOnline = () => setOnline(true);

export const returnToForeground = () =>
  act(async () => ['background', 'active'].forEach(deviceEvents.appState.emit));

async function goThroughPortal(button: 'auth.signIn' | 'auth.createAccount', typed: Record<string, string>) {
  await expectPath('/sign-in');
  const visit = new Promise<string>((resolve) => {
    device.inAuthBrowser = (url) => {
      resolve(submitPortalForm(url, typed));
      return visit;
    };
  });
  await press(translator.t(button));
  await act(() => visit);
  await waitFor(() => expect(currentPath()).not.toBe('/sign-in'));
}

/** From the Sign-in screen, through the portal's real form, and back. */
export const signIn = ({ email, password }: Pick<TestMember, 'email' | 'password'>) =>
  goThroughPortal('auth.signIn', { email, password });

export const signUp = (
  account = { name: 'Aoi Runner', email: 'aoi@example.com', password: 'a long enough password' },
) => goThroughPortal('auth.createAccount', account);
