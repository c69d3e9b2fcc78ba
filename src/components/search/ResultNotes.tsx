import { useWording } from '@/hooks/useSearch';
import type { ResultsPage } from '@/hooks/useSearchResults';
import { placeDetail } from '@/utils/search/nearFilter';
import { AppText, ChipRow, ChoiceChip, Column, Grow, IconLine, Inline, PillButton } from '../common';
import type { SearchControl } from './OptionChips';

/** The place that the keyword was taken for, or the question which one was meant. */
export function AroundNote({
  page: { around, understood },
  search,
  onChange,
}: SearchControl & { page: ResultsPage }) {
  const wording = useWording();
  const { t, format } = wording;
  const [first, other] = around?.places ?? [];
  if (!around || !first || understood?.near) return null;
  if (!other)
    return (
      <IconLine icon="navigate-outline">{t('search.near.around', { place: format.name(first) })}</IconLine>
    );
  return (
    <Column gap="xs">
      <AppText variant="smallBold">{t('search.near.which', { name: around.typed })}</AppText>
      <ChipRow>
        {around.places.map((place) => (
          <ChoiceChip
            key={place.near}
            label={format.joined(format.name(place), placeDetail(place, wording))}
            onPress={() =>
              onChange({ q: search.q?.normalize('NFKC').replace(around.typed.normalize('NFKC'), place.near) })
            }
          />
        ))}
      </ChipRow>
    </Column>
  );
}

export function UnknownNote({
  page: { hiddenAsUnknown },
  onChange,
}: Omit<SearchControl, 'search'> & { page: ResultsPage }) {
  const { t, format } = useWording();
  if (!hiddenAsUnknown) return null;
  const note = t('search.hiddenAsUnknown', {
    count: hiddenAsUnknown,
    figure: format.number(hiddenAsUnknown),
  });
  return (
    <Inline gap="xs">
      <Grow>
        <AppText variant="small" color="textSecond">
          {note}
        </AppText>
      </Grow>
      <PillButton
        kind="quiet"
        size="small"
        label={t('search.showUnknown')}
        spokenLabel={t('search.filter.includeUnknown')}
        onPress={() => onChange({ includeUnknown: 'true' })}
      />
    </Inline>
  );
}
