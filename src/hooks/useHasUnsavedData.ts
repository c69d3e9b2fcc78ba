import { useStore } from 'zustand';
import { unsavedRows } from '@/services/deviceStorage';

/** True while the device refuses something that the app means to keep, as when its storage is full. */
export const useHasUnsavedData = (): boolean => useStore(unsavedRows, ({ keys }) => keys.length > 0);
