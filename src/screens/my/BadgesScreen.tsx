import { useState } from 'react';
import type { BadgeKind } from '@domain/badges';
import { PREFECTURES } from '@domain/prefectures';
import type { Badge, BadgeList } from '@domain/schemas/member';
import { AppText, PillButton, QueryView, ScreenFrame, Segments, TitledSection } from '@/components/common';
import { BadgeGrid } from '@/components/my/BadgeGrid';
import { PrefectureList } from '@/components/my/PrefectureList';
import { Tally } from '@/components/my/Tally';
import { DetailSkeleton } from '@/components/skeleton/Skeletons';
import { useBadges } from '@/hooks/useMyPages';
import { useTexts } from '@/i18n';

const STAMPS_AT_A_TIME = 24;

const ofKind = (items: Badge[], ...kinds: BadgeKind[]) => items.filter(({ kind }) => kinds.includes(kind));
const isEarned = ({ earnedAt }: Badge) => earnedAt !== null;

function Finishes({ items }: BadgeList) {
  const { t } = useTexts();
  const badges = ofKind(items, 'distance', 'category', 'prefecture_all');
  return (
    <>
      <Tally
        label={t('my.badges.earnedCount')}
        count={badges.filter(isEarned).length}
        target={badges.length}
      />
      <BadgeGrid badges={badges} />
    </>
  );
}

function Prefectures({ prefectureCodes }: BadgeList) {
  const { t } = useTexts();
  return (
    <>
      <Tally label={t('my.badges.coveredCount')} count={prefectureCodes.length} target={PREFECTURES.length} />
      <PrefectureList covered={prefectureCodes} />
    </>
  );
}

function Castles({ items }: BadgeList) {
  const { t } = useTexts();
  const stamps = ofKind(items, 'castle_stamp');
  const collected = stamps.filter(isEarned);
  const missing = stamps.filter((stamp) => !isEarned(stamp));
  const [missingShown, setMissingShown] = useState(STAMPS_AT_A_TIME);
  return (
    <>
      <Tally label={t('my.badges.stampCount')} count={collected.length} target={stamps.length} />
      <TitledSection title={t('my.badges.titles')}>
        <BadgeGrid badges={ofKind(items, 'castle_title')} />
      </TitledSection>
      <TitledSection title={t('my.badges.stamps')}>
        <AppText variant="small" color="textSecond">
          {t('my.badges.stampsHint')}
        </AppText>
        <BadgeGrid badges={[...collected, ...missing.slice(0, missingShown)]} />
        {missing.length > missingShown && (
          <PillButton
            kind="quiet"
            label={t('common.showMore')}
            onPress={() => setMissingShown(missingShown + STAMPS_AT_A_TIME)}
          />
        )}
      </TitledSection>
    </>
  );
}

const SECTIONS = { finishes: Finishes, prefectures: Prefectures, castles: Castles };
const SECTION_NAMES = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[];

export function BadgesScreen() {
  const { t } = useTexts();
  const query = useBadges();
  const [name, setName] = useState<keyof typeof SECTIONS>('finishes');
  const Section = SECTIONS[name];
  const options = SECTION_NAMES.map((value) => ({ value, label: t(`my.badges.${value}`) }));
  return (
    <ScreenFrame onRefresh={query.refetch}>
      <Segments label={t('screens.Badges')} options={options} value={name} onChange={setName} />
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(badges) => <Section {...badges} />}
      </QueryView>
    </ScreenFrame>
  );
}
