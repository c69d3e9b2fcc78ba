import { useMutation } from '@tanstack/react-query';
import { callApi } from '@/services/api';
import { wholeListQuery } from '@/services/apiQueries';
import { queryClient } from '@/services/queryCache';
import { asMember, repeatAfterSignIn } from '@/stores/signIn';
import { useApiQuery } from './useApiQuery';

const requestsQuery = wholeListQuery('/me/team-requests', { keep: 'recent', quiet: true });

/** The member's latest request to join a team, and the way to make one. A guest signs in first. */
export function useTeamRequest(teamId: string) {
  const { data, refetch, isEnabled } = useApiQuery({ ...requestsQuery, refetchOnMount: 'always' });
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => repeatAfterSignIn(() => callApi('POST', '/team-requests', { body: { teamId } })),
    async onSuccess(made) {
      // A list that set out before the request would come back without it.
      await queryClient.cancelQueries({ queryKey: requestsQuery.queryKey });
      queryClient.setQueryData(requestsQuery.queryKey, (known = []) => [
        made,
        ...known.filter(({ id }) => id !== made.id),
      ]);
    },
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
