import { paymentDeadlineFor } from '@domain/entryRules';
import { adultFee } from '@domain/fees';
import { totalOf } from '@domain/form/charges';
import { placesLeftIn } from '@domain/rounds';
import { epochMs } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import type { EntryForm } from '@/hooks/useEntryForm';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { applicantsPerPlace } from '@/utils/entryStage';
import { setEntry } from '@/utils/form/edits';
import { chargesOf, isLottery, listingOf } from '@/utils/form/requests';
import type { ShownEntry } from '@/utils/form/shownForm';
import { AppText, CheckRow, FactRow, NoticeBanner, RowGroup, TitledSection } from '../common';
import { RefundTerms } from '../money/RefundTerms';
import { AmountRow, ChargeRow } from './ChargeRows';

/** What the total still waits for, if anything. */
function unpricedBy({ rules, distance, round, filled }: ShownEntry) {
  if (!rules) return null;
  if (!distance) return 'distance';
  if (adultFee(distance, round) === null) return 'organiser';
  if (filled?.charges.length === 0) return 'runners';
  const hasFeesOfTheirOwn = rules.divisions.some(({ feeYen }) => feeYen !== null && feeYen !== rules.feeYen);
  return hasFeesOfTheirOwn && filled?.participants.some(({ divisionId }) => divisionId === null)
    ? 'division'
    : null;
}

function totalYenOf({ unmade, offer, setting }: EntryForm): number | null {
  if (!offer.race) return offer.feeYen;
  return unmade.some(unpricedBy)
    ? null
    : totalOf(unmade.flatMap((entry) => chargesOf(entry, setting.changed)));
}

/** One row for a plain fee; otherwise a row for each line, and their total. */
function useChargeRows(form: EntryForm) {
  const { t } = useTexts();
  const format = useFormats();
  const totalYen = totalYenOf(form);
  const lines = form.unmade.flatMap((entry) =>
    chargesOf(entry, form.setting.changed).map((line) => ({ line, entry })),
  );
  if (totalYen === null) {
    const waitsFor = form.unmade.map(unpricedBy).find(Boolean) ?? 'distance';
    return [<FactRow key="fee" muted label={t('common.fact.fee')} value={t(`form.feeBy.${waitsFor}`)} />];
  }
  if (lines.length < 2)
    return [<FactRow key="fee" label={t('common.fact.fee')} value={format.yen(totalYen)} />];
  return [
    ...lines.map(({ line, entry }, index) => (
      <ChargeRow key={index} line={line} distanceLabel={entry.distance?.label} participants={entry.runners} />
    )),
    <AmountRow key="total" isTotal label={t('form.total')} amount={format.yen(totalYen)} />,
  ];
}

const Note = ({ children }: { children: (string | false | null | undefined)[] }) => (
  <AppText variant="small" color="textSecond">
    {children.filter(Boolean).join('\n')}
  </AppText>
);

/** What entering costs, and what sending the form does and does not secure. */
export function FeeSection({ form }: { form: EntryForm }) {
  const { t } = useTexts();
  const format = useFormats();
  const { offer, unmade } = form;
  const { race, paysAtVenue } = offer;
  const rows = useChargeRows(form);
  const totalYen = totalYenOf(form);
  const lotteries = unmade.filter(isLottery);
  const firstCome = unmade.find((entry) => !isLottery(entry));
  const lacksRoom = ({ distance, round, filled }: ShownEntry) =>
    distance ? (placesLeftIn(round, distance) ?? Infinity) < (filled?.places || 1) : offer.isFull;
  const isFull = unmade.some((entry) => !isLottery(entry) && lacksRoom(entry));
  const paysInAdvance = totalYen !== 0 && !paysAtVenue;
  // Before the opening, it is the deadline of an entry made as entry opens.
  const deadline = useClock(
    (now) =>
      firstCome &&
      paymentDeadlineFor(
        listingOf(offer, firstCome),
        Math.max(now, epochMs(firstCome.round?.opensAt ?? now)),
        race?.daysToPay,
      ),
  );

  function drawFacts({ round, distance }: ShownEntry): [label: string, value: string][] {
    const labelOf = (label: string) => format.joined(unmade.length > 1 && distance?.label, label);
    const odds = round?.odds?.find(({ distanceId }) => distanceId === distance?.id);
    const ratio = odds && odds.applied > 0 && applicantsPerPlace(odds);
    const result = round?.resultAt ? format.dateTime(round.resultAt) : t('common.undecided');
    return [
      [labelOf(t('form.lottery.result')), result],
      ...(ratio ? [[labelOf(t('entry.lottery.odds')), ratio] satisfies [string, string]] : []),
    ];
  }

  return (
    <TitledSection title={t(firstCome ? 'entry.form.payment' : 'form.lottery.fee')}>
      <RowGroup>
        {rows}
        {deadline && paysInAdvance && !isFull && (
          <FactRow label={t('entry.payBy')} value={format.dateTime(deadline)} />
        )}
        {lotteries.flatMap(drawFacts).map(([label, value], index) => (
          <FactRow key={index} label={label} value={value} />
        ))}
      </RowGroup>
      <Note>
        {[
          lotteries.length > 0 && t('form.lottery.lead'),
          isFull && t(offer.hasWaitingList ? 'form.full.mayWait' : 'form.full.noWaiting'),
          firstCome && !isFull && t(paysInAdvance ? 'entry.form.deadlineRule' : 'entry.form.confirmedAtOnce'),
          paysAtVenue && !!totalYen && t('entry.atVenue', { fee: format.yen(totalYen) }),
          t(`entry.${offer.listing.kind}.cancelLimit`),
        ]}
      </Note>
      {firstCome && paysInAdvance && (
        <RefundTerms refundDeadline={race?.refundDeadline ?? null} yen={totalYen} />
      )}
      {offer.hasWaitingList &&
        lotteries.map((entry) => (
          <CheckRow
            key={entry.position}
            label={t('form.lottery.wait')}
            detail={format.joined(lotteries.length > 1 && entry.distance?.label, t('form.lottery.waitHint'))}
            checked={!!entry.drafted.wantsToWait}
            onChange={(wantsToWait) => form.edit(setEntry(entry, { wantsToWait }))}
          />
        ))}
    </TitledSection>
  );
}

/** What an entry costs once it is changed, beside what was agreed. */
export function ChangedFeeSection({ form }: { form: EntryForm }) {
  const { t } = useTexts();
  const format = useFormats();
  const rows = useChargeRows(form);
  const agreedYen = form.setting.changed?.feeYen ?? 0;
  const differenceYen = (totalYenOf(form) ?? agreedYen) - agreedYen;
  const amounts = { agreed: format.yen(agreedYen), difference: format.yen(Math.abs(differenceYen)) };
  const isPaid = form.setting.changed?.status === 'paid';
  return (
    <TitledSection title={t('common.fact.fee')}>
      <RowGroup>{rows}</RowGroup>
      {differenceYen !== 0 && (
        <NoticeBanner
          icon="cash"
          title={t(differenceYen > 0 ? 'form.change.dearer' : 'form.change.cheaper', amounts)}
          message={isPaid ? t(differenceYen > 0 ? 'form.change.owes' : 'form.change.isOwed') : null}
        />
      )}
    </TitledSection>
  );
}
