import { useState } from 'react';
import { useClock } from '@/hooks/useClock';
import { useKnownEntries } from '@/hooks/useEntries';
import { useNextDeadline } from '@/hooks/useNextDeadline';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import type { Tone } from '@/theme';
import { byUrgency, pinReason, type Pin, type PinReason } from '@/utils/pinnedEntries';
import { LinkRow, PillButton, RowGroup, type IconName } from '../common';

const SHOWN_AT_FIRST = 3;

const LOOKS: Record<PinReason, [IconName, Tone]> = {
  offered: ['sparkles', 'brand'],
  expired: ['time', 'error'],
  pay: ['card', 'warning'],
  payRest: ['card', 'warning'],
  account: ['cash', 'info'],
  calledOffAccount: ['alert-circle', 'error'],
  calledOffOwed: ['alert-circle', 'error'],
  calledOff: ['alert-circle', 'error'],
  moved: ['calendar', 'warning'],
};

function PinRow({ reason, entry }: Pin) {
  const { t } = useTexts();
  const format = useFormats();
  const [icon, tone] = LOOKS[reason];
  const until = (reason === 'pay' ? entry.paymentDeadline : entry.heldUntil) ?? entry.createdAt;
  const detail = t(`money.pinned.${reason}`, {
    when: format.dateTime(until),
    sum: format.yen(entry.dueYen || entry.refundDueYen),
    date: format.date(entry.listing.date),
  });
  return (
    <LinkRow
      icon={icon}
      tone={tone}
      label={format.name(entry.listing)}
      detail={detail}
      onPress={() => openScreen('Entry', { id: entry.id })}
    />
  );
}

/** Shows without the feed, and takes no room while there is nothing to say. */
export function PinnedEntries({ hasHero }: { hasHero: boolean }) {
  const { t } = useTexts();
  const entries = useKnownEntries();
  const next = useNextDeadline();
  const [showsAll, setShowsAll] = useState(false);
  const heroEntryId = hasHero && next && 'entry' in next ? next.entry.id : undefined;
  const reasons = useClock((now) => entries.map((entry) => pinReason(entry, now, entry.id === heroEntryId)));
  const pins = byUrgency(entries, reasons);
  if (pins.length === 0) return null;

  const shown = showsAll ? pins : pins.slice(0, SHOWN_AT_FIRST);
  const count = pins.length - shown.length;
  return (
    <RowGroup>
      {shown.map((pin) => (
        <PinRow key={pin.entry.id} {...pin} />
      ))}
      {count > 0 && (
        <PillButton
          kind="quiet"
          label={t('money.pinned.more', { count })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </RowGroup>
  );
}
