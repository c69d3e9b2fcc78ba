import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { linkTo } from '@/services/links';
import { saveFile } from '@/services/saveFile';
import { SPACE } from '@/theme';
import { Inline, PillButton, useToasts, type IconName } from '../common';
import { useSharing } from '../web/useSharing';

interface ListingActionProps<Screen> {
  screen: Screen;
  id: string;
  title: string;
}

/** Share, after any buttons that are given as children. */
export function ListingActions(
  props: PropsWithChildren<ListingActionProps<'Race' | 'Event' | 'Course' | 'Team'>>,
) {
  const { screen, id, title, children } = props;
  const { t } = useTexts();
  const share = useSharing(title, linkTo(screen, { id }));
  return (
    <Inline wrap style={styles.row}>
      {children}
      <PillButton
        kind="secondary"
        icon="share-outline"
        label={t('common.share')}
        onPress={share}
        style={styles.action}
      />
    </Inline>
  );
}

interface FileButtonProps {
  icon: IconName;
  label: string;
  save: () => Promise<unknown>;
}

export function FileButton({ save, ...face }: FileButtonProps) {
  const toasts = useToasts();
  const { mutate, isPending } = useMutation({
    mutationFn: save,
    onError: (error) => toasts.fail(failureLine(error)),
  });
  return (
    <PillButton {...face} kind="secondary" busy={isPending} onPress={() => mutate()} style={styles.action} />
  );
}

export function CalendarAndShare(listing: ListingActionProps<'Race' | 'Event'>) {
  const { t, language } = useTexts();
  const { screen, id, title } = listing;
  const route = `/${screen === 'Race' ? 'races' : 'events'}/{id}/calendar.ics` as const;
  return (
    <ListingActions {...listing}>
      <FileButton
        icon="calendar-outline"
        label={t('common.addToCalendar')}
        save={() => saveFile(route, { params: { id }, query: { lang: language } }, { title, type: 'ics' })}
      />
    </ListingActions>
  );
}

const styles = StyleSheet.create({ row: { rowGap: SPACE.sm }, action: { flexGrow: 1 } });
