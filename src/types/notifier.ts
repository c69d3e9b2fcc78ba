import type { Reminder } from '@domain/schemas/member';

/** `askable`: the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

export type TapHandler = (opens: Reminder['opens']) => void;

/** What a platform can do with notifications by itself. */
export interface Notifier {
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<void>;
  /** Missing in a browser, whose settings no page can open. */
  openSettings?(): Promise<void>;
  show(reminder: Reminder): Promise<void>;
  /** Fires at a time on the device's clock, with the app closed too. Missing where that cannot be promised. */
  schedule?(reminder: Reminder, deviceTime: number): Promise<void>;
  /** Of these, whose times on the device's clock have passed, the ids of those that the system dropped unshown. */
  droppedOf?(passed: { id: string; deviceTime: number }[]): Promise<string[]>;
  /** Cancels all that is scheduled, except these. */
  keepOnly(ids: string[]): Promise<void>;
  /** Cancels all that is scheduled and takes down all that is shown. */
  clear(): Promise<void>;
  /** Calls back when one is tapped, also for the tap that started the app. Returns the way to stop. */
  onMessage(handler: TapHandler): () => void;
}
