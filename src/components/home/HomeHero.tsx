import type { EditorsPick } from '@domain/schemas/feed';
import { useNextDeadline } from '@/hooks/useNextDeadline';
import { useTexts } from '@/i18n';
import { DeadlineHero } from './DeadlineHero';
import { HeroCard } from './HeroCard';
import { PickHero } from './PickCards';

/** The member's next deadline, or else the top pick, or else a way to begin. */
export function HomeHero({ topPick }: { topPick: EditorsPick | undefined }) {
  const { t } = useTexts();
  const deadline = useNextDeadline();
  if (deadline) return <DeadlineHero deadline={deadline} />;
  if (topPick) return <PickHero pick={topPick} />;
  return (
    <HeroCard
      icon="flag"
      label={t('home.hero.welcomeLabel')}
      title={t('home.hero.welcomeTitle')}
      lines={[t('home.hero.welcome')]}
      action={t('search.start.races')}
      destination={['Search', { kind: 'races' }]}
    />
  );
}
