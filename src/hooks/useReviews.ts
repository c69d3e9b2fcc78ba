import type { WrittenReview } from '@domain/schemas/review';
import { useMutation } from '@tanstack/react-query';
import { callApi } from '@/services/api';
import { apiQuery, refreshRoutes } from '@/services/apiQueries';
import { queryClient } from '@/services/queryCache';
import { repeatAfterSignIn } from '@/stores/signIn';
import { useApiQuery, usePagedQuery } from './useApiQuery';

export const useReviews = (id: string) => usePagedQuery('/races/{id}/reviews', { params: { id } });

const ownReviewQuery = (raceId: string) =>
  apiQuery('/me/reviews/{raceId}', { params: { raceId }, quiet: true });

/** Asked only once race day is over. */
export const useOwnReview = (raceId: string, isOver: boolean) =>
  useApiQuery({ ...ownReviewQuery(raceId), enabled: isOver }).data;

/** Null deletes the review. Either may be sent again safely. */
export function useReviewSaving(raceId: string) {
  const params = { raceId };
  return useMutation({
    mutationFn: (body: WrittenReview | null) =>
      repeatAfterSignIn(() =>
        body
          ? callApi('PUT', '/me/reviews/{raceId}', { params, body })
          : callApi('DELETE', '/me/reviews/{raceId}', { params }).then(() => ({
              mayReview: true,
              review: null,
            })),
      ),
    onSuccess(own) {
      queryClient.setQueryData(ownReviewQuery(raceId).queryKey, own);
      void refreshRoutes('/races/{id}', '/races/{id}/reviews', '/races');
    },
  });
}
