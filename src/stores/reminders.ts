import { DRAFT_OFFSET_MIN } from '@domain/reminders';
import type { Reminder, ReminderReport } from '@domain/schemas/member';
import { epochMs } from '@domain/time';
import { callApi } from '@/services/api';
import { entriesQuery } from '@/services/entries';
import { installToken, pushGateway } from '@/services/pushGateway';
import { queryClient } from '@/services/queryCache';
import { serverNow, toServerTime } from '@/services/serverClock';
import { hasLiveEntryIn } from '@/utils/entryTarget';
import { isDated, isText, withFields } from '@/utils/shapes';
import { clipStateOf, isWatchingEntry } from './clips';
import { defineStore, onMemberCleared } from './defineStore';
import { inTurnForMember } from './memberWork';
import { readPermission } from './notificationPermission';
import { isTopicOn, useTopics } from './topics';

/** iOS keeps 64. */
const MAX_SCHEDULED = 60;
const CLOCK_TOLERANCE_MS = 5000;

interface Reminders {
  /** The backend's last word on what is to come, soonest first. */
  schedule: Reminder[];
  /** Those handed to the system, which fires them by itself. */
  armed: Reminder[];
  /** Ids that have been shown, until the backend has been told. */
  shown: string[];
}

const isReminder = withFields({ id: isText, fireAt: isDated, title: isText, body: isText });

export const useReminders = defineStore<Reminders>(
  { schedule: [], armed: [], shown: [] },
  'member/reminders',
  { schedule: isReminder, armed: isReminder, shown: isText },
);

// Forgotten at each launch, which hands everything to the system again: a force stop cancels Android's alarms.
const FRESH_RUN = {
  handedOver: {} as Record<string, string>,
  isRegistered: false,
  lastReport: '',
  isAnyOwed: false,
};
export const useReminderRun = defineStore(FRESH_RUN);

onMemberCleared(() => {
  useReminderRun.setState(FRESH_RUN);
  pushGateway.clear().catch(() => undefined);
});

const cachedEntries = () => queryClient.getQueryData(entriesQuery().queryKey) ?? [];

/** What the device knows may be newer than the schedule: a topic turned off, an unclip, a payment. */
function isWanted({ type, raceId, entryId, offsetMin, deadline }: Reminder): boolean {
  const now = serverNow();
  if (!isTopicOn(useTopics.getState(), type) || now >= epochMs(deadline ?? Infinity)) return false;
  if (type === 'payment_deadline')
    return !cachedEntries().some(({ id, status }) => id === entryId && status !== 'pending_payment');
  if (type === 'news' || !raceId) return true;

  if (!isWatchingEntry(raceId)) return false;
  if (offsetMin === DRAFT_OFFSET_MIN && clipStateOf(raceId)?.hasDraft === false) return false;
  return !hasLiveEntryIn(cachedEntries(), raceId, now);
}

const hasPassed = ({ fireAt }: Reminder) => epochMs(fireAt) <= serverNow();
const idsOf = (reminders: Reminder[]) => reminders.map(({ id }) => id);

const deviceTimeOf = ({ fireAt }: Reminder) => epochMs(fireAt) - toServerTime(0);

/** Of several that the system dropped for one deadline, the latest says it all. */
async function showDropped(isStillIn: () => boolean): Promise<void> {
  const passed = useReminders.getState().armed.filter((each) => hasPassed(each) && !each.isOverdue);
  const ids = await pushGateway.droppedOf?.(
    passed.map((each) => ({ id: each.id, deviceTime: deviceTimeOf(each) })),
  );
  const dropped = passed.filter(({ id }) => ids?.includes(id));
  const latest = new Map(
    dropped.map((each) => [[each.type, each.raceId, each.entryId, each.deadline].join(), each]),
  );
  await showOverdue([...latest.values()], isStillIn);
}

