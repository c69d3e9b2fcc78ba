import { yenText } from '@domain/figures';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { feesOf, type SeasonItem } from '@/utils/season';
import { AppText, Column, FigureStrip } from '../common';

export function SeasonTotals({ season }: { season: readonly SeasonItem[] }) {
  const { t } = useTexts();
  const format = useFormats();
  const { enteredYen, hopedYen, unknownCount, hasListedFees } = feesOf(season);
  const countOf = (wanted: SeasonItem['certainty']) =>
    String(season.filter(({ certainty }) => certainty === wanted).length);
  const notes = [
    hopedYen > 0 && t('season.hopedFees', { yen: format.yen(hopedYen) }),
    hasListedFees && t('season.listedFees'),
    unknownCount > 0 && t('season.unknownFees', { count: unknownCount }),
  ].filter(Boolean);
  return (
    <Column gap="sm">
      <FigureStrip
        figures={[
          { label: t('season.entered'), value: countOf('entered') },
          { label: t('season.hoped'), value: countOf('hoped') },
          { label: t('season.feesSoFar'), value: yenText(enteredYen), accent: true },
        ]}
      />
      {notes.length > 0 && (
        <AppText variant="small" color="textSecond">
          {notes.join('\n')}
        </AppText>
      )}
    </Column>
  );
}
