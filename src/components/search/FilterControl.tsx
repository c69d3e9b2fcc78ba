import type { Runner } from '@domain/finishing';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useSearch';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { SPACE } from '@/theme';
import {
  filterTitle,
  without,
  type Criteria,
  type Filter,
  type PaceFilter,
  type RememberedPace,
  type SwitchFilter,
} from '@/utils/search/filter';
import { AT_MY_PACE } from '@/utils/search/paceFilter';
import { AppText, Column, SwitchRow } from '../common';
import { PaceFields, rememberRunner } from '../pace/PaceFields';
import { AreaControl } from './AreaControl';
import { NearControl } from './NearControl';
import { OptionChips, type SearchControl } from './OptionChips';
import { RangeControl } from './RangeControl';
import { TagControl } from './TagControl';

interface FilterControlProps extends SearchControl {
  filter: Filter;
  /** It has the sheet to itself, and the sheet's title is its own. */
  alone: boolean;
}

export function FilterControl({ filter, alone, ...control }: FilterControlProps) {
  const wording = useWording();
  if (filter.control === 'switch') return <SwitchControl filter={filter} {...control} />;
  if (filter.control === 'pace') return <PaceControl filter={filter} {...control} />;

  const title = filterTitle(filter.name)(wording);
  return (
    <Column gap="xs" role="group" aria-label={title}>
      {!alone && (
        <AppText role="heading" aria-level={3} variant="bodyBold">
          {title}
        </AppText>
      )}
      {filter.hint && (
        <AppText variant="small" color="textSecond">
          {filter.hint(wording)}
        </AppText>
      )}
      {filter.control === 'choices' && <OptionChips options={filter.options} {...control} />}
      {filter.control === 'range' && <RangeControl filter={filter} {...control} />}
      {filter.control === 'near' && <NearControl filter={filter} {...control} />}
      {filter.control === 'tags' && <TagControl {...control} />}
      {filter.control === 'area' && <AreaControl unfolded={alone} {...control} />}
    </Column>
  );
}

interface SwitchControlProps extends SearchControl {
  filter: SwitchFilter | PaceFilter;
  disabled?: boolean;
}

function SwitchControl({ filter: { option, hint }, disabled, search, onChange }: SwitchControlProps) {
  const wording = useWording();
  return (
    <View style={styles.switch}>
      <SwitchRow
        bold
        label={option.label(wording)}
        detail={hint?.(wording)}
        checked={option.isOn(search)}
        disabled={disabled}
        onChange={() => onChange(option.toggle(search))}
      />
    </View>
  );
}

function ownPace(): RememberedPace {
  const { paceSecPerKm, startDelayMin } = usePreferences.getState();
  return { paceSecPerKm, startDelayMin };
}

/** The pace of whoever shared this search, which is never taken for the runner's own. */
const sharedPaceIn = ({ pace, startDelay, myPace }: Criteria): RememberedPace | undefined =>
  pace && !myPace ? { paceSecPerKm: Number(pace), startDelayMin: Number(startDelay ?? 0) } : undefined;

/** Typing a pace turns the filter on and remembers it. One that is refused leaves the earlier one remembered. */
function PaceControl({ filter, search, onChange }: SearchControl & { filter: PaceFilter }) {
  const hasPace = usePreferences(({ paceSecPerKm }) => paceSecPerKm !== null);
  const [earlier] = useState(ownPace);
  const [shared, setShared] = useState(() => sharedPaceIn(search));

  function type(runner: Runner | null) {
    if (!runner) {
      setPreferences(earlier);
      onChange(without(filter.params));
    } else if (shared) onChange({ pace: String(runner.paceSec), startDelay: String(runner.startDelayMin) });
    else {
      rememberRunner(runner);
      onChange(AT_MY_PACE);
    }
  }

  function toggle(changes: Criteria) {
    setShared(undefined);
    onChange(changes);
  }

  return (
    <Column>
      <SwitchControl
        filter={filter}
        search={search}
        onChange={toggle}
        disabled={!hasPace && !filter.option.isOn(search)}
      />
      <PaceFields
        key={shared ? 'shared' : 'own'}
        initial={shared ?? earlier}
        asksStartDelay={filter.asksStartDelay}
        onChange={type}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ switch: { marginVertical: -SPACE.sm } });
