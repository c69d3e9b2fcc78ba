import type { EntryBarrier } from '@domain/entryBarrier';
import { stopwatchTime } from '@domain/figures';
import { CLOSING_SOON_DAYS } from '@domain/rounds';
import { DAY_MS, epochMs } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import type { EntryOffer } from '@/utils/entryOffer';
import { AppText, Grow, Inline } from '../common';

/** Only this is drawn again each second. */
export function OpeningCountdown({ opensAt }: { opensAt: number }) {
  const { t } = useTexts();
  const format = useFormats();
  const left = useClock((now) =>
    opensAt - now < DAY_MS
      ? t('entry.opensIn', { time: stopwatchTime(Math.max(0, Math.ceil((opensAt - now) / 1000))) })
      : format.timeUntil(opensAt, now),
  );
  return (
    <AppText variant="bodyBold" color="info">
      {left}
    </AppText>
  );
}

/** The countdown to the opening, the deadline, or why there is no entering. */
export function WindowLine({ offer, barrier }: { offer: EntryOffer; barrier: EntryBarrier | null }) {
  const { t } = useTexts();
  const format = useFormats();
  const { opensAt, closesAt, isFull, round, roundName } = offer;
  const [lead, detail] = useClock((now) => {
    if (barrier === 'opening_soon')
      return [null, format.joined(roundName, format.opens(opensAt ?? now, now))];
    if (barrier) return [null, t(`entry.barrier.${barrier}`)];
    const closing = closesAt ?? now;
    const isNear = epochMs(closing) - now <= CLOSING_SOON_DAYS * DAY_MS;
    return [
      format.joined(
        roundName,
        round?.closesWhenFull ? t('race.rounds.untilFull') : format.closes(closing, now),
      ),
      isFull
        ? t(offer.hasWaitingList ? 'entry.waiting.available' : 'entry.fullNow')
        : isNear && format.timeLeft(closing, now),
    ];
  });
  return (
    <Grow>
      <Inline wrap spread>
        {barrier === 'opening_soon' && <OpeningCountdown opensAt={epochMs(opensAt ?? 0)} />}
        {!!lead && <AppText variant="smallBold">{lead}</AppText>}
        {!!detail && (
          <AppText variant={barrier ? 'small' : 'smallBold'} color={barrier ? 'textSecond' : 'brandText'}>
            {detail}
          </AppText>
        )}
      </Inline>
    </Grow>
  );
}
