import { certifierOf } from '@domain/certifications';
import type { RaceInDetail } from '@domain/schemas/details';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { ChipRow, ChoiceChip, Column, FactRow, RowGroup } from '../common';

/** Its tags, each of which finds the races like it, then its certification and gifts. */
export function RaceHighlights({ race: { tags, certifications = [], gifts = [] } }: { race: RaceInDetail }) {
  const { t, language } = useTexts();
  const format = useFormats();
  const certifiers = certifications.map((each) => certifierOf(each)?.[language] ?? each);
  const hasFacts = certifiers.length + gifts.length > 0;
  if (tags.length === 0 && !hasFacts) return null;
  return (
    <Column gap="sm">
      {tags.length > 0 && (
        <ChipRow>
          {tags.map((tag) => (
            <ChoiceChip
              key={tag}
              icon="pricetag-outline"
              label={tag}
              onPress={() => openScreen('Search', { kind: 'races', tag })}
            />
          ))}
        </ChipRow>
      )}
      {hasFacts && (
        <RowGroup>
          {certifiers.length > 0 && (
            <FactRow
              icon="ribbon-outline"
              label={t('raceGuide.certification')}
              value={format.joined(...certifiers)}
            />
          )}
          {gifts.length > 0 && (
            <FactRow icon="gift-outline" label={t('raceGuide.gifts')} value={format.joined(...gifts)} />
          )}
        </RowGroup>
      )}
    </Column>
  );
}
