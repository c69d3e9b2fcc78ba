import { Platform as mockPlatform } from 'react-native';

interface LocalNotification {
  identifier: string;
  content: { title: string; body: string; data: object };
  /** On the device's clock. */
  date?: number;
}

const freshPhone = () => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the runner answers to the system's prompt. */
  allowsNotifications: true,
  prompts: 0,
  hasChannel: false,
  scheduled: new Map<string, LocalNotification>(),
  /** All that was ever shown, and what is still in the tray. */
  delivered: [] as LocalNotification[],
  tray: [] as LocalNotification[],
  lastTap: null as object | null,
  tapListeners: new Set<(response: object) => void>(),
  registeredTasks: [] as string[],
  uptimeMs: 86_400_000,
  calendarForms: [] as object[],
  brightness: 0.4,
  isBrightnessUnreadable: false,
  isKeptAwake: false,
});

/** The notifications and the screen of the phone that tests run on, with the platforms' own quirks. */
export const phone = freshPhone();
const mockPhone = phone;
const mockTasks = new Map<string, () => Promise<unknown>>();

beforeEach(() => void Object.assign(phone, freshPhone()));

function mockDeliver(notification: LocalNotification): void {
  phone.scheduled.delete(notification.identifier);
  phone.delivered.push(notification);
  phone.tray.push(notification);
}

/** Fires what the system would have fired by this time on the device's clock. */
export function fireDueBy(deviceTime: number): void {
  for (const each of [...phone.scheduled.values()]) if (each.date! <= deviceTime) mockDeliver(each);
}

/** The phone was off until a minute before this. Android then drops what fell due meanwhile, and iOS shows it. */
export function restartPhoneAt(deviceTime: number): void {
  phone.uptimeMs = 60_000;
  if (mockPlatform.OS === 'ios') return fireDueBy(deviceTime);
  for (const [id, { date }] of phone.scheduled) if (date! <= deviceTime) phone.scheduled.delete(id);
}

export function tapNotification(request: LocalNotification): void {
  phone.lastTap = { notification: { request } };
  phone.tapListeners.forEach((listener) => listener(phone.lastTap!));
}

export const runBackgroundTasks = () =>
  Promise.all(phone.registeredTasks.map((name) => mockTasks.get(name)!()));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => void (mockPhone.hasChannel = true),
  async getPermissionsAsync() {
    const granted = mockPhone.permission === 'granted';
    return mockPlatform.OS === 'android'
      ? { granted, status: granted ? 'granted' : 'denied', canAskAgain: mockPhone.prompts < 2 }
      : { granted, status: mockPhone.permission, canAskAgain: mockPhone.permission !== 'denied' };
  },
  async requestPermissionsAsync() {
    if (mockPlatform.OS === 'android' && !mockPhone.hasChannel) return;
    mockPhone.prompts += 1;
    mockPhone.permission = mockPhone.allowsNotifications ? 'granted' : 'denied';
  },
  async scheduleNotificationAsync({
    trigger,
    ...request
  }: LocalNotification & { trigger?: { date?: number } }) {
    const date = trigger?.date;
    if (!date) return mockDeliver(request);
    if (date <= Date.now()) throw new Error('time interval must be greater than 0');
    if (mockPhone.scheduled.size < 64) mockPhone.scheduled.set(request.identifier, { ...request, date });
  },
  getAllScheduledNotificationsAsync: async () => [...mockPhone.scheduled.values()],
  cancelScheduledNotificationAsync: async (id: string) => void mockPhone.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.clear(),
  dismissAllNotificationsAsync: async () => void (mockPhone.tray = []),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => void (mockPhone.lastTap = null),
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    mockPhone.tapListeners.add(listener);
    return { remove: () => mockPhone.tapListeners.delete(listener) };
  },
}));

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: () => Promise<unknown>) => mockTasks.set(name, task),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async (name: string) => void (mockPhone.registeredTasks = [name]),
}));

jest.mock('expo-brightness', () => ({
  async getBrightnessAsync() {
    if (mockPhone.isBrightnessUnreadable) throw new Error('Failed to get the screen brightness');
    return mockPhone.brightness;
  },
  setBrightnessAsync: async (level: number) => void (mockPhone.brightness = level),
  restoreSystemBrightnessAsync: async () => void (mockPhone.brightness = 0.4),
}));

jest.mock('expo-device', () => ({ getUptimeAsync: async () => mockPhone.uptimeMs }));

jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
  createEventInCalendarAsync: async (item: object) => void mockPhone.calendarForms.push(item),
}));

jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {
    require('react').useEffect(() => {
      mockPhone.isKeptAwake = true;
      return () => void (mockPhone.isKeptAwake = false);
    }, []);
  },
}));
