import { MAX_REVIEW_COMMENT_LENGTH } from '@domain/reviews';
import type { OwnReview as Own, WrittenReview } from '@domain/schemas/review';
import { useState } from 'react';
import { useReviewSaving } from '@/hooks/useReviews';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { AppText, Column, FieldError, FieldFrame, PillButton, Sheet, TextField, useToasts } from '../common';
import { StarPicker, Stars } from './Stars';

/** What is typed is kept here, so that closing the sheet loses nothing. */
export function OwnReview({ raceId, own: { review, mayReview } }: { raceId: string; own: Own }) {
  const { t } = useTexts();
  const toasts = useToasts();
  const saving = useReviewSaving(raceId);
  const [isOpen, setOpen] = useState(false);
  const [typed, setTyped] = useState<Partial<WrittenReview>>({});
  const [lacksStars, setLacksStars] = useState(false);
  const { stars, comment } = { ...review, ...typed };
  const excess = (comment?.length ?? 0) - MAX_REVIEW_COMMENT_LENGTH;
  if (!mayReview && !review) return null;

  function close(confirm: () => void) {
    setOpen(false);
    setTyped({});
    confirm();
  }

  function post() {
    setLacksStars(stars === undefined);
    if (stars && excess <= 0)
      saving.mutate(
        { stars, comment },
        { onSuccess: () => close(() => toasts.confirm(t('raceGuide.reviews.saved'))) },
      );
  }

  function remove(deleted: WrittenReview) {
    const undo = () => saving.mutate(deleted, { onError: () => toasts.fail(t('common.notSaved')) });
    saving.mutate(null, {
      onSuccess: () => close(() => toasts.offerUndo(t('raceGuide.reviews.deleted'), undo)),
    });
  }

  const title = t(review ? 'raceGuide.reviews.edit' : 'raceGuide.reviews.write');
  return (
    <Column gap="sm">
      {review && <Stars count={review.stars} />}
      {!!review?.commentStatus && (
        <AppText variant="small" color="textSecond">
          {t(`raceGuide.reviews.status.${review.commentStatus}`)}
        </AppText>
      )}
      <PillButton kind="secondary" icon="create-outline" label={title} onPress={() => setOpen(true)} />
      <Sheet
        visible={isOpen}
        title={title}
        onClose={() => setOpen(false)}
        footer={
          <>
            <FieldError message={saving.error && failureLine(saving.error)} />
            <PillButton label={t('raceGuide.reviews.send')} busy={saving.isPending} onPress={post} />
          </>
        }
      >
        <FieldFrame
          label={t('raceGuide.reviews.yourStars')}
          error={lacksStars && !stars ? t('raceGuide.reviews.chooseStars') : null}
        >
          <StarPicker
            label={t('raceGuide.reviews.yourStars')}
            value={stars}
            onChange={(chosen) => setTyped((each) => ({ ...each, stars: chosen }))}
          />
        </FieldFrame>
        <TextField
          label={t('raceGuide.reviews.comment')}
          hint={t('raceGuide.reviews.commentHint', { most: MAX_REVIEW_COMMENT_LENGTH })}
          multiline
          numberOfLines={4}
          error={excess > 0 ? t('raceGuide.reviews.tooLong', { count: excess }) : null}
          defaultValue={comment ?? ''}
          onChangeText={(text) => setTyped((each) => ({ ...each, comment: text }))}
        />
        {review && (
          <PillButton
            kind="quiet"
            icon="trash-outline"
            label={t('raceGuide.reviews.delete')}
            onPress={() => remove({ stars: review.stars, comment: review.comment })}
          />
        )}
      </Sheet>
    </Column>
  );
}
