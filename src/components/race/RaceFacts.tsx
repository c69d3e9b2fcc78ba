import type { Race } from '@domain/schemas/race';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { AppText, FactRow, TitledSection } from '../common';
import { FactTable, type LabelledFact } from '../detail/FactTable';
import { OfficialSiteRow } from '../detail/OfficialSiteRow';

export function RaceFacts({ race }: { race: Race }) {
  const { t } = useTexts();
  const format = useFormats();
  const { entryOpensAt, entryClosesAt, bibPickup, officialUrl, ratingAvg, category } = race;
  const isAlsoCastle = race.isCastleMarathon && category !== 'castle';
  const facts: LabelledFact[] = [
    [t('common.fact.date'), format.date(race.raceDate)],
    [t('race.opens'), entryOpensAt && format.dateTime(entryOpensAt)],
    [t('race.closes'), entryClosesAt && format.dateTime(entryClosesAt)],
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
