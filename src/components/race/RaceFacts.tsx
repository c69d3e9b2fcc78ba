import type { Race } from '@domain/schemas/race';
import type { Round } from '@domain/schemas/round';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { hasPlainEntry } from '@/utils/raceRounds';
import { AppText, FactRow, TitledSection } from '../common';
import { FactTable, type LabelledFact } from '../detail/FactTable';
import { OfficialSiteRow } from '../detail/OfficialSiteRow';

export function RaceFacts({ race }: { race: Race }) {
  const { t } = useTexts();
  const format = useFormats();
  const { bibPickup, officialUrl, ratingAvg, category } = race;
  const isAlsoCastle = race.isCastleMarathon && category !== 'castle';
  const windowFacts = ({ opensAt, closesAt, closesWhenFull }: Round): LabelledFact[] => [
    [t('race.opens'), opensAt && format.dateTime(opensAt)],
    [t('race.closes'), closesWhenFull ? t('race.rounds.untilFull') : closesAt && format.dateTime(closesAt)],
  ];
  const facts: LabelledFact[] = [
    [t('common.fact.date'), format.date(race.raceDate)],
    ...(hasPlainEntry(race) ? race.rounds.flatMap(windowFacts) : []),
    [t('common.fact.venue'), race.venue],
    [t('common.fact.station'), race.nearestStation],
    [t('race.bibPickup'), bibPickup && t(`common.bibPickup.${bibPickup}`)],
    [
      t('race.category'),
      format.joined(t(`common.raceCategory.${category}`), isAlsoCastle && t('common.raceCategory.castle')),
    ],
  ];
  return (
    <TitledSection title={t('race.facts')} icon="information-circle">
      <FactTable facts={facts} missing="undecided">
        {ratingAvg === null && <FactRow muted label={t('race.rating')} value={t('race.unrated')} />}
        {!!officialUrl && <OfficialSiteRow url={officialUrl} />}
      </FactTable>
      <AppText variant="caption" color="textSecond">
        {t('common.japanTime')}
      </AppText>
    </TitledSection>
  );
}
