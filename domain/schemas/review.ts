import { z } from 'zod';
import { COMMENT_STATUSES, MAX_REVIEW_COMMENT_LENGTH } from '../reviews';
import { dateSchema, pageOf, textUpTo } from './common';

const stars = z.int().min(1).max(5);
const ratingSchema = z.object({ ratingAvg: z.number().nullable(), ratingCount: z.int() });

export const reviewPageSchema = pageOf(
  z.object({
    id: z.string(),
    stars,
    comment: z.string(),
    raceDate: dateSchema.describe('Of the edition that was run'),
  }),
).extend({
  members: ratingSchema.describe("Members' stars for this edition and those before it"),
  imported: ratingSchema.describe("The editor's figure. The race's own rating joins the two"),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

export const writtenReviewSchema = z.object({
  stars,
  comment: textUpTo(MAX_REVIEW_COMMENT_LENGTH).nullish(),
});
export type WrittenReview = z.infer<typeof writtenReviewSchema>;

export const ownReviewSchema = z.object({
  mayReview: z.boolean().describe('The member ran it, and race day is over'),
  review: z
    .object({ stars, comment: z.string().nullable(), commentStatus: z.enum(COMMENT_STATUSES).nullable() })
    .nullable(),
});
export type OwnReview = z.infer<typeof ownReviewSchema>;
