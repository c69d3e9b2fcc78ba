import type { RunEvent } from '@domain/schemas/event';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { hasFewPlaces } from '@/utils/places';
import { AppText, DateBlock, IconLine, Inline, ListingRow, type ListingCardProps } from '../common';
import { EventTags, useEventStatus } from './EventTags';

interface EventRowProps extends ListingCardProps {
  event: RunEvent;
  /** Leads with the date rather than the time, for a list that is not grouped by day. */
  dated?: boolean;
}

export function EventRow({ event, dated, ...card }: EventRowProps) {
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
      leading={dated ? <DateBlock date={startDate} /> : <TimeBlock event={event} />}
      tags={<EventTags event={event} />}
      title={format.title(event)}
    >
      {dated && <IconLine icon="time-outline">{hours}</IconLine>}
      {!!endDate && endDate !== startDate && (
        <IconLine icon="calendar-clear-outline">
          {format.range(format.day(startDate), format.day(endDate))}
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

function TimeBlock({ event: { startTime, endTime } }: { event: RunEvent }) {
  const { t } = useTexts();
  const format = useFormats();
  return (
    <View style={styles.time}>
      <AppText variant={startTime ? 'figure' : 'smallBold'} color={startTime ? 'text' : 'textSecond'}>
        {startTime ?? t('common.timeUndecided')}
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
