// A filter is described once. The sheet, the chips, the link, saved searches and the help on an empty result all
// come from the description.
import type { Language } from '@domain/vocabulary';
import type { TFunction } from 'i18next';
import type { Formats } from '@/i18n/formats';
import type { searchTexts } from '@/i18n/texts/search';

/** Parameters as they stand in a link. Laid over others, an undefined one takes that parameter away. */
export type Criteria = Record<string, string | undefined>;

export interface Wording {
  t: TFunction;
  format: Formats;
  language: Language;
  today: string;
}

export type Worded = (wording: Wording) => string;

export interface RememberedPace {
  paceSecPerKm: number | null;
  startDelayMin: number;
}

/** What one tap turns on or off. */
export interface FilterOption {
  label: Worded;
  isOn(criteria: Criteria): boolean;
  toggle(criteria: Criteria): Criteria;
}

export interface ActiveChip {
  label: string;
  removal: Criteria;
}

export type FilterName = keyof typeof searchTexts.filter;

interface FilterBase {
  name: FilterName;
  hint?: Worded;
  params: readonly string[];
  /** Its own part of some parameters, without anything that the API would refuse. */
  read(given: Criteria, mine: RememberedPace): Criteria;
  chips(criteria: Criteria, wording: Wording): ActiveChip[];
  /** The API's parameters, where they differ from the link's. */
  resolve?(criteria: Criteria, today: string): Criteria;
  /** Why nothing can be searched for as it stands. */
  problem?(criteria: Criteria, wording: Wording): string | undefined;
}

export interface ChoiceFilter extends FilterBase {
  control: 'choices';
  options: FilterOption[];
}

export interface SwitchFilter extends FilterBase {
  control: 'switch';
  option: FilterOption;
}

export interface AreaFilter extends FilterBase {
  control: 'area';
}

export interface TagFilter extends FilterBase {
  control: 'tags';
}

export interface NearFilter extends FilterBase {
  control: 'near';
  usualKm: number;
  radii: FilterOption[];
}

export interface PaceFilter extends FilterBase {
  control: 'pace';
  option: FilterOption;
  asksStartDelay: boolean;
}

export type BoundParam = keyof typeof searchTexts.field;

/** How the ends of a range are typed and shown. */
export type Scale = { show(value: string, wording: Wording): string } & (
  | { input: 'date' | 'time' }
  | { input: 'whole' | 'decimal'; limits: readonly [number, number]; unit?: Worded }
);

export interface RangeFilter extends FilterBase {
  control: 'range';
  options: FilterOption[];
  /** Further choices, which depend on the day. */
  optionsOn?(today: string): FilterOption[];
  scale: Scale;
  /** The ends that can be typed. */
  fields: BoundParam[];
}

export type Filter =
  ChoiceFilter | SwitchFilter | AreaFilter | TagFilter | NearFilter | PaceFilter | RangeFilter;

export const without = (params: readonly string[]): Criteria =>
  Object.fromEntries(params.map((param) => [param, undefined]));

export const isSet = ({ params }: Filter, criteria: Criteria): boolean =>
  params.some((param) => criteria[param] !== undefined);

export const filterTitle =
  (name: FilterName): Worded =>
  ({ t }) =>
    t(`search.filter.${name}`);

/** Gives a filter's parameters exactly these values, and so turns its other options off. */
export function exclusiveOption(params: readonly string[], values: Criteria, label: Worded): FilterOption {
  const isOn = (criteria: Criteria) => params.every((param) => criteria[param] === values[param]);
  return { label, isOn, toggle: (criteria) => ({ ...without(params), ...(isOn(criteria) ? {} : values) }) };
}

export const chipsOfOptions = (options: FilterOption[], criteria: Criteria, wording: Wording): ActiveChip[] =>
  options
    .filter((option) => option.isOn(criteria))
    .map((option) => ({ label: option.label(wording), removal: option.toggle(criteria) }));
