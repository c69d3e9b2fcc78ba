import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { CalendarItem, ListingCalendar } from '@domain/schemas/calendar';
import { epochMs } from '@domain/time';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { failureLine } from '@/i18n/failureTexts';
import { callApi } from '@/services/api';
import { offerToCalendar } from '@/services/phoneCalendar';
import { serverNow } from '@/services/serverClock';
import { LinkRow, RowGroup, Sheet, useToasts } from '../common';
import type { CalendarButtonProps } from './calendarButtonProps';
import { FileButton } from './FileButton';

/** The race or event itself, and those of its deadlines that are still to come. */
const worthAdding = ({ items }: ListingCalendar) =>
  items.filter(
    ({ timing }, index) => index === 0 || ('start' in timing && epochMs(timing.start) > serverNow()),
  );

/** The system's form takes one item at a time, so where there are several the runner picks from a sheet. */
export function CalendarButton({ kind, id }: CalendarButtonProps) {
  const { t } = useTexts();
  const format = useFormats();
  const toasts = useToasts();
  const [choices, setChoices] = useState<ListingCalendar>();
  const add = useMutation({
    mutationFn: (chosen: [ListingCalendar, CalendarItem]) => offerToCalendar(...chosen),
    onSuccess: (wasOffered) => void (wasOffered || toasts.fail(t('common.calendarRefused'))),
    onError: (error) => toasts.fail(failureLine(error)),
  });

  async function open() {
    const calendar = await callApi('GET', `/${kind}/{id}/calendar`, { params: { id } });
    const [first, ...others] = worthAdding(calendar);
    if (first && others.length === 0) add.mutate([calendar, first]);
    else setChoices(calendar);
  }

  return (
    <>
      <FileButton icon="calendar-outline" label={t('common.addToCalendar')} save={open} />
      <Sheet visible={!!choices} title={t('common.addToCalendar')} onClose={() => setChoices(undefined)}>
        <RowGroup>
          {choices &&
            worthAdding(choices).map((item) => (
              <LinkRow
                key={item.id}
                icon="calendar-outline"
                label={item.title}
                detail={
                  'start' in item.timing
                    ? format.dateTime(item.timing.start)
                    : format.date(item.timing.firstDay)
                }
                onPress={() => add.mutate([choices, item])}
              />
            ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
