import { useEffect, useMemo } from 'react';
import { wholeListQuery } from '@/services/apiQueries';
import { renewSavedCourse, useSavedCourse } from '@/stores/savedCourses';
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

  useEffect(() => {
    if (data) renewSavedCourse(data, dataUpdatedAt);
  }, [data, dataUpdatedAt]);

  const isBehind = saved && (!data || dataUpdatedAt < saved.fetchedAt) && !isDefiniteRefusal(query.error);
  return isBehind ? { ...query, data: savedDetail, dataUpdatedAt: saved.fetchedAt } : query;
}
