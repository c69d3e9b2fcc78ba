import {
  AwaitedData,
  EmptyNote,
  LinkRow,
  NoticeBanner,
  PillButton,
  RowGroup,
  ScreenFrame,
  StaleNote,
} from '@/components/common';
import { CancelEntry } from '@/components/entry/CancelEntry';
import { DisruptionNotice } from '@/components/entry/DisruptionNotice';
import { AgreedTerms } from '@/components/entry/EntryFacts';
import { EntryStanding } from '@/components/entry/EntryStanding';
import { ListingHead } from '@/components/entry/ListingHead';
import { SentEntry } from '@/components/entry/SentEntry';
import { useEntries } from '@/hooks/useEntries';
import { useEntryAction } from '@/hooks/useEntryAction';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import type { ScreenProps } from '@/types/navigation';
import { detailOf, targetOf } from '@/utils/entryTarget';

export function EntryScreen({ route: { params } }: ScreenProps<'Entry'>) {
  const { t } = useTexts();
  const format = useFormats();
  const query = useEntries();
  const entry = query.data?.find(({ id }) => id === params.id);
  const toUpcoming = { label: t('entry.allEntries'), onPress: () => openScreen('Upcoming') };
  const action = useEntryAction(entry);

  if (!entry) {
    const isMissing = query.isSuccess && !query.isFetching;
    return (
      <ScreenFrame>
        {isMissing ? (
          <EmptyNote icon="help-circle" title={t('entry.missing')} action={toUpcoming} />
        ) : (
          <AwaitedData query={query} />
        )}
      </ScreenFrame>
    );
  }

  const { listing, refundDueYen } = entry;
  return (
    <ScreenFrame onRefresh={query.refetch} actionBar={action && <PillButton size="large" {...action} />}>
      <StaleNote query={query} />
      <DisruptionNotice listing={listing} />
      <EntryStanding entry={entry} justEntered={params.justEntered} />
      {refundDueYen > 0 && (
        <NoticeBanner
          icon="cash"
          title={t('entry.refundDue', { amount: format.yen(refundDueYen) })}
          message={t('entry.refundLead')}
        />
      )}
      <ListingHead listing={listing} />
      <SentEntry entry={entry} />
      <RowGroup>
        <LinkRow
          icon="flag"
          label={t(`entry.${listing.kind}.details`)}
          onPress={() => openScreen(...detailOf(targetOf(entry)))}
        />
        <LinkRow icon="list" {...toUpcoming} />
        <AgreedTerms terms={entry.terms} />
      </RowGroup>
      <CancelEntry entry={entry} />
    </ScreenFrame>
  );
}
