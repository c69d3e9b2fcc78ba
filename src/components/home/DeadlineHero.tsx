import { roundNameIn } from '@domain/rounds';
import { daysBetween, tokyoDate } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { hasWonDraw } from '@/utils/entryStage';
import type { EntryDeadline, MemberDeadline, WindowDeadline } from '@/utils/nextDeadline';
import { HeroCard } from './HeroCard';
import { MarkHero } from './MarkHero';

const ENTRY_HEROES = {
  payment: PaymentHero,
  offer: OfferHero,
  result: ResultHero,
  waiting: WaitingHero,
  start: StartHero,
};

export function DeadlineHero({ deadline }: { deadline: MemberDeadline }) {
  if ('race' in deadline) return <WindowHero {...deadline} />;
  if ('clip' in deadline) return <MarkHero {...deadline} />;
  const Hero = ENTRY_HEROES[deadline.kind];
  return <Hero {...deadline} />;
}

function WindowHero({ kind, at, race, round, hasDraft }: WindowDeadline) {
  const { t } = useTexts();
  const format = useFormats();
  const [figure, when] = useClock((now) =>
    kind === 'opening'
      ? [format.timeUntil(at, now), format.opens(at, now)]
      : [format.timeLeft(at, now), format.closes(at, now)],
  );
  return (
    <HeroCard
      icon={kind === 'opening' ? 'alarm' : 'hourglass'}
      label={t(`home.hero.${kind}`)}
      figure={figure}
      title={format.name(race)}
      lines={[format.joined(roundNameIn(race, round), when)]}
      note={t(hasDraft ? 'home.hero.drafted' : 'home.hero.clipped')}
      action={t(hasDraft ? 'home.hero.action.draft' : 'home.hero.action.race')}
      destination={hasDraft ? ['EntryForm', { raceId: race.id }] : ['Race', { id: race.id }]}
    />
  );
}

function PaymentHero({ at, entry }: EntryDeadline) {
  const { t } = useTexts();
  const format = useFormats();
  const [figure, when] = useClock((now) => [format.timeLeft(at, now), format.moment(at, now)]);
  return (
    <HeroCard
      icon="wallet"
      label={t(hasWonDraw(entry) ? 'home.hero.won' : 'home.hero.payment')}
      figure={figure}
      title={format.name(entry.listing)}
      lines={[format.joined(t('home.hero.dueAt', { when }), format.yen(entry.dueYen))]}
      action={t('home.hero.action.pay')}
      destination={['Pay', { entryId: entry.id }]}
    />
  );
}

function OfferHero({ at, entry }: EntryDeadline) {
  const { t } = useTexts();
  const format = useFormats();
  const [figure, when] = useClock((now) => [format.timeLeft(at, now), format.moment(at, now)]);
  return (
    <HeroCard
      icon="ticket"
      label={t('entry.offer.title')}
      figure={figure}
      title={format.name(entry.listing)}
      lines={[t('entry.offer.answerBy', { when })]}
      action={t('home.hero.action.offer')}
      destination={['Entry', { id: entry.id }]}
    />
  );
}

function ResultHero({ at, entry }: EntryDeadline) {
  const { t } = useTexts();
  const format = useFormats();
  const [figure, line] = useClock((now) => {
    if (at === Infinity) return [undefined, t('race.rounds.result', { when: t('common.undecided') })];
    return at <= now
      ? [undefined, t('entry.lottery.drawing')]
      : [format.timeUntil(at, now), format.moment(at, now)];
  });
  return (
    <HeroCard
      icon="ticket"
      label={t('home.hero.result')}
      figure={figure}
      title={format.name(entry.listing)}
      lines={[line]}
      action={t('home.hero.action.application')}
      destination={['Entry', { id: entry.id }]}
    />
  );
}

function WaitingHero({ at, entry }: EntryDeadline) {
  const { t } = useTexts();
  const format = useFormats();
  const when = useClock((now) => format.moment(at, now));
  return (
    <HeroCard
      icon="people"
      label={t('common.entryStatus.waitlisted')}
      figure={t('entry.waiting.number', { position: entry.waitingPosition ?? 1 })}
      title={format.name(entry.listing)}
      lines={[t('entry.waiting.until', { when })]}
      action={t('home.hero.action.application')}
      destination={['Entry', { id: entry.id }]}
    />
  );
}

function StartHero({ entry }: EntryDeadline) {
  const { t } = useTexts();
  const format = useFormats();
  const { listing } = entry;
  const days = useClock((now) => daysBetween(tokyoDate(now), listing.date));
  const day = useClock((now) => format.nearDate(listing.date, now));
  // Bibs are often collected on the day before.
  const needsPass = entry.hasPass && days <= 1;
  return (
    <HeroCard
      icon="flag"
      label={t(`home.hero.start.${listing.kind}`)}
      figure={days > 0 ? t('common.daysUntil', { count: days }) : t('common.today')}
      title={format.name(listing)}
      lines={[
        format.joined([day, listing.startTime].join(' ').trim(), listing.venue ?? format.place(listing)),
      ]}
      note={t('home.hero.entered')}
      action={t(needsPass ? 'home.hero.action.pass' : 'home.hero.action.entry')}
      destination={needsPass ? ['Pass', { entryId: entry.id }] : ['Entry', { id: entry.id }]}
    />
  );
}
