import { useEffect, useMemo } from 'react';
import { wholeListQuery } from '@/services/apiQueries';
import { markWithdrawn, renewSavedCourse, useSavedCourse } from '@/stores/savedCourses';
import { isDefiniteRefusal } from '@/types/callError';
import { useApiQuery } from './useApiQuery';
import { useListingDetail } from './useListingDetail';

const NOT_IN_A_ROW = { events: [], nearby: [] };

/** The whole collection, in the editors' order. */
export const useFeaturedCourses = () =>
  useApiQuery(wholeListQuery('/courses', { query: { featured: 'true', sort: 'featured' }, keep: 'recent' }));

/** A course's detail. Its saved copy follows each reply, and stands in where the cache has nothing as new. */
export function useCourse(id: string) {
  const query = useListingDetail('courses', id, NOT_IN_A_ROW);
  const { data, dataUpdatedAt } = query;
  const saved = useSavedCourse(id);
  const savedDetail = useMemo(() => saved && { ...saved.course, ...NOT_IN_A_ROW }, [saved]);

  const isRefused = isDefiniteRefusal(query.error);
  const isNews = isRefused && !!saved && !saved.isWithdrawn;
  // Only the server's own reply shows that a withdrawn course is back: a cached row may be older than that.
  const mayRenew = !(saved?.isWithdrawn && query.isPartial);

  useEffect(() => {
    if (isNews) markWithdrawn(id);
    else if (data && mayRenew) renewSavedCourse(data, dataUpdatedAt);
  }, [id, isNews, mayRenew, data, dataUpdatedAt]);

  const isWithdrawn = !!saved && (isRefused || !!saved.isWithdrawn);
  if (!saved || (data && dataUpdatedAt >= saved.fetchedAt)) return { ...query, isWithdrawn };
  return {
    ...query,
    data: savedDetail,
    dataUpdatedAt: saved.fetchedAt,
    error: isRefused ? null : query.error,
    isWithdrawn,
  };
}
