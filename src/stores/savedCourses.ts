import type { Course } from '@domain/schemas/course';
import type { CourseInDetail } from '@domain/schemas/details';
import { isCourse, isEpochMs, withFields } from '@/utils/shapes';
import { defineStore } from './defineStore';

interface SavedCourse {
  course: Course;
  /** On the device's clock. */
  fetchedAt: number;
}

// Apart from the query cache, which lets its oldest replies go.
const useShelf = defineStore<{ saved: SavedCourse[] }>({ saved: [] }, 'device/savedCourses', {
  saved: withFields({ course: isCourse, fetchedAt: isEpochMs }),
});

/** The last saved first. */
export const useSavedCourses = () => useShelf(({ saved }) => saved);

export const useSavedCourse = (id: string) =>
  useShelf(({ saved }) => saved.find(({ course }) => course.id === id));

const copyOf = ({ events: _events, nearby: _nearby, ...course }: CourseInDetail, fetchedAt: number) => ({
  course,
  fetchedAt,
});

const without = (saved: SavedCourse[], id: string) => saved.filter(({ course }) => course.id !== id);

/** Resolves to whether the device has it. If not, it is taken off the shelf again. */
export async function saveCourse(detail: CourseInDetail, fetchedAt: number): Promise<boolean> {
  useShelf.setState(({ saved }) => ({ saved: [copyOf(detail, fetchedAt), ...without(saved, detail.id)] }));
  const isStored = await useShelf.isStored();
  if (!isStored) forgetCourse(detail.id);
  return isStored;
}

export const forgetCourse = (id: string): void =>
  useShelf.setState(({ saved }) => ({ saved: without(saved, id) }));

/** Changes nothing unless an older copy of that course is saved. */
export function renewSavedCourse(detail: CourseInDetail, fetchedAt: number): void {
  const { saved } = useShelf.getState();
  const older = saved.find((copy) => copy.course.id === detail.id && copy.fetchedAt < fetchedAt);
  if (!older) return;
  useShelf.setState({ saved: saved.map((copy) => (copy === older ? copyOf(detail, fetchedAt) : copy)) });
}
