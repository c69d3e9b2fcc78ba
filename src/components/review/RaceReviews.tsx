import type { Rating } from '@domain/reviews';
import type { Race } from '@domain/schemas/race';
import { tokyoDate } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useOwnReview, useReviews } from '@/hooks/useReviews';
import { useTexts } from '@/i18n';
import { AppText, Column, Inline, Panel, PillButton, TitledSection } from '../common';
import { RaceRating } from '../race/RaceRating';
import { OwnReview } from './OwnReview';
import { Stars } from './Stars';

/** Shown once members have rated the race or an earlier edition, or to a member who can be the first. */
export function RaceReviews({ race }: { race: Race }) {
  const { t } = useTexts();
  const { query, items, firstPage } = useReviews(race.id);
  const own = useOwnReview(
    race.id,
    useClock((now) => race.raceDate < tokyoDate(now)),
  );
  const isRated = !!firstPage?.members.ratingCount;
  if (!isRated && !own?.mayReview) return null;
  return (
    <TitledSection title={t('raceGuide.reviews.title')} icon="star" tone="warning">
      {isRated ? (
        <Panel gap="sm">
          <RatingLine label={t('raceGuide.reviews.members')} rating={firstPage.members} />
          <RatingLine label={t('raceGuide.reviews.imported')} rating={firstPage.imported} />
        </Panel>
      ) : (
        firstPage && <AppText color="textSecond">{t('raceGuide.reviews.none')}</AppText>
      )}
      {items.map(({ id, stars, comment, raceDate }) => (
        <Column key={id} gap="xs">
          <Inline wrap>
            <Stars count={stars} />
            <AppText variant="caption" color="textSecond">
              {t('raceGuide.reviews.ranIn', { year: raceDate.slice(0, 4) })}
            </AppText>
          </Inline>
          <AppText selectable>{comment}</AppText>
        </Column>
      ))}
      {query.hasNextPage && (
        <PillButton
          kind="quiet"
          label={t(query.isFetchNextPageError ? 'common.retry' : 'common.showMore')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      {own && <OwnReview raceId={race.id} own={own} />}
    </TitledSection>
  );
}

function RatingLine({ label, rating }: { label: string; rating: Rating }) {
  if (rating.ratingAvg === null) return null;
  return (
    <Inline wrap spread>
      <AppText variant="small" color="textSecond">
        {label}
      </AppText>
      <RaceRating race={rating} />
    </Inline>
  );
}
