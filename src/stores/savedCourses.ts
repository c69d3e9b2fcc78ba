import type { Course } from '@domain/schemas/course';
import type { CourseInDetail } from '@domain/schemas/details';
import { putBack } from '@/utils/putBack';
import { isCourse, isEpochMs, withFields } from '@/utils/shapes';
import { definePersonalStore } from './personalStore';

interface SavedCourse {
  course: Course;
  /** On the device's clock. */
  fetchedAt: number;
  /** The server no longer lists it. The next copy that it gives clears this. */
  isWithdrawn?: boolean;
}

// Apart from the query cache, which lets its oldest replies go.
const useCourseCopies = definePersonalStore<{ saved: SavedCourse[] }>(
  { saved: [] },
  'savedCourses',
  {
    saved: withFields({ course: isCourse, fetchedAt: isEpochMs }),
  },
  ({ course }: SavedCourse) => course.id,
);

/** The last saved first. */
export const useSavedCourses = () => useCourseCopies(({ saved }) => saved);

export const useSavedCourse = (id: string) =>
  useCourseCopies(({ saved }) => saved.find(({ course }) => course.id === id));

const copyOf = ({ events: _events, nearby: _nearby, ...course }: CourseInDetail, fetchedAt: number) => ({
  course,
  fetchedAt,
});

const without = (saved: SavedCourse[], id: string) => saved.filter(({ course }) => course.id !== id);

/** Resolves to whether the device has it. If not, it is taken off the list again. */
export async function saveCourse(detail: CourseInDetail, fetchedAt: number): Promise<boolean> {
  useCourseCopies.setState(({ saved }) => ({
    saved: [copyOf(detail, fetchedAt), ...without(saved, detail.id)],
  }));
  const isStored = await useCourseCopies.isStored();
  if (!isStored) forgetCourse(detail.id);
  return isStored;
}

/** Returns the way to undo it. */
export function forgetCourse(id: string): () => void {
  const before = useCourseCopies.getState().saved;
  useCourseCopies.setState({ saved: without(before, id) });
  return () =>
    useCourseCopies.setState(({ saved }) => ({
      saved: putBack(saved, before, ({ course }) => course.id === id),
    }));
}

export function markWithdrawn(id: string): void {
  useCourseCopies.setState(({ saved }) => ({
    saved: saved.map((copy) => (copy.course.id === id ? { ...copy, isWithdrawn: true } : copy)),
  }));
}

/** Changes nothing unless an older copy of that course is saved. */
export function renewSavedCourse(detail: CourseInDetail, fetchedAt: number): void {
  const { saved } = useCourseCopies.getState();
  const older = saved.find((copy) => copy.course.id === detail.id && copy.fetchedAt < fetchedAt);
  if (!older) return;
  useCourseCopies.setState({
    saved: saved.map((copy) => (copy === older ? copyOf(detail, fetchedAt) : copy)),
  });
}
