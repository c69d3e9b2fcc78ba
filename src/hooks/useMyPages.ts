import { useMutation } from '@tanstack/react-query';
import type { PageOf } from '@domain/schemas/common';
import type { RaceRecord } from '@domain/schemas/member';
import { callApi } from '@/services/api';
import { apiKey, apiQuery } from '@/services/apiQueries';
import { queryClient } from '@/services/queryCache';
import { eraseAccount } from '@/stores/account';
import { useApiQuery, usePagedQuery } from './useApiQuery';

export const useSummary = () => useApiQuery(apiQuery('/me/summary', { keep: 'always' }));

export const useBadges = () =>
  useApiQuery({ ...apiQuery('/me/badges', { keep: 'recent' }), refetchOnMount: 'always' });

export const useRecords = () => usePagedQuery('/me/records', { keep: 'recent' });

function listedRecord(id: string): RaceRecord | undefined {
  const lists = queryClient.getQueriesData<{ pages: PageOf<RaceRecord>[] }>({
    queryKey: apiKey('/me/records'),
  });
  return lists
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items)
    .find((record) => record.id === id);
}

/** Starts from its row in the list, so it shows at once and offline. */
export const useRecord = (id: string) =>
  useApiQuery({
    ...apiQuery('/me/records/{id}', { params: { id } }),
    initialData: () => listedRecord(id),
    initialDataUpdatedAt: 0,
  });

/** Quiet, so that a member whose session has expired can still reach Sign out. */
export const useAccount = () =>
  useApiQuery({ ...apiQuery('/me', { keep: 'recent', quiet: true }), refetchOnMount: 'always' });

export const useVerificationMail = () =>
  useMutation({ mutationFn: () => callApi('POST', '/me/verification-mail') });

export const useAccountDeletion = (onDeleted: () => void) =>
  useMutation({ mutationFn: eraseAccount, onSuccess: onDeleted });
