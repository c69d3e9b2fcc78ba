import { hashKey, type QueryKey } from '@tanstack/react-query';
import { entriesQuery } from '@/services/entries';
import { onForeground } from '@/services/foreground';
import { onReconnect } from '@/services/network';
import { keepPasses } from '@/services/passes';
import { queryClient } from '@/services/queryCache';
import { clipsQuery, fetchClips, sendPendingClips, usePendingClips } from './clips';
import { inTurnForMember } from './memberWork';
import { usePermission } from './notificationPermission';
import { mirrorReminders, syncReminders } from './reminders';
import { syncTopics, useTopics } from './topics';

const refreshClips = inTurnForMember(async () => void (await fetchClips()));

const refreshPasses = inTurnForMember(() =>
  keepPasses(queryClient.getQueryData(entriesQuery().queryKey) ?? []),
);

export const refreshEntries = inTurnForMember(async () => {
  await queryClient.fetchQuery({ ...entriesQuery(true), staleTime: 0 });
  await refreshPasses();
});

/** Sends what is pending, and fetches what must be on the device before it next goes offline. */
export const syncMember = inTurnForMember(async (isStillIn) => {
  await Promise.all([
    mirrorReminders(),
    syncTopics(),
    sendPendingClips().then(() => (isStillIn() ? refreshClips() : undefined)),
    refreshEntries(),
  ]);
  await syncReminders();
});

function onDataChanged(queryKey: QueryKey, listener: () => void): () => void {
  const hash = hashKey(queryKey);
  let last = queryClient.getQueryData(queryKey);
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'updated' || query.queryHash !== hash || query.state.data === last) return;
    last = query.state.data;
    if (last) listener();
  });
}

function updateReminders(): void {
  void mirrorReminders();
  void syncReminders();
}

/** Keeps the device in step for as long as the app runs. Returns the way to stop. */
export function followMember(): () => void {
  const stops = [
    onForeground(syncMember),
    onReconnect(syncMember),
    usePendingClips.subscribe(mirrorReminders),
    onDataChanged(clipsQuery().queryKey, updateReminders),
    onDataChanged(entriesQuery().queryKey, () => {
      updateReminders();
      void refreshPasses();
    }),
    useTopics.subscribe(({ pending }, before) => {
      if (JSON.stringify(pending) !== JSON.stringify(before.pending)) updateReminders();
    }),
    usePermission.subscribe((_state, before) => before.permission && updateReminders()),
  ];
  return () => stops.forEach((stop) => stop());
}
