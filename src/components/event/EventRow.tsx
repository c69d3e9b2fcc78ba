import { lastsSeveralDays } from '@domain/eventDays';
import type { RunEvent } from '@domain/schemas/event';
import { daysBetween } from '@domain/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { hasFewPlaces } from '@/utils/places';
import { AppText, DateBlock, IconLine, Inline, ListingRow, type ListingCardProps } from '../common';
import { AppliedTag, EventTags, useEventStatus } from './EventTags';

interface EventRowProps extends ListingCardProps {
  event: RunEvent;
  /** Leads with the date rather than the time, for a list that is not grouped by day. */
  dated?: boolean;
  /** The day that it is listed under, where it lasts several. */
  day?: string;
  /** Stands before its own tags. */
  tag?: ReactNode;
}

export function EventRow({ event, dated, day = event.startDate, tag, ...card }: EventRowProps) {
  const { t } = useTexts();
  const format = useFormats();
  const { startDate, startTime, endDate, endTime, placesLeft, distanceKm } = event;
  const isOpen = useEventStatus(event) === 'open' && !event.disruption;
  const isScarce = hasFewPlaces([event]);
  const hours = startTime ? format.range(startTime, endTime ?? '') : t('common.timeUndecided');
  const effort = format.joined(
    format.paceRange(event.fastestPaceSec, event.slowestPaceSec),
    distanceKm !== null && format.km(distanceKm),
  );
  return (
    <ListingRow
      {...card}
      leading={dated ? <DateBlock date={startDate} /> : <TimeBlock event={event} day={day} />}
      tags={
        <>
          {tag}
          <AppliedTag event={event} />
          <EventTags event={event} />
        </>
      }
      title={format.title(event)}
    >
      {dated && !lastsSeveralDays(event) && <IconLine icon="time-outline">{hours}</IconLine>}
      {!!endDate && lastsSeveralDays(event) && (
        <IconLine icon="calendar-clear-outline">
          {format.range(
            [format.day(startDate), startTime].join(' ').trim(),
            [format.day(endDate), endTime].join(' ').trim(),
          )}
        </IconLine>
      )}
      <IconLine icon="location-outline">
        {format.joined(format.away(event.kmAway), format.place(event), event.nearestStation ?? event.venue)}
      </IconLine>
      {!!effort && <IconLine icon="speedometer-outline">{effort}</IconLine>}
      <Inline wrap spread>
        <AppText
          variant={event.feeYen === null ? 'small' : 'bodyBold'}
          color={event.feeYen === null ? 'textSecond' : 'text'}
        >
          {format.fee(event.feeYen)}
        </AppText>
        {isOpen && !!placesLeft && (
          <AppText variant={isScarce ? 'smallBold' : 'small'} color={isScarce ? 'brandText' : 'textSecond'}>
            {t('common.placesLeft', { count: placesLeft })}
          </AppText>
        )}
      </Inline>
    </ListingRow>
  );
}

/** The start belongs to the first day and the end to the last. */
function TimeBlock({ event, day }: { event: RunEvent; day: string }) {
  const { t } = useTexts();
  const format = useFormats();
  const daysIn = daysBetween(event.startDate, day);
  const startTime = daysIn === 0 ? event.startTime : null;
  const endTime = day === (event.endDate ?? event.startDate) ? event.endTime : null;
  return (
    <View style={styles.time}>
      <AppText variant={startTime ? 'figure' : 'smallBold'} color={startTime ? 'text' : 'textSecond'}>
        {startTime ?? (daysIn > 0 ? t('event.dayNumber', { count: daysIn + 1 }) : t('common.timeUndecided'))}
      </AppText>
      {!!endTime && (
        <AppText variant="small" color="textSecond">
          {format.range('', endTime)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 56 } });
