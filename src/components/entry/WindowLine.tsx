import type { EntryBarrier } from '@domain/entryBarrier';
import { CLOSING_SOON_DAYS } from '@domain/entryWindow';
import { DAY_MS, epochMs } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import type { EntryOffer } from '@/utils/entryOffer';
import { stopwatchTime } from '@/utils/figures';
import { AppText, Grow, Inline } from '../common';

/** The countdown to the opening, the deadline, or why there is no entering. Only this is drawn again each second. */
export function WindowLine({ offer, barrier }: { offer: EntryOffer; barrier: EntryBarrier | null }) {
  const { t } = useTexts();
  const format = useFormats();
  const { opensAt, closesAt, isFull } = offer;
  const [lead, detail] = useClock((now) => {
    if (barrier === 'opening_soon') {
      const opening = epochMs(opensAt ?? now);
      const seconds = Math.max(0, Math.ceil((opening - now) / 1000));
      const left =
        opening - now < DAY_MS
          ? t('entry.opensIn', { time: stopwatchTime(seconds) })
          : format.timeUntil(opening, now);
      return [left, format.opens(opening, now)];
    }
    if (barrier) return [null, t(`entry.barrier.${barrier}`)];
    const closing = closesAt ?? now;
    const isNear = epochMs(closing) - now <= CLOSING_SOON_DAYS * DAY_MS;
    return [
      format.closes(closing, now),
      isFull ? t('entry.fullNow') : isNear && format.timeLeft(closing, now),
    ];
  });
  return (
    <Grow>
      <Inline wrap spread>
        {!!lead && (
          <AppText variant={barrier ? 'bodyBold' : 'smallBold'} color={barrier ? 'info' : 'text'}>
            {lead}
          </AppText>
        )}
        {!!detail && (
          <AppText variant={barrier ? 'small' : 'smallBold'} color={barrier ? 'textSecond' : 'brandText'}>
            {detail}
          </AppText>
        )}
      </Inline>
    </Grow>
  );
}
