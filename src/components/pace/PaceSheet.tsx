import type { Runner } from '@domain/finishing';
import { useState } from 'react';
import { useTexts } from '@/i18n';
import { usePreferences } from '@/stores/preferences';
import { PillButton, Sheet } from '../common';
import { PaceFields, rememberRunner } from './PaceFields';

interface PaceSheetProps {
  onClose: () => void;
  /** The start delay matters only to races. */
  asksStartDelay?: boolean;
}

/** Sets the one pace that races, events and courses share. */
export function PaceSheet({ visible, ...sheet }: PaceSheetProps & { visible: boolean }) {
  return visible ? <OpenPaceSheet {...sheet} /> : null;
}

function OpenPaceSheet({ onClose, asksStartDelay = false }: PaceSheetProps) {
  const { t } = useTexts();
  const { paceSecPerKm, startDelayMin } = usePreferences();
  const [runner, setRunner] = useState<Runner | null>(
    paceSecPerKm === null ? null : { paceSec: paceSecPerKm, startDelayMin },
  );

  function save() {
    if (runner) rememberRunner(runner);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('search.pace.title')}
      onClose={onClose}
      footer={<PillButton label={t('common.save')} disabled={!runner} onPress={save} />}
    >
      <PaceFields
        initial={{ paceSecPerKm, startDelayMin }}
        asksStartDelay={asksStartDelay}
        onChange={setRunner}
      />
    </Sheet>
  );
}
