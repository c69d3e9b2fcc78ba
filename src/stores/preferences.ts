import { LANGUAGES, type Language } from '@domain/vocabulary';
import { deviceLanguage } from '@/i18n';
import { among, isAmount, isText } from '@/utils/shapes';
import { defineStore } from './defineStore';
import { definePersonalStore } from './personalStore';

interface Preferences {
  paceSecPerKm: number | null;
  /** How long after the gun the runner expects to cross the start line. */
  startDelayMin: number;
  /** Keys of JAPAN_REGIONS. */
  homeRegions: string[];
}

export const usePreferences = definePersonalStore<Preferences>(
  { paceSecPerKm: null, startDelayMin: 0, homeRegions: [] },
  'preferences',
  { paceSecPerKm: isAmount, startDelayMin: isAmount, homeRegions: isText },
);

export const setPreferences = (changes: Partial<Preferences>) => usePreferences.setState(changes);

/** The device's, so that it outlasts a sign-out. Null follows the system. */
export const useChosenLanguage = defineStore<{ language: Language | null }>(
  { language: null },
  'device/language',
  {
    language: among(LANGUAGES),
  },
);

export const chooseLanguage = (language: Language) => useChosenLanguage.setState({ language });

export const preferredLanguage = (): Language => useChosenLanguage.getState().language ?? deviceLanguage();
