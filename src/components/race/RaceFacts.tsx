import type { Race } from '@domain/schemas/race';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openInBrowser } from '@/services/webPages';
import { AppText, FactRow, LinkRow, TitledSection } from '../common';
import { FactTable, type LabelledFact } from '../detail/FactTable';

export function RaceFacts({ race }: { race: Race }) {
  const { t } = useTexts();
  const format = useFormats();
  const { entryOpensAt, entryClosesAt, bibPickup, officialUrl, ratingAvg, category } = race;
  const isAlsoCastle = race.isCastleMarathon && category !== 'castle';
  const facts: LabelledFact[] = [
    [t('race.date'), format.date(race.raceDate)],
    [t('race.opens'), entryOpensAt && format.dateTime(entryOpensAt)],
    [t('race.closes'), entryClosesAt && format.dateTime(entryClosesAt)],
    [t('race.venue'), race.venue],
    [t('race.station'), race.nearestStation],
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
        {!!officialUrl && (
          <LinkRow
            external
            icon="globe"
            label={t('common.officialSite')}
            onPress={() => openInBrowser(officialUrl)}
          />
        )}
      </FactTable>
      <AppText variant="caption" color="textSecond">
        {t('race.japanTime')}
      </AppText>
    </TitledSection>
  );
}
