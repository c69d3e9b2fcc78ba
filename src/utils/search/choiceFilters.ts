import { JAPAN_REGIONS, PREFECTURES, type JapanRegion } from '@domain/prefectures';
import {
  chipsOfOptions,
  exclusiveOption,
  filterTitle,
  type AreaFilter,
  type ChoiceFilter,
  type Criteria,
  type FilterName,
  type FilterOption,
  type SwitchFilter,
  type TagFilter,
  type Worded,
  type Wording,
} from './filter';
import { tidyKeyword } from './keyword';

/** A parameter of the form `a,b`. It is kept in the order of `all`, so that one search has one link. */
function listParam(param: string, all: readonly string[]) {
  const listed = (criteria: Criteria) => criteria[param]?.split(',') ?? [];
  const listOf = (isListed: (value: string) => boolean) => ({
    [param]: all.filter(isListed).join() || undefined,
  });

  function option(values: readonly string[], label: Worded): FilterOption {
    const isOn = (criteria: Criteria) => values.every((value) => listed(criteria).includes(value));
    const toggle = (criteria: Criteria) =>
      listOf((value) => (values.includes(value) ? !isOn(criteria) : listed(criteria).includes(value)));
    return { label, isOn, toggle };
  }

  return { option, read: (given: Criteria) => listOf((value) => listed(given).includes(value)) };
}

interface Choices<Value> {
  name: FilterName;
  /** The name, unless given. */
  param?: string;
  values: readonly Value[];
  label: (value: Value, wording: Wording) => string;
  hint?: Worded;
}

function choiceFilter<Value extends string>(
  { name, param = name, values, label, hint }: Choices<Value>,
  read: ChoiceFilter['read'],
  optionOf: (value: Value, label: Worded) => FilterOption,
): ChoiceFilter & { option(value: Value): FilterOption } {
  const option = (value: Value) => optionOf(value, (wording) => label(value, wording));
  const options = values.map(option);
  const chips: ChoiceFilter['chips'] = (criteria, wording) => chipsOfOptions(options, criteria, wording);
  return { control: 'choices', name, hint, params: [param], read, chips, options, option };
}

export function severalOf<Value extends string>(choices: Choices<Value>) {
  const { read, option } = listParam(choices.param ?? choices.name, choices.values);
  return choiceFilter(choices, read, (value, label) => option([value], label));
}

export function oneOf<Value extends string>(choices: Choices<Value>) {
  const { name, param = name, values } = choices;
  return choiceFilter(
    choices,
    (given) => ({ [param]: values.find((value) => value === given[param]) }),
    (value, label) => exclusiveOption([param], { [param]: value }, label),
  );
}

export function switchFilter(name: FilterName, hint?: Worded): SwitchFilter {
  const option = exclusiveOption([name], { [name]: 'true' }, filterTitle(name));
  return {
    control: 'switch',
    name,
    hint,
    params: [name],
    option,
    read: (given) => (option.isOn(given) ? { [name]: 'true' } : {}),
    chips: (criteria, wording) => chipsOfOptions([option], criteria, wording),
  };
}

const prefectureList = listParam(
  'prefecture',
  PREFECTURES.map(({ code }) => String(code)),
);

export const regionOption = (region: JapanRegion): FilterOption =>
  prefectureList.option(region.prefectureCodes.map(String), ({ language }) => region[language]);

export const prefectureOptions = (region: JapanRegion): FilterOption[] =>
  region.prefectureCodes.map((code) =>
    prefectureList.option([String(code)], ({ format }) => format.prefecture(code)),
  );

export const AREA_FILTER: AreaFilter = {
  control: 'area',
  name: 'area',
  params: ['prefecture'],
  read: prefectureList.read,
  // A whole region is one chip.
  chips: (criteria, wording) =>
    JAPAN_REGIONS.flatMap((region) => {
      const whole = regionOption(region);
      return chipsOfOptions(whole.isOn(criteria) ? [whole] : prefectureOptions(region), criteria, wording);
    }),
};

const MAX_TAGS = 20;

export const tagsIn = ({ tag = '' }: Criteria): string[] =>
  [...new Set(tag.split(',').map(tidyKeyword))].filter(Boolean).sort().slice(0, MAX_TAGS);

export const tagOption = (tag: string): FilterOption => ({
  label: () => tag,
  isOn: (criteria) => tagsIn(criteria).includes(tag),
  toggle: (criteria) =>
    listParam('tag', [...new Set([...tagsIn(criteria), tag])])
      .option([tag], () => tag)
      .toggle(criteria),
});

export const TAG_FILTER: TagFilter = {
  control: 'tags',
  name: 'tag',
  params: ['tag'],
  read: (given) => ({ tag: tagsIn(given).join() }),
  chips: (criteria, wording) => chipsOfOptions(tagsIn(criteria).map(tagOption), criteria, wording),
};
