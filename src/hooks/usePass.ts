import { useFocusEffect } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { unsavedRows } from '@/services/deviceStorage';
import { raiseBrightness } from '@/services/fullBrightness';
import { passQuery, passRowOf } from '@/services/passes';
import { useApiQuery } from './useApiQuery';

export const usePass = (entryId: string) => useApiQuery(passQuery(entryId));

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
