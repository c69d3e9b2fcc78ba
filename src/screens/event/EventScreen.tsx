import type { EventInDetail } from '@domain/schemas/details';
import { AppText, QueryView, SampleNotice, ScreenFrame, TitledSection } from '@/components/common';
import { CourseRow } from '@/components/course/CourseRow';
import { CalendarAndShare } from '@/components/detail/ListingActions';
import { RelatedEvents } from '@/components/detail/RelatedEvents';
import { ApplyBar } from '@/components/entry/ApplyBar';
import { DisruptionNotice } from '@/components/entry/DisruptionNotice';
import { EventFacts } from '@/components/event/EventFacts';
import { EventFigures, EventHero } from '@/components/event/EventHero';
import { OrganiserSection } from '@/components/event/OrganiserSection';
import { ClippableRaceRow } from '@/components/race/ClippableRaces';
import { DetailSkeleton } from '@/components/skeleton/Skeletons';
import { useListingDetail } from '@/hooks/useListingDetail';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import type { ScreenProps } from '@/types/navigation';

const NOT_IN_A_ROW = { terms: '', otherDates: [], race: null, course: null };

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const format = useFormats();
  const query = useListingDetail('events', route.params.id, NOT_IN_A_ROW);
  return (
    <ScreenFrame
      scrolledTitle={query.data && format.title(query.data)}
      onRefresh={query.refetch}
      actionBar={query.data && <ApplyBar event={query.data} />}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(event) => <EventSections event={event} />}
      </QueryView>
    </ScreenFrame>
  );
}

function EventSections({ event }: { event: EventInDetail }) {
  const { t } = useTexts();
  const format = useFormats();
  const { race, course } = event;
  return (
    <>
      <EventHero event={event} />
      <DisruptionNotice listing={event} />
      <EventFigures event={event} />
      {!!event.description && <AppText selectable>{event.description}</AppText>}
      <EventFacts event={event} />
      <OrganiserSection event={event} />
      <CalendarAndShare screen="Event" id={event.id} title={format.title(event)} />
      {course && (
        <TitledSection title={t('event.course')} icon="trail-sign" tone="success">
          <CourseRow course={course} onPress={() => openScreen('Course', { id: course.id })} />
        </TitledSection>
      )}
      {race && (
        <TitledSection title={t('event.race')} icon="flag">
          <ClippableRaceRow race={race} />
        </TitledSection>
      )}
      <RelatedEvents title={t('event.otherDates')} events={event.otherDates} />
      {event.isSample && <SampleNotice />}
    </>
  );
}
