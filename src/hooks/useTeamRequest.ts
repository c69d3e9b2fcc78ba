import { useMutation } from '@tanstack/react-query';
import type { TeamRequest } from '@domain/schemas/member';
import { callApi } from '@/services/api';
import { wholeListQuery } from '@/services/apiQueries';
import { sendAndConfirm } from '@/services/lostReplies';
import { queryClient } from '@/services/queryCache';
import { asMember, repeatAfterSignIn } from '@/stores/signIn';
import { useApiQuery } from './useApiQuery';

const requestsQuery = wholeListQuery('/me/team-requests', { keep: 'recent', quiet: true });

const latestForEachTeam = (requests: TeamRequest[]) =>
  requests.filter((request) => request === requests.find(({ teamId }) => teamId === request.teamId));

export const useTeamRequests = () =>
  useApiQuery({ ...requestsQuery, refetchOnMount: 'always', select: latestForEachTeam });

async function fetchLatest(teamId: string): Promise<TeamRequest | undefined> {
  const requests = await queryClient.fetchQuery({ ...requestsQuery, staleTime: 0 });
  return requests.find((request) => request.teamId === teamId);
}

async function showRequest(teamId: string, request: TeamRequest | null): Promise<void> {
  // A list that set out before the change would come back without it.
  await queryClient.cancelQueries({ queryKey: requestsQuery.queryKey });
  queryClient.setQueryData(requestsQuery.queryKey, (known = []) => [
    ...(request ? [request] : []),
    ...known.filter((each) => each.teamId !== teamId),
  ]);
}

/** Withdraws the request, or leaves the team. */
export const useLeavingTeam = (teamId: string) =>
  useMutation({
    mutationFn: () =>
      sendAndConfirm(
        () => callApi('DELETE', '/me/team-requests', { query: { teamId } }).then(() => null),
        async () => ((await fetchLatest(teamId)) ? undefined : null),
      ),
    onSuccess: () => showRequest(teamId, null),
  });

/** The member's latest request to join a team, and the way to make one. A guest signs in first. */
export function useTeamRequest(teamId: string) {
  const { data, refetch, isEnabled } = useTeamRequests();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      sendAndConfirm(
        () => repeatAfterSignIn(() => callApi('POST', '/team-requests', { body: { teamId } })),
        () => fetchLatest(teamId).then((latest) => (latest?.status === 'declined' ? undefined : latest)),
      ),
    onSuccess: (made) => showRequest(teamId, made),
  });
  return {
    request: data?.find((request) => request.teamId === teamId),
    send: () => asMember(() => mutate()),
    isSending: isPending,
    error,
    refresh: () => isEnabled && refetch(),
  };
}

export type TeamJoining = ReturnType<typeof useTeamRequest>;
