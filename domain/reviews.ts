export const MAX_REVIEW_COMMENT_LENGTH = 400;
export const REVIEW_STARS = [1, 2, 3, 4, 5] as const;

export const COMMENT_STATUSES = ['waiting', 'approved', 'declined'] as const;
export type CommentStatus = (typeof COMMENT_STATUSES)[number];

export interface Rating {
  ratingAvg: number | null;
  ratingCount: number;
}

/** The stars that members gave, added up. */
export interface Stars {
  sum: number;
  count: number;
}

const toOneDecimal = (average: number) => Math.round(average * 10) / 10;

export const ratingOfStars = ({ sum, count }: Stars): Rating => ({
  ratingAvg: count > 0 ? toOneDecimal(sum / count) : null,
  ratingCount: count,
});

/** An imported figure weighs as much as the reviews that it stands for, and as one where it gives no count. */
export function combinedRating({ ratingAvg, ratingCount }: Rating, stars: Stars): Rating {
  if (stars.count === 0) return { ratingAvg, ratingCount };
  const weight = ratingAvg === null ? 0 : Math.max(ratingCount, 1);
  return ratingOfStars({ sum: (ratingAvg ?? 0) * weight + stars.sum, count: weight + stars.count });
}

/** A comment needs an editor's approval again whenever its words change. */
export function commentStatusAfter(
  before: { comment: string | null; commentStatus: CommentStatus | null } | undefined,
  comment: string | null,
): CommentStatus | null {
  if (comment === null) return null;
  return before?.comment === comment ? before.commentStatus : 'waiting';
}

/** Having run is having a result, or a paid place of one's own in a race that was held. */
export const mayReview = (
  race: { raceDate: string; disruption: string | null },
  member: { hasResult: boolean; hadPaidPlace: boolean },
  today: string,
): boolean =>
  race.raceDate < today && (member.hasResult || (member.hadPaidPlace && race.disruption !== 'cancelled'));
