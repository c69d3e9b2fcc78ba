import { useStore } from 'zustand';
import { network } from '@/services/network';

/** A hint only: never hold a request back because of it. */
export const useIsOnline = (): boolean => useStore(network, ({ isOnline }) => isOnline);
