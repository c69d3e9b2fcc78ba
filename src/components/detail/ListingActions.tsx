import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { linkTo } from '@/services/links';
import { SPACE } from '@/theme';
import { Inline, PillButton } from '../common';
import { useSharing } from '../web/useSharing';
import { CalendarButton } from './CalendarButton';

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

export function CalendarAndShare(listing: ListingActionProps<'Race' | 'Event'>) {
  const { screen, id, title } = listing;
  return (
    <ListingActions {...listing}>
      <CalendarButton kind={screen === 'Race' ? 'races' : 'events'} id={id} title={title} />
    </ListingActions>
  );
}

const styles = StyleSheet.create({ row: { rowGap: SPACE.sm }, action: { flexGrow: 1 } });
