import type { EditorsPick } from '@domain/schemas/feed';
import { useFormats } from '@/i18n/formats';
import type { Destination } from '@/types/navigation';

interface PickSubject {
  kind: 'race' | 'event' | 'course' | 'article';
  name?: string;
  place?: string;
  /** Its day or its distance. */
  figure?: string;
  destination: Destination;
}

/** What a pick points to. One that points to nothing is an article itself. */
export function usePickSubject({ id, race, event, course, article }: EditorsPick): PickSubject {
  const format = useFormats();
  if (race) {
    const figure = format.day(race.raceDate);
    return {
      kind: 'race',
      name: format.name(race),
      place: format.place(race),
      figure,
      destination: ['Race', { id: race.id }],
    };
  }
  if (event) {
    const figure = format.day(event.startDate);
    return {
      kind: 'event',
      name: format.title(event),
      place: format.place(event),
      figure,
      destination: ['Event', { id: event.id }],
    };
  }
  if (course) {
    const figure = format.km(course.distanceKm);
    return {
      kind: 'course',
      name: format.name(course),
      place: format.place(course),
      figure,
      destination: ['Course', { id: course.id }],
    };
  }
  return { kind: 'article', name: article?.title, destination: ['Article', { id: article?.id ?? id }] };
}
