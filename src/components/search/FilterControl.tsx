import type { Runner } from '@domain/finishing';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useSearch';
import { usePreferences } from '@/stores/preferences';
import { SPACE } from '@/theme';
import { filterTitle, without, type Filter, type PaceFilter, type SwitchFilter } from '@/utils/search/filter';
import { AT_MY_PACE } from '@/utils/search/paceFilter';
import { AppText, Column, SwitchRow } from '../common';
import { PaceFields, rememberRunner } from '../pace/PaceFields';
import { AreaControl } from './AreaControl';
import { OptionChips, type SearchControl } from './OptionChips';
import { RangeControl } from './RangeControl';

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

/** Typing a pace remembers it and turns the filter on. */
function PaceControl({ filter, search, onChange }: SearchControl & { filter: PaceFilter }) {
  const hasPace = usePreferences(({ paceSecPerKm }) => paceSecPerKm !== null);

  function type(runner: Runner | null) {
    if (runner) rememberRunner(runner);
    onChange(runner ? AT_MY_PACE : without(filter.params));
  }

  return (
    <Column>
      <SwitchControl
        filter={filter}
        search={search}
        onChange={onChange}
        disabled={!hasPace && !filter.option.isOn(search)}
      />
      <PaceFields asksStartDelay={filter.asksStartDelay} onChange={type} />
    </Column>
  );
}

const styles = StyleSheet.create({ switch: { marginVertical: -SPACE.sm } });
