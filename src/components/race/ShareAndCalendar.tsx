import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { linkTo } from '@/services/links';
import { saveFile } from '@/services/saveFile';
import { SPACE } from '@/theme';
import { Inline, PillButton, useToasts } from '../common';
import { useSharing } from '../web/useSharing';

interface ListingActionProps {
  screen: 'Race' | 'Event';
  id: string;
  title: string;
}

function CalendarButton({ screen, id, title }: ListingActionProps) {
  const { t, language } = useTexts();
  const toasts = useToasts();
  const route = `/${screen === 'Race' ? 'races' : 'events'}/{id}/calendar.ics` as const;
  const { mutate, isPending } = useMutation({
    mutationFn: () => saveFile(route, { params: { id }, query: { lang: language } }, { title, type: 'ics' }),
    onError: (error) => toasts.fail(failureLine(error)),
  });
  return (
    <PillButton
      kind="secondary"
      icon="calendar-outline"
      label={t('common.addToCalendar')}
      busy={isPending}
      onPress={() => mutate()}
      style={styles.action}
    />
  );
}

export function ShareButton({
  screen,
  id,
  title,
}: Omit<ListingActionProps, 'screen'> & { screen: 'Race' | 'Event' | 'Course' | 'Team' }) {
  const { t } = useTexts();
  const share = useSharing(title, linkTo(screen, { id }));
  return (
    <PillButton
      kind="secondary"
      icon="share-outline"
      label={t('common.share')}
      onPress={share}
      style={styles.action}
    />
  );
}

export function ShareAndCalendar(listing: ListingActionProps) {
  return (
    <Inline wrap style={styles.row}>
      <CalendarButton {...listing} />
      <ShareButton {...listing} />
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { rowGap: SPACE.sm }, action: { flexGrow: 1 } });
