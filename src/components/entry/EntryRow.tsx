import type { Entry } from '@domain/schemas/entry';
import { useClock } from '@/hooks/useClock';
import { useEntryWarnings } from '@/hooks/useEntryWarnings';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { stageOf } from '@/utils/entryStage';
import { planOf } from '@/utils/entryWarnings';
import { DateBlock, IconLine, ListingRow, type IconName } from '../common';
import { EntryTags } from './EntryTags';

/** What the entry waits for. */
function NextStepLine({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const format = useFormats();
  const line = useClock(
    (now): { icon: IconName; text: string; urgent?: true } | null => {
      const by = (instant?: string | null) => ({
        when: instant ? format.moment(instant, now) : t('common.undecided'),
      });
      switch (stageOf(entry, now)) {
        case 'pending_payment':
        case 'won':
          return {
            icon: 'card-outline',
            text: t('entry.payByLine', by(entry.paymentDeadline)),
            urgent: true,
          };
        case 'offered':
          return {
            icon: 'alarm-outline',
            text: t('entry.offer.answerBy', by(entry.offerExpiresAt)),
            urgent: true,
          };
        case 'applied':
          return { icon: 'ticket-outline', text: t('race.rounds.result', by(entry.round?.resultAt)) };
        case 'waitlisted':
          return {
            icon: 'people-outline',
            text: t('entry.waiting.line', { position: entry.waitingPosition ?? 1 }),
          };
        default:
          return null;
      }
    },
    [entry.paymentDeadline, entry.offerExpiresAt],
  );
  return (
    line && (
      <IconLine icon={line.icon} urgent={line.urgent}>
        {line.text}
      </IconLine>
    )
  );
}

export function EntryRow({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const format = useFormats();
  const { listing, refundDueYen, participants } = entry;
  const warnings = useEntryWarnings((now) => planOf(entry, now));
  // A member can have several entries for one race, which only their runners tell apart.
  const companions = participants.flatMap(({ isMember, runner }) => (isMember ? [] : (runner?.name ?? [])));
  const what = format.joined(
    listing.distanceLabel,
    listing.startTime,
    entry.teamName ?? format.joined(...companions),
  );
  return (
    <ListingRow
      leading={<DateBlock date={listing.date} />}
      tags={<EntryTags entry={entry} />}
      title={format.name(listing)}
      onPress={() => openScreen('Entry', { id: entry.id })}
    >
      {!!what && <IconLine icon={listing.kind === 'race' ? 'flag-outline' : 'time-outline'}>{what}</IconLine>}
      <IconLine icon="location-outline">{format.place(listing)}</IconLine>
      <NextStepLine entry={entry} />
      {warnings.map(([kind]) => (
        <IconLine key={kind} icon="warning-outline">
          {t(`entry.warning.${kind}`)}
        </IconLine>
      ))}
      {refundDueYen > 0 && (
        <IconLine icon="cash-outline" urgent>
          {t('entry.refundDue', { amount: format.yen(refundDueYen) })}
        </IconLine>
      )}
    </ListingRow>
  );
}
