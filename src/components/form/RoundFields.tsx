import { adultFee } from '@domain/fees';
import { roundStatus } from '@domain/rounds';
import type { Round } from '@domain/schemas/round';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { comingRounds } from '@/utils/form/choices';
import { setEntry } from '@/utils/form/edits';
import { entryPrefix } from '@/utils/form/problems';
import { AppText, CheckRow, Column, FieldError, FieldFrame, RadioOption } from '../common';
import type { EntrySectionProps } from './DistanceField';
import { FieldAnchor } from './FormFrame';

/** The round, where a race has several, and who may enter it. */
export function RoundFields({ form, entry, errors }: EntrySectionProps) {
  const { t } = useTexts();
  const format = useFormats();
  const { race, now } = form.setting;
  const { distance, round: chosen, values } = entry;
  if (!race || !distance) return null;

  const rounds = race.rounds.length > 1 ? comingRounds(race, distance, now) : [];
  const eligibility = chosen?.eligibility;
  const eligibilityPath = `${entryPrefix(entry)}meetsEligibility`;
  const windowOf = (round: Round) =>
    roundStatus(round, now) === 'open'
      ? format.closes(round.closesAt ?? now, now)
      : format.opens(round.opensAt ?? now, now);
  function choose({ id }: Round) {
    form.forgetOpeningRound();
    form.edit(setEntry(entry, { roundId: id }));
  }

  return (
    <>
      {rounds.length > 0 && (
        <FieldFrame label={t('form.round')}>
          <Column gap="sm" role="radiogroup" aria-label={t('form.round')}>
            {rounds.map((round) => (
              <RadioOption
                key={round.id}
                label={round.label}
                detail={format.joined(
                  t(round.method === 'lottery' ? 'form.method.lottery' : 'form.method.first_come'),
                  windowOf(round),
                  round.eligibility,
                )}
                trailing={<AppText variant="bodyBold">{format.fee(adultFee(distance, round))}</AppText>}
                checked={round.id === chosen?.id}
                onPress={() => choose(round)}
              />
            ))}
          </Column>
        </FieldFrame>
      )}
      {!!eligibility && (
        <FieldAnchor path={eligibilityPath}>
          <CheckRow
            label={t('form.eligible')}
            detail={eligibility}
            checked={!!values.meetsEligibility}
            onChange={(meets) =>
              form.edit(setEntry(entry, { confirmedEligibility: meets ? eligibility : undefined }))
            }
          />
          <FieldError message={errors[eligibilityPath]} />
        </FieldAnchor>
      )}
    </>
  );
}
