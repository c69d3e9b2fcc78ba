import { raceBarrier } from '@domain/entryBarrier';
import { canChangeEntry, entryStatusAt, isLive } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useClock } from '@/hooks/useClock';
import { useKnownEntries } from '@/hooks/useEntries';
import { detailQuery } from '@/hooks/useListingDetail';
import { usePersonTexts } from '@/hooks/usePersonTexts';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { LinkRow, RowGroup } from '../common';
import { EntryFacts } from './EntryFacts';

function SentRaceEntry({ entry, raceId }: { entry: Entry; raceId: string }) {
  const { t } = useTexts();
  const format = useFormats();
  const { nameOf } = usePersonTexts();
  const race = useApiQuery(detailQuery('races', raceId)).data;
  const entries = useKnownEntries();
  const others = useClock((now) =>
    entries.filter(
      (other) => other.raceId === raceId && other.id !== entry.id && isLive(entryStatusAt(other, now)),
    ),
  );
  const [mayChange, mayEnterMore] = useClock(
    (now) => [
      canChangeEntry(entry, now),
      isLive(entryStatusAt(entry, now)) && !!race && !raceBarrier(race, now),
    ],
    [entry.changeDeadline],
  );

  return (
    <>
      {others.length > 0 && (
        <RowGroup>
          {others.map(({ id, listing, participants }) => (
            <LinkRow
              key={id}
              icon="people"
              label={t('form.alsoEntered', { distance: listing.distanceLabel ?? '' })}
              detail={format.joined(...participants.map(nameOf))}
              onPress={() => openScreen('Entry', { id })}
            />
          ))}
        </RowGroup>
      )}
      <EntryFacts entry={entry} questions={race?.questions} />
      {(mayChange || mayEnterMore) && (
        <RowGroup>
          {mayChange && (
            <LinkRow
              icon="create"
              label={t('form.change.open')}
              detail={t('form.change.until', { when: format.dateTime(entry.changeDeadline) })}
              onPress={() => openScreen('EntryChange', { entryId: entry.id })}
            />
          )}
          {mayEnterMore && (
            <LinkRow
              icon="person-add"
              label={t('entry.enterAnother')}
              onPress={() => openScreen('EntryForm', { raceId })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

/** What an entry says, and for a race the ways to change it or add to it. */
export const SentEntry = ({ entry }: { entry: Entry }) =>
  entry.raceId ? <SentRaceEntry entry={entry} raceId={entry.raceId} /> : <EntryFacts entry={entry} />;
