import { getUptimeAsync } from 'expo-device';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder } from '@domain/schemas/member';
import { translator } from '@/i18n';
import type { Notifier } from '@/types/notifier';
import { readStored, writeStored } from './deviceStorage';

const channelId = 'reminders';
const UPTIME_KEY = 'device/uptime';

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither its prompt nor a notification until there is a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: translator.t('my.settings.notifications'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function post({ id, title, body, opens }: Reminder, trigger: Notifications.NotificationTriggerInput) {
  const content = { title, body, data: opens, sound: true };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export const notifier: Notifier = {
  async permission() {
    await ensureChannel();
    // On Android, `granted` stays true with notifications switched off, and `status` is denied before any prompt.
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain && !granted ? 'askable' : 'denied';
  },

  askPermission: async () => void (await Notifications.requestPermissionsAsync()),

  openSettings,

  show: (reminder) => post(reminder, Platform.OS === 'android' ? { channelId } : null),

  schedule(reminder, deviceTime) {
    // iOS cuts the time down to whole seconds, and rejects one that has passed.
    const date = Math.ceil(deviceTime / 1000) * 1000;
    return post(reminder, { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId });
  },

  // At a restart Android forgets whatever fell due while it was off. An uptime lower than the last one shows a restart.
  async droppedOf(passed) {
    if (Platform.OS !== 'android') return [];
    const uptime = await getUptimeAsync();
    const hasRestarted = uptime < Number(readStored(UPTIME_KEY));
    void writeStored(UPTIME_KEY, uptime);
    return passed
      .filter(({ deviceTime }) => hasRestarted && deviceTime < Date.now() - uptime)
      .map(({ id }) => id);
  },

  async keepOnly(ids) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
      if (!ids.includes(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onMessage(handler) {
    const open = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data as Reminder['opens']);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    // The tap that started the app came before any listener.
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
