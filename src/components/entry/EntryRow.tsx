import { awaitsPayment } from '@/utils/entryTarget';
import type { Entry } from '@domain/schemas/entry';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { DateBlock, IconLine, ListingRow } from '../common';
import { EntryTags } from './EntryTags';

export function EntryRow({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const format = useFormats();
  const { listing, paymentDeadline, refundDueYen } = entry;
  const payBy = useClock(
    (now) => paymentDeadline && awaitsPayment(entry, now) && format.moment(paymentDeadline, now),
    [paymentDeadline],
  );
  const what = format.joined(listing.distanceLabel, listing.startTime);
  return (
    <ListingRow
      leading={<DateBlock date={listing.date} />}
      tags={<EntryTags entry={entry} />}
      title={format.name(listing)}
      onPress={() => openScreen('Entry', { id: entry.id })}
    >
      {!!what && <IconLine icon={listing.kind === 'race' ? 'flag-outline' : 'time-outline'}>{what}</IconLine>}
      <IconLine icon="location-outline">{format.place(listing)}</IconLine>
      {!!payBy && (
        <IconLine icon="card-outline" urgent>
          {t('entry.payByLine', { when: payBy })}
        </IconLine>
      )}
      {refundDueYen > 0 && (
        <IconLine icon="cash-outline" urgent>
          {t('entry.refundDue', { amount: format.yen(refundDueYen) })}
        </IconLine>
      )}
    </ListingRow>
  );
}
