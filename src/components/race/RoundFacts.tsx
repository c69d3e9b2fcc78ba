import { adultFee } from '@domain/fees';
import { servesDistance } from '@domain/rounds';
import type { Race } from '@domain/schemas/race';
import type { Round } from '@domain/schemas/round';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { applicantsPerPlace } from '@/utils/entryStage';
import { IconLine } from '../common';
import { useFeeSummary } from './useFeeSummary';

export function RoundFacts({ race, round }: { race: Race; round: Round }) {
  const { t } = useTexts();
  const format = useFormats();
  const [opens, closes, result] = useClock((now) => {
    const when = (instant: string | null) => (instant ? format.moment(instant, now) : t('common.undecided'));
    return [when(round.opensAt), when(round.closesAt), when(round.resultAt)] as const;
  });
  const served = race.distances.filter(({ id }) => servesDistance(round, id));
  const fee = useFeeSummary(served, (distance) => adultFee(distance, round));
  const residents = round.prefectureCodes.map(format.prefecture);
  const losersRound = race.rounds.find(({ id }) => id === round.losersRoundId);
  const quota = round.quota === null ? null : format.number(round.quota);
  return (
    <>
      <IconLine icon="time-outline">
        {round.opensAt || round.closesAt
          ? t('race.rounds.window', {
              opens,
              closes: round.closesWhenFull ? t('race.rounds.untilFull') : closes,
            })
          : t('entry.barrier.unannounced')}
      </IconLine>
      <IconLine icon="people-outline">
        {round.eligibility ??
          (residents.length > 0
            ? t('race.rounds.residents', { prefectures: format.joined(...residents) })
            : t('race.rounds.anybody'))}
      </IconLine>
      {served.length < race.distances.length && (
        <IconLine icon="flag-outline">{format.joined(...served.map(({ label }) => label))}</IconLine>
      )}
      {(round.method !== 'elsewhere' || round.feeYen !== null) && (
        <IconLine icon="card-outline">
          {format.joined(
            t('race.rounds.fee', { fee }),
            quota && t(served.length > 1 ? 'race.rounds.quotaEach' : 'race.rounds.quota', { quota }),
          )}
        </IconLine>
      )}
      {round.method === 'lottery' && (
        <IconLine icon="ticket-outline">{t('race.rounds.result', { when: result })}</IconLine>
      )}
      {round.odds?.map((odds) => {
        const ratio = odds.applied > 0 && applicantsPerPlace(odds);
        const label = served.length > 1 && served.find(({ id }) => id === odds.distanceId)?.label;
        return (
          ratio && (
            <IconLine key={odds.distanceId} icon="stats-chart-outline">
              {format.joined(label, t('race.rounds.odds', { ratio }))}
            </IconLine>
          )
        );
      })}
      {losersRound && (
        <IconLine icon="return-down-forward-outline">
          {t('race.rounds.losers', { round: losersRound.label })}
        </IconLine>
      )}
    </>
  );
}
