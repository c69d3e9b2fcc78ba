import { DATE_PRESETS, type DatePreset } from '@domain/datePresets';
import {
  chipsOfOptions,
  exclusiveOption,
  filterTitle,
  without,
  type BoundParam,
  type Criteria,
  type FilterName,
  type RangeFilter,
  type Scale,
  type Worded,
  type Wording,
} from './filter';
import { comingMonths, monthOption, monthsIn } from './months';
import { readOnScale, SCALES } from './scales';

interface Range {
  name: FilterName;
  scale: Scale;
  from?: BoundParam;
  to?: BoundParam;
  /** The usual choices. A label is needed only where the ends would not say it well. */
  presets: { values: Criteria; label?: Worded }[];
  presetsOnly?: boolean;
  /** Its chip names the filter, since the ends alone could mean something else. */
  titled?: boolean;
}

export function rangeFilter({ name, scale, from, to, presets, presetsOnly, titled }: Range): RangeFilter {
  const params = [from, to].filter((param) => param !== undefined);
  const isAmount = 'limits' in scale;
  const endsOf = (criteria: Criteria) => [from && criteria[from], to && criteria[to]];
  const shownEnds = (criteria: Criteria, wording: Wording) =>
    endsOf(criteria).map((end) => (end === undefined ? '' : scale.show(end, wording)));

  function describe(criteria: Criteria, wording: Wording): string {
    const { t, format } = wording;
    const [low = '', high = ''] = shownEnds(criteria, wording);
    if (low && high) return format.range(low, high);
    if (low) return t(isAmount ? 'search.atLeast' : 'search.since', { value: low });
    return t(isAmount ? 'search.atMost' : 'search.until', { value: high });
  }

  const options = presets.map(({ values, label }) =>
    exclusiveOption(params, values, label ?? ((wording) => describe(values, wording))),
  );

  return {
    control: 'range',
    name,
    params,
    scale,
    options,
    fields: presetsOnly ? [] : params,
    read: (given) => Object.fromEntries(params.map((param) => [param, readOnScale(scale, given[param])])),
    chips(criteria, wording) {
      if (endsOf(criteria).every((end) => end === undefined)) return [];
      const value =
        options.find((option) => option.isOn(criteria))?.label(wording) ?? describe(criteria, wording);
      const label = titled ? wording.t('search.titled', { title: filterTitle(name)(wording), value }) : value;
      return [{ label, removal: without(params) }];
    },
    problem(criteria, wording) {
      const [low, high] = endsOf(criteria);
      if (low === undefined || high === undefined) return undefined;
      if (isAmount ? Number(low) <= Number(high) : low <= high) return undefined;
      const [shownLow = '', shownHigh = ''] = shownEnds(criteria, wording);
      return wording.t(`search.reversed.${isAmount ? 'amount' : 'period'}`, {
        from: shownLow,
        to: shownHigh,
      });
    },
  };
}

const DATE_RANGE = rangeFilter({
  name: 'dates',
  scale: SCALES.date,
  from: 'dateFrom',
  to: 'dateTo',
  presets: [],
});
const DATE_PARAMS = ['when', 'month', ...DATE_RANGE.params];
const ALL_PRESETS = Object.keys(DATE_PRESETS) as DatePreset[];

const presetOf = ({ when }: Criteria) => ALL_PRESETS.find((preset) => preset === when);

export const datePresetOption = (preset: DatePreset) =>
  exclusiveOption(DATE_PARAMS, { when: preset }, ({ t }) => t(`search.when.${preset}`));

export const singleDay = (date: string | undefined): Criteria => ({
  when: undefined,
  month: undefined,
  dateFrom: date,
  dateTo: date,
});

/** A preset is kept by its name, so that a saved "this weekend" is still this weekend a month later. */
export const datesFilter = (offered: DatePreset[]): RangeFilter => ({
  ...DATE_RANGE,
  params: DATE_PARAMS,
  options: offered.map(datePresetOption),
  optionsOn: (today) => comingMonths(today).map(monthOption),
  read(given, mine) {
    if (presetOf(given)) return { when: given.when };
    const days = DATE_RANGE.read(given, mine);
    return (days.dateFrom ?? days.dateTo) ? days : { month: monthsIn(given).join() };
  },
  chips: (criteria, wording) => [
    ...chipsOfOptions(
      [...ALL_PRESETS.map(datePresetOption), ...monthsIn(criteria).map(monthOption)],
      criteria,
      wording,
    ),
    ...DATE_RANGE.chips(criteria, wording),
  ],
  resolve(criteria, today) {
    const preset = presetOf(criteria);
    return preset ? { when: undefined, ...DATE_PRESETS[preset](today) } : {};
  },
});
