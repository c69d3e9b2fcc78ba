import { epochMs } from '@domain/time';
import { useClips } from '@/hooks/useClips';
import { useClock } from '@/hooks/useClock';
import { useKnownEntries } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import type { Destination } from '@/types/navigation';
import { awaitedResultOf, isEnteredByMark } from '@/utils/markedClips';
import { LinkRow, RowGroup, TitledSection } from '../common';

/** The lotteries that the member has applied for, here or elsewhere, the nearest result first. */
export function ResultsDue() {
  const { t } = useTexts();
  const format = useFormats();
  const applications = useKnownEntries().filter(
    ({ status, listing }) => status === 'applied' && !listing.disruption,
  );
  const marked = useClips({ quiet: true }).clips.filter(isEnteredByMark);

  const markedResults = useClock((now) => marked.map((clip) => awaitedResultOf(clip, now)));
  const rows = [
    ...applications.map(({ id, listing, round }) => ({
      name: format.name(listing),
      at: round?.resultAt ? epochMs(round.resultAt) : undefined,
      opens: ['Entry', { id }] as Destination,
    })),
    ...marked
      .map(({ id, race }, index) => ({
        name: format.name(race),
        at: markedResults[index],
        opens: ['Race', { id }] as Destination,
      }))
      .filter(({ at }) => at !== undefined),
  ].sort((a, b) => (a.at ?? Infinity) - (b.at ?? Infinity));
  if (rows.length === 0) return null;

  return (
    <TitledSection title={t('home.forMe.resultsDue')} icon="ticket" tone="warning">
      <RowGroup>
        {rows.map(({ name, at, opens }) => (
          <LinkRow
            key={JSON.stringify(opens)}
            label={name}
            detail={at === undefined ? t('home.forMe.resultUndecided') : format.dateTime(at)}
            onPress={() => openScreen(...opens)}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