/** Makes the system's scheduled notifications match the wanted reminders. It needs no network. */
export const mirrorReminders = inTurnForMember(async (isStillIn) => {
  const maySchedule = (await readPermission()) === 'granted' && !!pushGateway.schedule;
  await showDropped(isStillIn).catch(() => undefined);
  if (!isStillIn()) return;

  const before = useReminders.getState();
  const fired = before.armed.filter(hasPassed);
  const shown = [...new Set([...before.shown, ...idsOf(fired)])];
  const schedule = before.schedule.filter(({ id }) => !shown.includes(id));
  const next = schedule
    .filter((each) => maySchedule && !hasPassed(each) && isWanted(each))
    .slice(0, MAX_SCHEDULED);
  // Android fires late, so one whose moment has passed is left with the system while it is wanted, marked as overdue.
  const late = fired.filter(isWanted);
  useReminders.setState({
    schedule,
    shown,
    armed: [...late.map((each) => ({ ...each, isOverdue: true })), ...next],
  });
  await pushGateway.keepOnly(idsOf([...late, ...next])).catch(() => undefined);

  const handedOver: Record<string, string> = {};
  for (const reminder of next) {
    const { id, title, body } = reminder;
    const deviceTime = deviceTimeOf(reminder);
    const version = [Math.round(deviceTime / CLOCK_TOLERANCE_MS), title, body].join();
    if (!isStillIn()) return;
    try {
      if (useReminderRun.getState().handedOver[id] !== version)
        await pushGateway.schedule?.(reminder, deviceTime);
      handedOver[id] = version;
    } catch {
      if (isStillIn())
        useReminders.setState(({ armed }) => ({ armed: armed.filter((each) => each.id !== id) }));
    }
  }
  if (isStillIn()) useReminderRun.setState({ handedOver });
});

async function showOverdue(overdue: Reminder[], isStillIn: () => boolean): Promise<void> {
  if ((await readPermission()) !== 'granted') return;
  for (const reminder of overdue) {
    if (!isStillIn() || useReminders.getState().shown.includes(reminder.id) || !isWanted(reminder)) continue;
    await pushGateway.show(reminder);
    if (isStillIn()) useReminders.setState(({ shown }) => ({ shown: [...shown, reminder.id] }));
  }
}

const sendReport = (report: Omit<ReminderReport, 'token'>) =>
  callApi('PUT', '/me/reminders/report', { body: { token: installToken(), ...report }, quiet: true });

async function reportToBackend(): Promise<void> {
  const { armed, shown: delivered } = useReminders.getState();
  const scheduled = armed
    .filter(({ id }) => !delivered.includes(id))
    .map(({ id, fireAt }) => ({ id, fireAt }));
  const lastReport = JSON.stringify({ scheduled, delivered });
  if (lastReport !== useReminderRun.getState().lastReport) await sendReport({ scheduled, delivered });
  useReminderRun.setState({ lastReport });
  useReminders.setState(({ shown }) => ({ shown: shown.filter((id) => !delivered.includes(id)) }));
}

/** Fetches the backend's schedule, acts on it and reports back. Until it gets through, what is scheduled stands. */
export const syncReminders = inTurnForMember(async (isStillIn) => {
  if (!useReminderRun.getState().isRegistered) await pushGateway.register(installToken());
  useReminderRun.setState({ isRegistered: true });
  const { items } = await callApi('GET', '/me/reminders', { quiet: true });
  useReminders.setState({ schedule: items.filter(({ isOverdue }) => !isOverdue) });
  useReminderRun.setState({ isAnyOwed: items.length > 0 });
  await mirrorReminders();
  const overdue = items.filter(({ isOverdue }) => isOverdue);
  await showOverdue(overdue, isStillIn).catch(() => undefined);
  if (isStillIn()) await reportToBackend();
});

/** Tells the backend that this device will fire nothing more, so that the reminders are still owed elsewhere. */
export const withdrawReminders = () =>
  sendReport({ scheduled: [], delivered: useReminders.getState().shown }).catch(() => undefined);
