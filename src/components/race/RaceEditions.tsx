import { lastKnownOpening } from '@domain/editions';
import type { RaceInDetail } from '@domain/schemas/details';
import { tokyoDate } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { NoticeBanner, TitledSection } from '../common';
import { ClippableRaceRow } from './ClippableRaces';

export function LastOpeningNote({ race }: { race: RaceInDetail }) {
  const { t } = useTexts();
  const format = useFormats();
  const last = lastKnownOpening(race, race.editions, useClock(tokyoDate));
  if (!last) return null;
  const facts = { year: last.raceDate.slice(0, 4), when: format.dateTime(last.opensAt) };
  return (
    <NoticeBanner
      icon="calendar"
      message={t(last.isOwn ? 'raceGuide.nextNotOut' : 'raceGuide.lastOpened', facts)}
    />
  );
}

export function RaceEditions({ race: { editions } }: { race: RaceInDetail }) {
  const { t } = useTexts();
  if (editions.length === 0) return null;
  return (
    <TitledSection title={t('raceGuide.editions')} icon="albums" tone="neutral">
      {editions.map((edition) => (
        <ClippableRaceRow key={edition.id} race={edition} />
      ))}
    </TitledSection>
  );
}
