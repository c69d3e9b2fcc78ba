import type { PlaceChoice } from '@domain/schemas/place';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTypedKeyword, useWording } from '@/hooks/useSearch';
import { apiQuery } from '@/services/apiQueries';
import { rememberMyTown, useMyTown } from '@/stores/myTown';
import { without, type NearFilter } from '@/utils/search/filter';
import { withoutHalfTypedKana } from '@/utils/search/keyword';
import { nearCriteria, nearName, placeDetail } from '@/utils/search/nearFilter';
import {
  AppText,
  ChipRow,
  ChoiceChip,
  Column,
  LinkRow,
  QueryView,
  RowGroup,
  SearchField,
  Spinner,
} from '../common';
import { OptionChips, type SearchControl } from './OptionChips';

const SUGGESTIONS_SHOWN = 8;

/** A place that is chosen here is remembered as my town, and offered at a tap from then on. */
export function NearControl({ filter, search, onChange }: SearchControl & { filter: NearFilter }) {
  const wording = useWording();
  const { t, format } = wording;
  const { myTown } = useMyTown();
  const [name, setName] = useState('');
  const field = useTypedKeyword(name, setName);

  function choose(place: PlaceChoice) {
    Keyboard.dismiss();
    rememberMyTown(place);
    setName('');
    onChange({ ...nearCriteria(place), withinKm: search.withinKm ?? String(filter.usualKm) });
  }

  const turnOff = () => onChange(without(filter.params));
  const isMyTown = !!myTown && myTown.near === search.near;
  return (
    <Column gap="sm">
      <ChipRow wrap>
        {myTown && (
          <ChoiceChip
            icon="home-outline"
            label={t('search.near.myTown', { place: format.name(myTown) })}
            selected={isMyTown}
            onPress={isMyTown ? turnOff : () => choose(myTown)}
          />
        )}
        {!!search.near && !isMyTown && (
          <ChoiceChip selected label={nearName(search, wording)} onPress={turnOff} />
        )}
      </ChipRow>
      <SearchField
        label={t('search.near.field')}
        placeholder={t('search.near.field')}
        text={field.text}
        onChangeText={field.type}
      />
      {name !== '' && <Suggestions name={withoutHalfTypedKana(name)} onChoose={choose} />}
      {!!search.near && (
        <>
          <OptionChips options={filter.radii} search={search} onChange={onChange} />
          <AppText variant="caption" color="textSecond">
            {t('search.near.method')}
          </AppText>
        </>
      )}
    </Column>
  );
}

function Suggestions({ name, onChoose }: { name: string; onChoose: (place: PlaceChoice) => void }) {
  const { t } = useWording();
  const query = useApiQuery({
    ...apiQuery('/places', { query: { q: name } }),
    placeholderData: keepPreviousData,
  });
  return (
    <QueryView query={query} skeleton={<Spinner />}>
      {({ items }) =>
        items.length > 0 ? (
          <PlaceRows places={items.slice(0, SUGGESTIONS_SHOWN)} onChoose={onChoose} />
        ) : (
          <AppText variant="small" color="textSecond">
            {t('search.near.none')}
          </AppText>
        )
      }
    </QueryView>
  );
}

function PlaceRows({ places, onChoose }: { places: PlaceChoice[]; onChoose: (place: PlaceChoice) => void }) {
  const wording = useWording();
  return (
    <RowGroup>
      {places.map((place) => (
        <LinkRow
          key={place.near}
          label={wording.format.name(place)}
          value={placeDetail(place, wording)}
          onPress={() => onChoose(place)}
        />
      ))}
    </RowGroup>
  );
}
