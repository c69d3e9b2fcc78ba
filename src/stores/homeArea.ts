import { useMemo } from 'react';
import { JAPAN_REGIONS } from '@domain/prefectures';
import type { HomeArea } from '@/utils/feedSections';
import { isFlag } from '@/utils/shapes';
import { definePersonalStore } from './personalStore';
import { usePreferences } from './preferences';

const useNarrowing = definePersonalStore({ isNarrowed: false }, 'homeNarrowing', { isNarrowed: isFlag });

export const narrowHome = (isNarrowed: boolean): void => useNarrowing.setState({ isNarrowed });

export const regionsWithKeys = (keys: readonly string[]) =>
  JAPAN_REGIONS.filter(({ key }) => keys.includes(key));

export const prefecturesIn = (keys: readonly string[]): number[] =>
  regionsWithKeys(keys).flatMap(({ prefectureCodes }) => prefectureCodes);

export function useHomeArea(): HomeArea {
  const keys = usePreferences(({ homeRegions }) => homeRegions);
  const { isNarrowed } = useNarrowing();
  return useMemo(() => {
    const prefectureCodes = prefecturesIn(keys);
    return { prefectureCodes, isNarrowed: isNarrowed && prefectureCodes.length > 0 };
  }, [keys, isNarrowed]);
}
