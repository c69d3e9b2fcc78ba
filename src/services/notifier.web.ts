import type { Notifier, TapHandler } from '@/types/notifier';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

const handlers = new Set<TapHandler>();
const shown = new Set<Notification>();

/** A page can notify only while it is open, so it schedules nothing: each reminder is shown once it is due. */
export const notifier: Notifier = {
  permission: async () => ('Notification' in window ? PERMISSIONS[Notification.permission] : 'denied'),

  askPermission: async () => void (await Notification.requestPermission()),

  async show({ id, title, body, opens }) {
    const notification = new Notification(title, { body, tag: id });
    shown.add(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      handlers.forEach((handler) => handler(opens));
    };
  },

  keepOnly: async () => undefined,

  async clear() {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },

  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
