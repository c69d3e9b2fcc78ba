import { typedWholeNumber } from '@domain/figures';
import type { Runner } from '@domain/finishing';
import { isWithin, SEARCH_LIMITS } from '@domain/searchLimits';
import { useState } from 'react';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { setPreferences } from '@/stores/preferences';
import type { RememberedPace } from '@/utils/search/filter';
import { DurationField, TextField } from '../common';

interface PaceFieldsProps {
  asksStartDelay: boolean;
  /** What the fields begin with. */
  initial: RememberedPace;
  /** Null while the fields are empty or wrong. */
  onChange: (runner: Runner | null) => void;
}

interface Typed {
  paceSec: number | null;
  startDelayMin: number | null;
}

export const rememberRunner = ({ paceSec, startDelayMin }: Runner) =>
  setPreferences({ paceSecPerKm: paceSec, startDelayMin });

const isPace = (seconds: number | null): seconds is number =>
  seconds !== null && isWithin(seconds, SEARCH_LIMITS.paceSec);
const isDelay = (minutes: number | null): minutes is number =>
  minutes !== null && isWithin(minutes, SEARCH_LIMITS.startDelayMin);

export function PaceFields({ asksStartDelay, initial, onChange }: PaceFieldsProps) {
  const { t } = useTexts();
  const format = useFormats();
  const [typed, setTyped] = useState<Typed>({
    paceSec: initial.paceSecPerKm,
    startDelayMin: initial.startDelayMin,
  });

  function type(changes: Partial<Typed>) {
    const { paceSec, startDelayMin } = { ...typed, ...changes };
    setTyped({ paceSec, startDelayMin });
    onChange(isPace(paceSec) && isDelay(startDelayMin) ? { paceSec, startDelayMin } : null);
  }

  const [fastest, slowest] = SEARCH_LIMITS.paceSec;
  const [least, most] = SEARCH_LIMITS.startDelayMin;
  const paceError = t('search.pace.between', { least: format.pace(fastest), most: format.pace(slowest) });
  return (
    <>
      <DurationField
        units="m:ss"
        label={t('search.pace.perKm')}
        hint={t('search.pace.hint')}
        error={typed.paceSec === null || isPace(typed.paceSec) ? null : paceError}
        defaultValue={typed.paceSec}
        onChange={(paceSec) => type({ paceSec })}
      />
      {asksStartDelay && (
        <TextField
          label={t('search.pace.startDelay')}
          hint={t('search.pace.startDelayHint')}
          error={isDelay(typed.startDelayMin) ? null : t('search.numberBetween', { least, most })}
          unit={t('common.minutes')}
          inputMode="numeric"
          selectTextOnFocus
          defaultValue={String(typed.startDelayMin)}
          onChangeText={(text) => type({ startDelayMin: typedWholeNumber(text.trim() || '0') })}
        />
      )}
    </>
  );
}
