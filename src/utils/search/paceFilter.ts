import { SEARCH_LIMITS } from '@domain/searchLimits';
import { filterTitle, without, type Criteria, type PaceFilter } from './filter';
import { readNumber } from './scales';

/** Marks the pace as the runner's own, so that the search follows it when it changes. */
export const AT_MY_PACE: Criteria = { myPace: 'true' };

const PARAMS = ['pace', 'startDelay', 'myPace'];

export function paceFilter(name: 'canFinish' | 'myPace'): PaceFilter {
  const asksStartDelay = name === 'canFinish';
  const isOn = ({ pace }: Criteria) => pace !== undefined;
  return {
    control: 'pace',
    name,
    hint: ({ t }) => t(`search.hint.${name}`),
    params: PARAMS,
    asksStartDelay,
    option: {
      label: filterTitle(name),
      isOn,
      toggle: (criteria) => (isOn(criteria) ? without(PARAMS) : AT_MY_PACE),
    },
    read(given, { paceSecPerKm, startDelayMin }) {
      const isMine = given.myPace === AT_MY_PACE.myPace && paceSecPerKm !== null;
      const pace = readNumber(isMine ? String(paceSecPerKm) : given.pace, 'whole', SEARCH_LIMITS.paceSec);
      const delay = readNumber(
        isMine ? String(startDelayMin) : given.startDelay,
        'whole',
        SEARCH_LIMITS.startDelayMin,
      );
      if (pace === undefined) return {};
      return {
        pace,
        startDelay: asksStartDelay && delay !== '0' ? delay : undefined,
        ...(isMine && AT_MY_PACE),
      };
    },
    resolve: () => ({ myPace: undefined }),
    chips(criteria, { t, format }) {
      if (!isOn(criteria)) return [];
      const pace = format.pace(Number(criteria.pace));
      const delay = criteria.startDelay && t('search.withDelay', { minutes: criteria.startDelay });
      const label = format.joined(t(asksStartDelay ? 'search.finishAt' : 'search.paceOf', { pace }), delay);
      return [{ label, removal: without(PARAMS) }];
    },
  };
}
