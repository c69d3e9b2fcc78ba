import type { Language } from '@domain/vocabulary';
import { deviceLanguage } from '@/i18n';
import { defineStore } from './defineStore';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  paceSecPerKm: number | null;
  /** How long after the gun the runner expects to cross the start line. */
  startDelayMin: number;
  /** Keys of JAPAN_REGIONS. */
  homeRegions: string[];
}

export const usePreferences = defineStore<Preferences>(
  { language: null, paceSecPerKm: null, startDelayMin: 0, homeRegions: [] },
  'device/preferences',
);

export const setPreferences = (changes: Partial<Preferences>) => usePreferences.setState(changes);

export const preferredLanguage = (): Language => usePreferences.getState().language ?? deviceLanguage();
