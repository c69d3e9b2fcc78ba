import type { WindowStatus } from '@domain/vocabulary';
import { useTexts } from '@/i18n';
import type { Tone } from '@/theme';
import { hasFewPlaces } from '@/utils/places';
import { SampleTag, StatusTag } from '../common';
import { useRaceStatus, useShownRound, type ShownRace } from './useRaceStatus';

export const STATUS_TONES: Record<WindowStatus, Tone> = {
  open: 'success',
  opening_soon: 'info',
  closed: 'neutral',
  unannounced: 'neutral',
};

/** The status, with Lottery, Full or "few left" beside it. Put it in a wrapping `Inline`. */
export function RaceTags({ race, section }: ShownRace) {
  const { t } = useTexts();
  const status = useRaceStatus(race, section);
  const round = useShownRound(race, section);
  const isLottery = round?.method === 'lottery';
  const isScarce =
    status === 'open' && !race.disruption && !isLottery && hasFewPlaces(race.distances, round?.quota);
  return (
    <>
      {race.disruption ? (
        <StatusTag tone="error" label={t(`common.disruption.${race.disruption}`)} />
      ) : (
        <StatusTag tone={STATUS_TONES[status]} label={t(`common.windowStatus.${status}`)} />
      )}
      {isLottery && <StatusTag tone="brand" label={t('race.rounds.method.lottery')} />}
      {race.isFull && !isLottery && <StatusTag tone="error" label={t('common.full')} />}
      {isScarce && <StatusTag tone="warning" label={t('common.fewLeft')} />}
      {race.isSample && <SampleTag />}
    </>
  );
}
