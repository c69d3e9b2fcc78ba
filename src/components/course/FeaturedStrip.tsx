import { useFeaturedCourses } from '@/hooks/useCourses';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { useSavedCourses } from '@/stores/savedCourses';
import { Column, LinkRow, RowGroup, TitledSection } from '../common';
import { CourseRail } from './CourseRail';

const COURSES_SHOWN = 8;

/** Heads the Courses segment. Offline it still leads to the saved courses. */
export function FeaturedStrip() {
  const { t } = useTexts();
  const featured = useFeaturedCourses().data ?? [];
  const savedCount = useSavedCourses().length;
  return (
    <Column>
      {featured.length > 0 && (
        <TitledSection title={t('screens.Featured')} icon="ribbon" onSeeAll={() => openScreen('Featured')}>
          <CourseRail courses={featured.slice(0, COURSES_SHOWN)} />
        </TitledSection>
      )}
      {savedCount > 0 && (
        <RowGroup>
          <LinkRow
            icon="heart"
            label={t('screens.SavedCourses')}
            value={String(savedCount)}
            onPress={() => openScreen('SavedCourses')}
          />
        </RowGroup>
      )}
    </Column>
  );
}
