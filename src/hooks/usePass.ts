import { useFocusEffect } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Person } from '@domain/form/participants';
import { unsavedRows } from '@/services/deviceStorage';
import { raiseBrightness } from '@/services/fullBrightness';
import { passQuery, passRowOf, type KeptPass } from '@/services/passes';
import { useApiQuery } from './useApiQuery';
import { useKnownEntries } from './useEntries';

export const usePass = (entryId: string) => useApiQuery(passQuery(entryId));

/** One participant's pass. */
export interface RunnerPass extends Omit<KeptPass, 'passes'> {
  participantId: string;
  /** Absent where the device does not have the entry. */
  person: Person | undefined;
}

/** An entry's passes, and then those of the member's other entries for the race, so that a family's are together. */
export function useRunnerPasses(first: KeptPass): RunnerPass[] {
  const entries = useKnownEntries();
  const raceId = entries.find(({ id }) => id === first.entryId)?.raceId;
  const others = useQueries({
    queries: entries
      .filter((entry) => entry.raceId === raceId && entry.hasPass && entry.id !== first.entryId)
      .map(({ id }) => passQuery(id, true)),
  });
  const people = entries.flatMap(({ participants }) => participants);
  return [first, ...others.flatMap(({ data }) => data ?? [])].flatMap(({ passes, ...shared }) =>
    passes.map((own) => ({ ...shared, ...own, person: people.find(({ id }) => id === own.participantId) })),
  );
}

/** The device would not take it, so it will not be there after a restart. */
export const useIsPassUnsaved = (entryId: string): boolean =>
  useStore(unsavedRows, ({ keys }) => keys.includes(passRowOf(entryId)));

/** Keeps the screen awake, and at full brightness for as long as it is in front. */
export function useScannableScreen(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFocusEffect(
    useCallback(() => {
      let restore: (() => void) | undefined = raiseBrightness();
      const subscription = AppState.addEventListener('change', (state) => {
        restore?.();
        restore = state === 'active' ? raiseBrightness() : undefined;
      });
      return () => {
        subscription.remove();
        restore?.();
      };
    }, []),
  );
}
