import type { Entry } from '@domain/schemas/entry';
import { epochMs } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useEntryStage } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { applicantsPerPlace, hasLostDraw, type EntryStage } from '@/utils/entryStage';
import { AppText, Column, Grow, IconDisc, Inline, Panel } from '../common';
import { EntryStatusTag } from './EntryTags';

/** In characters. The bibs of a larger party are written smaller. */
const LONGEST_FIGURE = 9;

/** Its members are plain values, so that the card is drawn again only when one of them changes. */
interface CardFacts {
  timeLeft?: string;
  caption?: string;
  figure?: string;
  line?: string;
  /** Said before the stage's own lead. */
  note?: string | false;
}

function useCardFacts(entry: Entry, stage: EntryStage): CardFacts {
  const { t } = useTexts();
  const format = useFormats();
  return useClock((now): CardFacts => {
    const dueBy = (deadline: string | null, text: 'entry.payByLine' | 'entry.offer.answerBy') => ({
      timeLeft: format.timeLeft(deadline ?? now, now),
      figure: format.yen(stage === 'offered' ? entry.feeYen : entry.dueYen),
      line: t(text, { when: format.moment(deadline ?? now, now) }),
    });
    switch (stage) {
      case 'pending_payment':
      case 'won':
        return dueBy(entry.paymentDeadline, 'entry.payByLine');
      case 'offered':
        return dueBy(entry.offerExpiresAt, 'entry.offer.answerBy');
      case 'paid':
      case 'released': {
        const bibs = entry.participants.flatMap(({ bibNumber }) => bibNumber ?? []);
        if (bibs.length === 0) return {};
        const text = format.joined(...bibs);
        return { caption: t('entry.bib'), [text.length > LONGEST_FIGURE ? 'line' : 'figure']: text };
      }
      case 'applied': {
        const [resultAt, ratio] = [entry.round?.resultAt, applicantsPerPlace(entry.odds)];
        const isAhead = now < epochMs(resultAt ?? NaN);
        const when = resultAt ? format.moment(resultAt, now) : t('common.undecided');
        return {
          ...(isAhead && { timeLeft: format.timeUntil(resultAt ?? now, now) }),
          ...(ratio !== null && {
            caption: t('entry.lottery.odds'),
            figure: t('entry.lottery.ratio', { ratio }),
          }),
          line: resultAt && !isAhead ? t('entry.lottery.drawing') : t('race.rounds.result', { when }),
          note: hasLostDraw(entry) && t('entry.lottery.passedOn'),
        };
      }
      case 'waitlisted':
        return {
          caption: t('entry.waiting.position'),
          figure: t('entry.waiting.number', { position: format.number(entry.waitingPosition ?? 1) }),
          line: t('entry.waiting.until', { when: format.moment(entry.changeDeadline, now) }),
          note: hasLostDraw(entry) && t('entry.lottery.waitsOn'),
        };
      case 'expired': {
        const isKept = now <= epochMs(entry.heldUntil ?? NaN);
        return isKept
          ? { line: t('entry.keptUntil', { when: format.moment(entry.heldUntil ?? now, now) }) }
          : {};
      }
      default:
        return {};
    }
  });
}

function Headline({ entry, stage, justEntered }: { entry: Entry; stage: EntryStage; justEntered?: boolean }) {
  const { t } = useTexts();
  const received = t(`entry.${entry.listing.kind}.received`);
  const onArrival: Partial<Record<EntryStage, string>> = {
    pending_payment: received,
    paid: received,
    applied: t('entry.lottery.received'),
    waitlisted: t('entry.waiting.received'),
  };
  const news: Partial<Record<EntryStage, string>> = {
    won: t('entry.lottery.won'),
    offered: t('entry.offer.title'),
  };
  const text = news[stage] ?? (justEntered && onArrival[stage]);
  if (!text) return null;
  return (
    <Inline gap="md" aria-live="polite">
      <IconDisc name={news[stage] ? 'ticket' : 'checkmark'} tone="success" size={44} />
      <Grow>
        <AppText role="heading" variant="figure">
          {text}
        </AppText>
      </Grow>
    </Inline>
  );
}

/** The card that leads an entry: its status as of now, and the figure that matters in it. */
export function EntryStatusCard({ entry, justEntered }: { entry: Entry; justEntered?: boolean }) {
  const { t } = useTexts();
  const format = useFormats();
  const stage = useEntryStage(entry);
  const { timeLeft, caption, figure, line, note } = useCardFacts(entry, stage);
  const paysAtVenue = stage === 'paid' && entry.paysAtVenue;
  const lead = paysAtVenue ? t('entry.atVenue', { fee: format.yen(entry.feeYen) }) : t(`entry.lead.${stage}`);
  return (
    <Column gap="lg">
      <Headline entry={entry} stage={stage} justEntered={justEntered} />
      <Panel ink gap="sm">
        <Inline wrap spread>
          <EntryStatusTag entry={entry} />
          {!!timeLeft && (
            <AppText variant="smallBold" color="brand">
              {timeLeft}
            </AppText>
          )}
        </Inline>
        {!!(caption ?? figure) && (
          <Inline accessible wrap style={{ alignItems: 'baseline' }}>
            {!!caption && (
              <AppText variant="smallBold" color="onInkSecond">
                {caption}
              </AppText>
            )}
            {!!figure && (
              <AppText variant="hero" color="onInk">
                {figure}
              </AppText>
            )}
          </Inline>
        )}
        {!!line && (
          <AppText variant="bodyBold" color="onInk">
            {line}
          </AppText>
        )}
        <AppText variant="small" color="onInkSecond">
          {[note, lead].filter(Boolean).join('\n')}
        </AppText>
      </Panel>
    </Column>
  );
}
