import { kmFigure } from '@domain/figures';
import type { RunEvent } from '@domain/schemas/event';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { hasFewPlaces } from '@/utils/places';
import { AppText, FigureStrip } from '../common';
import { DetailHead } from '../detail/DetailHead';
import { EventCover } from './EventCover';
import { EventTags, useEventStatus } from './EventTags';

export function EventHero({ event }: { event: RunEvent }) {
  const format = useFormats();
  const { startDate, startTime, endDate, endTime } = event;
  const until = endDate && endDate !== startDate ? format.range('', format.day(endDate)) : null;
  const cover = (
    <EventCover event={event} shape="hero">
      <AppText variant="title" color="onInk">
        {format.day(startDate)}
      </AppText>
      <AppText variant="heading" color="onInk">
        {until ?? (startTime && format.range(startTime, endTime ?? ''))}
      </AppText>
    </EventCover>
  );
  return (
    <DetailHead
      cover={cover}
      tags={<EventTags event={event} />}
      name={format.title(event)}
      japaneseName={event.title}
      place={format.joined(format.place(event), event.nearestStation)}
    />
  );
}

/** Only those that are known: a seminar has no pace. */
export function EventFigures({ event }: { event: RunEvent }) {
  const { t } = useTexts();
  const format = useFormats();
  const { distanceKm, placesLeft } = event;
  const isOpen = useEventStatus(event) === 'open' && !event.disruption;
  const pace = format.paceRange(event.fastestPaceSec, event.slowestPaceSec);
  const figures = [
    distanceKm !== null && { label: t('common.fact.distance'), value: kmFigure(distanceKm), unit: 'km' },
    isOpen &&
      placesLeft !== null && {
        label: t('event.placesLeft'),
        value: format.number(placesLeft),
        accent: hasFewPlaces([event]),
      },
    pace !== null && { label: t('event.pace'), value: pace.replace('/km', ''), unit: '/km' },
  ].filter((figure) => figure !== false);
  return figures.length > 0 ? <FigureStrip figures={figures} /> : null;
}
