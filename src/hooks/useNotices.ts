import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { markNoticesRead, unreadQuery } from '@/services/notices';
import { useTexts } from '@/i18n';
import { useApiQuery, usePagedQuery } from './useApiQuery';

export const useUnreadCount = (): number => useApiQuery(unreadQuery()).data?.unreadCount ?? 0;

/** Showing the list reads it. Its rows keep their marks until it is next fetched, so the member sees what was new. */
export function useNotices() {
  const { language } = useTexts();
  const list = usePagedQuery('/me/notices', { keep: 'recent' });
  const { refetch } = list.query;
  const isFocused = useIsFocused();
  const newestId = list.firstPage?.unreadCount ? list.items[0]?.id : undefined;

  // The backend words the notices.
  useEffect(() => {
    if (isFocused) void refetch({ cancelRefetch: false });
  }, [isFocused, language, refetch]);

  useEffect(() => {
    if (isFocused && newestId) void markNoticesRead(newestId);
  }, [isFocused, newestId]);
  return list;
}
