import { callApi } from './api';
import { apiQuery } from './apiQueries';
import { queryClient } from './queryCache';

export const unreadQuery = () => apiQuery('/me/notices/unread', { keep: 'always', quiet: true });

/** If it fails, as offline, the notices stay unread and are marked when the list is next shown. */
export async function markNoticesRead(upTo: string): Promise<void> {
  const { queryKey } = unreadQuery();
  const left = await callApi('PUT', '/me/notices/read', { body: { upTo }, quiet: true }).catch(() => null);
  if (!left) return;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, left);
}
