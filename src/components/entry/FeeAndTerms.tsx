import { paymentDeadlineFor } from '@domain/entryRules';
import { epochMs } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import type { FormSectionProps } from '@/hooks/useEntryForm';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import type { EntryOffer } from '@/utils/entryOffer';
import { AppText, CheckRow, FactRow, FieldError, Panel, RowGroup, TitledSection } from '../common';
import { FieldAnchor } from './FieldAnchor';

/** What the runner is about to agree to. */
export function FeeAndTerms({ offer, form, errors }: FormSectionProps & { offer: EntryOffer }) {
  const { t } = useTexts();
  const format = useFormats();
  const { feeYen, request, change } = form;
  const paysInAdvance = feeYen !== 0 && !offer.paysAtVenue;
  // Before the opening, it is the deadline of an entry made as entry opens.
  const deadline = useClock((now) =>
    paymentDeadlineFor(offer.listing, Math.max(now, epochMs(offer.opensAt ?? now))),
  );

  return (
    <>
      <TitledSection title={t('entry.form.payment')}>
        <RowGroup>
          <FactRow
            label={t('common.fact.fee')}
            value={feeYen === null ? t('entry.form.feeByDistance') : format.yen(feeYen)}
            muted={feeYen === null}
          />
          {paysInAdvance && <FactRow label={t('entry.payBy')} value={format.dateTime(deadline)} />}
        </RowGroup>
        <AppText variant="small" color="textSecond">
          {[
            t(paysInAdvance ? 'entry.form.deadlineRule' : 'entry.form.confirmedAtOnce'),
            ...(offer.paysAtVenue && feeYen ? [t('entry.atVenue', { fee: format.yen(feeYen) })] : []),
            t(`entry.${offer.listing.kind}.cancelLimit`),
          ].join('\n')}
        </AppText>
      </TitledSection>
      <TitledSection title={t('entry.form.terms')}>
        <Panel>
          <AppText variant="small" selectable>
            {offer.terms}
          </AppText>
        </Panel>
        <FieldAnchor path="agreedToTerms">
          <CheckRow
            label={t('entry.form.agree')}
            checked={!!request.agreedToTerms}
            onChange={(agreed) => change({ agreedTerms: agreed ? offer.terms : undefined })}
          />
          <FieldError message={errors.agreedToTerms} />
        </FieldAnchor>
      </TitledSection>
    </>
  );
}
