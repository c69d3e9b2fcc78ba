import { useEffect } from 'react';
import type { Reminder } from '@domain/schemas/member';
import { epochMs } from '@domain/time';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { pushGateway } from '@/services/pushGateway';
import { scheduleBackgroundSync } from '@/stores/backgroundSync';
import { followMember, syncMember } from '@/stores/memberSync';
import { askPermissionOnce } from '@/stores/notificationPermission';
import { syncReminders, useReminderRun, useReminders } from '@/stores/reminders';
import { useSession } from '@/stores/session';
import { useClock } from './useClock';

const SCREEN_OF = {
  race: 'Race',
  entry: 'Entry',
  event: 'Event',
  course: 'Course',
  article: 'Article',
} as const;

/** So that the backend's clock has surely passed the moment too. */
const DUE_MARGIN_MS = 1000;

const openTarget = ({ kind, id }: Reminder['opens']) => openScreen(SCREEN_OF[kind], { id });

/** Mounted once, for as long as the app runs: keeps the member's clips, reminders and passes in step. */
export function useMemberSync(): void {
  const { language } = useTexts();
  const memberId = useSession(({ member }) => member?.id);
  const isExpired = useSession((session) => session.isExpired);
  const isAnyOwed = useReminderRun((run) => run.isAnyOwed);
  const schedule = useReminders((reminders) => reminders.schedule);
  const dueCount = useClock(
    (now) => schedule.filter(({ fireAt }) => epochMs(fireAt) + DUE_MARGIN_MS <= now).length,
  );

  useEffect(followMember, []);
  useEffect(scheduleBackgroundSync, []);
  useEffect(() => pushGateway.onMessage(openTarget), []);
  // The language is among these because the backend words the reminders.
  useEffect(() => void syncMember(), [memberId, isExpired, language]);

  // The prompt waits until there is something to be reminded of, as after a first clip or entry.
  useEffect(() => {
    if (isAnyOwed) void askPermissionOnce();
  }, [isAnyOwed]);

  // This is how a browser, which schedules nothing, comes to show a reminder on time.
  useEffect(() => {
    if (dueCount > 0) void syncReminders();
  }, [dueCount]);
}
