import { useTexts } from '@/i18n';
import { saveFile } from '@/services/saveFile';
import type { CalendarButtonProps } from './calendarButtonProps';
import { FileButton } from './FileButton';

/** A browser has no way into the calendar, so it downloads the file that calendars open. */
export function CalendarButton({ kind, id, title }: CalendarButtonProps) {
  const { t, language } = useTexts();
  const address = { params: { id }, query: { lang: language } };
  return (
    <FileButton
      icon="calendar-outline"
      label={t('common.addToCalendar')}
      save={() => saveFile(`/${kind}/{id}/calendar.ics`, address, { title, type: 'ics' })}
    />
  );
}
