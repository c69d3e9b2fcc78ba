import { SHIRT_SIZES } from '@domain/entryForm';
import type { Race, RaceDistance } from '@domain/schemas/race';
import type { FormSectionProps } from '@/hooks/useEntryForm';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { isJustKm } from '@/utils/entryOffer';
import { AppText, Column, DurationField, FieldFrame, RadioOption } from '../common';
import { ChoiceField } from './ChoiceField';
import { FieldAnchor } from './FieldAnchor';

export function RaceQuestionFields({ race, form, errors }: FormSectionProps & { race: Race }) {
  const { t } = useTexts();
  const format = useFormats();
  const { distance: chosen, request, change } = form;
  const limit = chosen?.timeLimitMin;
  const finishMin = request.answers?.estimatedFinishMin;
  const finishError = errors['answers.estimatedFinishMin'];
  const detailOf = ({ label, distanceKm, placesLeft }: RaceDistance) =>
    format.joined(
      distanceKm !== null && !isJustKm({ label, distanceKm }) && format.km(distanceKm),
      placesLeft !== null &&
        (placesLeft ? t('common.placesLeft', { count: placesLeft }) : t('entry.fullNow')),
    );

  return (
    <>
      <FieldAnchor path="distanceId">
        <FieldFrame label={t('race.distance')} error={errors.distanceId}>
          <Column gap="sm" role="radiogroup" aria-label={t('race.distance')}>
            {race.distances.map((distance) => (
              <RadioOption
                key={distance.id}
                label={distance.label}
                detail={detailOf(distance)}
                trailing={<AppText variant="bodyBold">{format.fee(distance.feeYen)}</AppText>}
                checked={distance.id === chosen?.id}
                disabled={distance.feeYen === null}
                onPress={() => change({ distanceId: distance.id })}
              />
            ))}
          </Column>
        </FieldFrame>
      </FieldAnchor>
      <FieldAnchor path="answers.tshirtSize">
        <ChoiceField
          label={t('entry.form.shirt')}
          error={errors['answers.tshirtSize']}
          options={SHIRT_SIZES.map((size) => ({ value: size, label: size }))}
          value={request.answers?.tshirtSize}
          onChange={(tshirtSize) => change({ tshirtSize })}
        />
      </FieldAnchor>
      <FieldAnchor path="answers.estimatedFinishMin">
        <DurationField
          units="h:mm"
          label={t('entry.form.finishTime')}
          hint={limit ? t('entry.form.finishHint', { limit: format.duration(limit) }) : undefined}
          error={finishError && !limit && !finishMin ? t('entry.form.finishMissing') : finishError}
          defaultValue={finishMin}
          onChange={(minutes) => change({ estimatedFinishMin: minutes ?? undefined })}
        />
      </FieldAnchor>
    </>
  );
}
