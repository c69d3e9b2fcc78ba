import { daysBetween, tokyoDate } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import type { MarkDeadline } from '@/utils/nextDeadline';
import { HeroCard } from './HeroCard';

/** Race day, or the result, of an entry that was made somewhere else. */
export function MarkHero({ kind, at, clip: { race, mark } }: MarkDeadline) {
  const { t } = useTexts();
  const format = useFormats();
  const [figure, when] = useClock((now) => {
    if (kind === 'result') return [format.timeUntil(at, now), format.moment(at, now)];
    const days = daysBetween(tokyoDate(now), tokyoDate(at));
    return [
      days > 0 ? t('common.daysUntil', { count: days }) : t('common.today'),
      format.joined(format.nearDate(tokyoDate(at), now), race.venue ?? format.place(race)),
    ];
  });
  return (
    <HeroCard
      icon={kind === 'result' ? 'ticket' : 'flag'}
      label={t(kind === 'result' ? 'home.hero.result' : 'home.hero.start.race')}
      figure={figure}
      title={format.name(race)}
      lines={[when]}
      note={t(`season.mark.${mark ?? 'none'}`)}
      action={t('home.hero.action.race')}
      destination={['Race', { id: race.id }]}
    />
  );
}
