import type { Course } from '@domain/schemas/course';
import { openScreen } from '@/services/navigation';
import { CardRail } from '../common';
import { CourseRailCard } from './CourseRailCard';

export function CourseRail({ courses }: { courses: readonly Course[] }) {
  return (
    <CardRail>
      {courses.map((course) => (
        <CourseRailCard
          key={course.id}
          course={course}
          onPress={() => openScreen('Course', { id: course.id })}
        />
      ))}
    </CardRail>
  );
}
