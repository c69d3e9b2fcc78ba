import { holdsPlace } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { useClock } from '@/hooks/useClock';
import { useEntryStatus } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { awaitsPayment } from '@/utils/entryTarget';
import { AppText, Column, Grow, IconDisc, Inline, Panel } from '../common';
import { EntryStatusTag } from './EntryTags';

/** The card that leads an entry: its status as of now, and the figure that matters in it. */
export function EntryStanding({ entry, justEntered }: { entry: Entry; justEntered?: boolean }) {
  const { t } = useTexts();
  const format = useFormats();
  const status = useEntryStatus(entry);
  const { listing, paymentDeadline, bibNumber } = entry;
  const fee = format.yen(entry.feeYen);
  const due = useClock((now) =>
    paymentDeadline && awaitsPayment(entry, now)
      ? { when: format.moment(paymentDeadline, now), left: format.timeLeft(paymentDeadline, now) }
      : null,
  );
  const leads: Partial<Record<Entry['status'], string>> = {
    pending_payment: t('entry.payLead'),
    paid: entry.paysAtVenue ? t('entry.atVenue', { fee }) : t('entry.paidLead'),
    expired: t('entry.expiredLead'),
    cancelled: t('entry.cancelledLead'),
  };
  const isCalledOff = listing.disruption === 'cancelled' && holdsPlace(status);

  return (
    <Column gap="lg">
      {justEntered && holdsPlace(status) && (
        <Inline gap="md" aria-live="polite">
          <IconDisc name="checkmark" tone="success" size={44} />
          <Grow>
            <AppText role="heading" variant="figure">
              {t(`entry.${listing.kind}.received`)}
            </AppText>
          </Grow>
        </Inline>
      )}
      <Panel ink gap="sm">
        <Inline wrap spread>
          <EntryStatusTag entry={entry} />
          {due && (
            <AppText variant="smallBold" color="brand">
              {due.left}
            </AppText>
          )}
        </Inline>
        {due && (
          <Column gap="xs">
            <AppText variant="hero" color="onInk">
              {fee}
            </AppText>
            <AppText variant="bodyBold" color="onInk">
              {t('entry.payByLine', { when: due.when })}
            </AppText>
          </Column>
        )}
        {status === 'paid' && !!bibNumber && (
          <Inline accessible wrap style={{ alignItems: 'baseline' }}>
            <AppText variant="smallBold" color="onInkSecond">
              {t('entry.bib')}
            </AppText>
            <AppText variant="hero" color="onInk">
              {bibNumber}
            </AppText>
          </Inline>
        )}
        <AppText variant="small" color="onInkSecond">
          {isCalledOff ? t('entry.calledOffLead') : leads[status]}
        </AppText>
      </Panel>
    </Column>
  );
}
