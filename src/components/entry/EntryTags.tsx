import type { Entry } from '@domain/schemas/entry';
import { useEntryStage } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import type { Tone } from '@/theme';
import type { EntryStage } from '@/utils/entryStage';
import { SampleTag, StatusTag } from '../common';

const STAGE_LOOKS = {
  applied: ['info', 'common.entryStatus.applied'],
  won: ['warning', 'entry.stage.won'],
  not_selected: ['neutral', 'common.entryStatus.not_selected'],
  waitlisted: ['info', 'common.entryStatus.waitlisted'],
  waiting_ended: ['neutral', 'entry.stage.waiting_ended'],
  offered: ['brand', 'common.entryStatus.offered'],
  offer_lapsed: ['neutral', 'entry.stage.offer_lapsed'],
  pending_payment: ['warning', 'common.entryStatus.pending_payment'],
  expired: ['error', 'common.entryStatus.expired'],
  paid: ['success', 'common.entryStatus.paid'],
  released: ['info', 'entry.stage.released'],
  handed_on: ['neutral', 'entry.stage.handed_on'],
  cancelled: ['neutral', 'common.entryStatus.cancelled'],
  called_off: ['neutral', 'entry.stage.called_off'],
} as const satisfies Record<EntryStage, [Tone, string]>;

export function EntryStatusTag({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const stage = useEntryStage(entry);
  const [tone, text] = STAGE_LOOKS[stage];
  return <StatusTag tone={tone} label={t(stage === 'paid' && entry.eventId ? 'entry.confirmed' : text)} />;
}

/** Put it in a wrapping `Inline`. */
export function EntryTags({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const { kind, disruption, isSample } = entry.listing;
  return (
    <>
      {disruption !== 'cancelled' && <EntryStatusTag entry={entry} />}
      {disruption && (
        <StatusTag tone="error" icon="alert-circle" label={t(`entry.disrupted.${disruption}`)} />
      )}
      {kind === 'event' && <StatusTag tone="info" label={t('common.pickTarget.event')} />}
      {isSample && <SampleTag />}
    </>
  );
}
