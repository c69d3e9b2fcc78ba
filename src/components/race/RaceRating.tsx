import { groupedDigits } from '@domain/figures';
import type { Rating } from '@domain/reviews';
import { useTexts } from '@/i18n';
import { AppText, Icon, Inline } from '../common';

/** `compact` leaves the number of reviews to the screen reader. */
export function RaceRating({
  race: { ratingAvg, ratingCount },
  compact,
}: {
  race: Rating;
  compact?: boolean;
}) {
  const { t } = useTexts();
  if (ratingAvg === null) return null;
  const average = ratingAvg.toFixed(1);
  return (
    <Inline gap="xs" role="img" aria-label={t('common.rating', { average, count: ratingCount })}>
      <Icon name="star" size={13} color="stars" />
      <AppText variant="smallBold">
        {average}
        {!compact && (
          <AppText variant="caption" color="textSecond">{` (${groupedDigits(ratingCount)})`}</AppText>
        )}
      </AppText>
    </Inline>
  );
}
