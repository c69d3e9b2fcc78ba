import { useMutation, type UseQueryOptions } from '@tanstack/react-query';
import type { Followed, FollowTarget } from '@domain/schemas/following';
import { callApi } from '@/services/api';
import { refreshRoutes, wholeListQuery } from '@/services/apiQueries';
import { sendAndConfirm } from '@/services/lostReplies';
import { queryClient } from '@/services/queryCache';
import { syncReminders } from '@/stores/reminders';
import { asMember, repeatAfterSignIn } from '@/stores/signIn';
import { useApiQuery } from './useApiQuery';

const eventClipsQuery = wholeListQuery('/me/event-clips', { keep: 'always', quiet: true });
const followsQuery = wholeListQuery('/me/follows', { keep: 'always', quiet: true });

export const useEventClips = () => useApiQuery(eventClipsQuery);
export const useFollows = () => useApiQuery(followsQuery);
export const useFollowedEvents = () =>
  useApiQuery(wholeListQuery('/me/followed-events', { keep: 'always', quiet: true }));

interface Membership<Item> {
  list: UseQueryOptions<Item[]>;
  isIt: (item: Item) => boolean;
  add: () => Promise<Item>;
  remove: () => Promise<unknown>;
  onChanged: () => unknown;
}

/** Whether one of the member's lists has an item, and the way to change that. It shows the change while it is sent. */
function useMembership<Item>(
  { list, isIt, add, remove, onChanged }: Membership<Item>,
  onFailure: (error: Error) => void,
) {
  const { data: isListed } = useApiQuery({ ...list, select: (items) => items.some(isIt) });

  async function findOutcome(isOn: boolean) {
    const item = (await queryClient.fetchQuery({ ...list, staleTime: 0 })).find(isIt);
    return isOn ? item : item ? undefined : null;
  }
  const change = useMutation({
    // In turn, so that an undo cannot overtake what it undoes.
    scope: { id: JSON.stringify(list.queryKey) },
    mutationFn: (isOn: boolean) =>
      sendAndConfirm<Item | null>(
        () => repeatAfterSignIn<Item | null>(isOn ? add : () => remove().then(() => null)),
        () => findOutcome(isOn),
      ),
    async onSuccess(item) {
      await queryClient.cancelQueries({ queryKey: list.queryKey });
      queryClient.setQueryData<Item[]>(list.queryKey, (known = []) => [
        ...known.filter((each) => !isIt(each)),
        ...(item ? [item] : []),
      ]);
      void queryClient.invalidateQueries({ queryKey: list.queryKey });
      void onChanged();
    },
    onError: onFailure,
  });
  return {
    isOn: change.isPending ? change.variables : !!isListed,
    /** A guest signs in first. */
    set: (isOn: boolean) => asMember(() => change.mutate(isOn)),
  };
}

export const useEventClip = (eventId: string, onFailure: (error: Error) => void) =>
  useMembership(
    {
      list: eventClipsQuery,
      isIt: (clip) => clip.eventId === eventId,
      add: () => callApi('PUT', '/me/event-clips', { body: { eventId } }),
      remove: () => callApi('DELETE', '/me/event-clips', { query: { eventId } }),
      onChanged: syncReminders,
    },
    onFailure,
  );

export function useFollow({ organiser, series }: Omit<Followed, 'id'>, onFailure: (error: Error) => void) {
  const target: FollowTarget = { organiser: organiser ?? undefined, series: series ?? undefined };
  return useMembership(
    {
      list: followsQuery,
      isIt: (follow) => follow.organiser === organiser && follow.series === series,
      add: () => callApi('PUT', '/me/follows', { body: target }),
      remove: () => callApi('DELETE', '/me/follows', { query: target }),
      onChanged: () => refreshRoutes('/me/followed-events'),
    },
    onFailure,
  );
}
