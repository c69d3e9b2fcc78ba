import { useMemo, useState } from 'react';
import { AppText, Column, ScreenFrame } from '@/components/common';
import { PlaceInRail } from '@/components/common/cover/CoverArt';
import { PagedList } from '@/components/common/PagedList';
import { FeaturedCard } from '@/components/course/FeaturedCard';
import { AreaChips, ThemeTiles } from '@/components/course/FeaturedChoices';
import { SearchInstead } from '@/components/search/SearchInstead';
import { useFeaturedCourses } from '@/hooks/useCourses';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE } from '@/theme';
import { coursesInView, prefecturesCovered, type CollectionView } from '@/utils/featuredCollection';

export function FeaturedScreen() {
  const { t } = useTexts();
  const format = useFormats();
  const query = useFeaturedCourses();
  const { data: courses } = query;
  const [view, setView] = useState<CollectionView>({});
  const shown = useMemo(() => coursesInView(courses ?? [], view), [courses, view]);

  const header = !!courses?.length && (
    <Column gap="lg" style={{ paddingTop: SPACE.md }}>
      <Column gap="xs">
        <AppText variant="subtitle">
          {format.joined(
            t('course.featured.reach', { count: prefecturesCovered(courses) }),
            t('course.featured.count', { count: courses.length }),
          )}
        </AppText>
        <AppText color="textSecond">{t('course.featured.lead')}</AppText>
      </Column>
      <ThemeTiles courses={courses} view={view} onChange={setView} />
      <AreaChips courses={courses} view={view} onChange={setView} />
    </Column>
  );
  return (
    <ScreenFrame scrolls={false}>
      <PagedList
        query={query}
        items={shown}
        renderItem={(course) => (
          <PlaceInRail value={shown.indexOf(course)}>
            <FeaturedCard course={course} />
          </PlaceInRail>
        )}
        header={header}
        empty={<SearchInstead kind="courses" icon="ribbon-outline" title={t('course.featured.none')} />}
      />
    </ScreenFrame>
  );
}
