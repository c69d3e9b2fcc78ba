import type { Entry } from '@domain/schemas/entry';
import type { EntryStatus } from '@domain/vocabulary';
import { useEntryStatus } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import type { Tone } from '@/theme';
import { SampleTag, StatusTag } from '../common';

const ENTRY_TONES: Record<EntryStatus, Tone> = {
  pending_payment: 'warning',
  paid: 'success',
  cancelled: 'neutral',
  expired: 'error',
  applied: 'neutral',
  not_selected: 'neutral',
  waitlisted: 'neutral',
  offered: 'warning',
};

export function EntryStatusTag({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const status = useEntryStatus(entry);
  const label = status === 'paid' && entry.eventId ? t('entry.confirmed') : t(`common.entryStatus.${status}`);
  return <StatusTag tone={ENTRY_TONES[status]} label={label} />;
}

/** Put it in a wrapping `Inline`. */
export function EntryTags({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const { kind, disruption, isSample } = entry.listing;
  return (
    <>
      <EntryStatusTag entry={entry} />
      {disruption && (
        <StatusTag tone="error" icon="alert-circle" label={t(`entry.disrupted.${disruption}`)} />
      )}
      {kind === 'event' && <StatusTag tone="info" label={t('common.pickTarget.event')} />}
      {isSample && <SampleTag />}
    </>
  );
}
