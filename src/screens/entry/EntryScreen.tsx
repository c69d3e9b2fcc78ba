import type { Entry } from '@domain/schemas/entry';
import {
  AwaitedData,
  EmptyNote,
  LinkRow,
  PillButton,
  RowGroup,
  ScreenFrame,
  StaleNote,
  useToasts,
  type QueryLike,
} from '@/components/common';
import { DisruptionNotice } from '@/components/entry/DisruptionNotice';
import { AgreedTerms } from '@/components/entry/EntryFacts';
import { EntryStatusCard } from '@/components/entry/EntryStatusCard';
import { EntryWarnings } from '@/components/entry/EntryWarnings';
import { ListingHead } from '@/components/entry/ListingHead';
import { LotteryFacts } from '@/components/entry/LotteryFacts';
import { SentEntry } from '@/components/entry/SentEntry';
import { WaysOut } from '@/components/entry/WaysOut';
import { MoneyCard } from '@/components/money/MoneyCard';
import { RefundNotice } from '@/components/money/RefundNotice';
import { useEntries } from '@/hooks/useEntries';
import { useEntryAction } from '@/hooks/useEntryAction';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { openScreen } from '@/services/navigation';
import type { ScreenProps } from '@/types/navigation';
import { detailOf, targetOf } from '@/utils/entryTarget';
import { planOf } from '@/utils/entryWarnings';

const openUpcoming = () => openScreen('Upcoming');

export function EntryScreen({ route: { params } }: ScreenProps<'Entry'>) {
  const { t } = useTexts();
  const query = useEntries();
  const entry = query.data?.find(({ id }) => id === params.id);
  if (entry) return <FoundEntry entry={entry} query={query} justEntered={params.justEntered} />;
  return (
    <ScreenFrame>
      {query.isSuccess && !query.isFetching ? (
        <EmptyNote
          icon="help-circle"
          title={t('entry.missing')}
          action={{ label: t('entry.allEntries'), onPress: openUpcoming }}
        />
      ) : (
        <AwaitedData query={query} />
      )}
    </ScreenFrame>
  );
}

interface FoundEntryProps {
  entry: Entry;
  query: QueryLike<unknown>;
  justEntered?: boolean;
}

function FoundEntry({ entry, query, justEntered }: FoundEntryProps) {
  const { t } = useTexts();
  const toasts = useToasts();
  const action = useEntryAction(entry, (error) => toasts.fail(failureLine(error)));
  const { listing, refundDueYen } = entry;
  return (
    <ScreenFrame onRefresh={query.refetch} actionBar={action && <PillButton size="large" {...action} />}>
      <StaleNote query={query} />
      <DisruptionNotice listing={listing} />
      <EntryStatusCard entry={entry} justEntered={justEntered} />
      <EntryWarnings planAt={(now) => planOf(entry, now)} />
      {refundDueYen > 0 && <RefundNotice entry={entry} />}
      <ListingHead listing={listing} />
      <MoneyCard entry={entry} />
      <LotteryFacts entry={entry} />
      <SentEntry entry={entry} />
      <RowGroup>
        <LinkRow
          icon="flag"
          label={t(`entry.${listing.kind}.details`)}
          onPress={() => openScreen(...detailOf(targetOf(entry)))}
        />
        <LinkRow icon="list" label={t('entry.allEntries')} onPress={openUpcoming} />
        <AgreedTerms terms={entry.terms} />
      </RowGroup>
      <WaysOut entry={entry} />
    </ScreenFrame>
  );
}
