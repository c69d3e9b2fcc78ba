import { LANGUAGES, type Language } from '@domain/vocabulary';
import { deviceLanguage } from '@/i18n';
import { among, isAmount, isText } from '@/utils/shapes';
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
  { language: among(LANGUAGES), paceSecPerKm: isAmount, startDelayMin: isAmount, homeRegions: isText },
);

export const setPreferences = (changes: Partial<Preferences>) => usePreferences.setState(changes);

export const preferredLanguage = (): Language => usePreferences.getState().language ?? deviceLanguage();
