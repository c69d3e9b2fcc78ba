import { eventEnd } from '@domain/eventDays';
import type { FollowedEvent } from '@domain/schemas/following';
import { useClock } from '@/hooks/useClock';
import { useFollowedEvents } from '@/hooks/useFollowing';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { AppText, CardRail, IconLine, RailCard, SampleTag, StatusTag, TitledSection } from '../common';
import { EventClipButton } from '../event/EventClipButton';
import { EventCover } from '../event/EventCover';
import { AppliedTag } from '../event/EventTags';

function FollowedCard({ event, isNew }: FollowedEvent) {
  const { t } = useTexts();
  const format = useFormats();
  return (
    <RailCard
      title={format.title(event)}
      onPress={() => openScreen('Event', { id: event.id })}
      trailing={<EventClipButton event={event} size="small" />}
      cover={
        <EventCover event={event} shape="card">
          <AppText variant="figure" color="onInk">
            {format.day(event.startDate)}
          </AppText>
        </EventCover>
      }
      tags={
        <>
          {isNew && <StatusTag tone="brand" label={t('event.follow.isNew')} />}
          <AppliedTag event={event} />
          {event.isSample && <SampleTag />}
        </>
      }
    >
      <IconLine icon="time-outline">{event.startTime ?? t('common.timeUndecided')}</IconLine>
      <IconLine icon="location-outline">{format.place(event)}</IconLine>
    </RailCard>
  );
}

/** Loaded apart from the feed, which is the same for everybody. It takes no room while it has nothing. */
export function FollowedRail() {
  const { t } = useTexts();
  const { data = [] } = useFollowedEvents();
  const coming = useClock((now) => data.filter(({ event }) => eventEnd(event) >= now));
  if (coming.length === 0) return null;
  return (
    <TitledSection
      title={t('event.follow.dates')}
      icon="people"
      tone="info"
      onSeeAll={() => openScreen('Following')}
    >
      <CardRail>
        {coming.map((followed) => (
          <FollowedCard key={followed.event.id} {...followed} />
        ))}
      </CardRail>
    </TitledSection>
  );
}
