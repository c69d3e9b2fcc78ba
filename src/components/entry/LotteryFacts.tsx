import { useState } from 'react';
import type { Entry } from '@domain/schemas/entry';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { FactRow, LinkRow, RowGroup, TitledSection } from '../common';
import { DrawSheet } from './DrawSheet';

/** Nothing for an entry that was in no draw. */
export function LotteryFacts({
  entry: { roundId, round, applicationNumber, odds, status, wantsToWait },
}: {
  entry: Entry;
}) {
  const { t } = useTexts();
  const format = useFormats();
  const [isOpen, setOpen] = useState(false);
  if (roundId === null || round?.method !== 'lottery' || applicationNumber === null) return null;
  return (
    <TitledSection title={t('race.rounds.method.lottery')}>
      <RowGroup>
        <FactRow label={t('entry.draw.number')} value={String(applicationNumber)} />
        {odds && odds.places !== null && (
          <FactRow
            label={t('entry.lottery.soFar')}
            value={t('entry.lottery.counts', {
              applied: format.number(odds.applied),
              places: format.number(odds.places),
            })}
          />
        )}
        {status === 'applied' && wantsToWait && (
          <FactRow label={t('entry.lottery.ifNotDrawn')} value={t('entry.lottery.willWait')} />
        )}
        <LinkRow icon="shield-checkmark" label={t('entry.draw.title')} onPress={() => setOpen(true)} />
      </RowGroup>
      <DrawSheet
        roundId={roundId}
        applicationNumber={applicationNumber}
        visible={isOpen}
        onClose={() => setOpen(false)}
      />
    </TitledSection>
  );
}
