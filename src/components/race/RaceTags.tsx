import type { Race } from '@domain/schemas/race';
import type { WindowStatus } from '@domain/vocabulary';
import { useTexts } from '@/i18n';
import type { Tone } from '@/theme';
import { hasFewPlaces } from '@/utils/places';
import { SampleTag, StatusTag } from '../common';
import { useRaceStatus } from './useRaceStatus';

const STATUS_TONES: Record<WindowStatus, Tone> = {
  open: 'success',
  opening_soon: 'info',
  closed: 'neutral',
  unannounced: 'neutral',
};

/** The status, with Full or "few left" beside it. Put it in a wrapping `Inline`. */
export function RaceTags({ race }: { race: Race }) {
  const { t } = useTexts();
  const status = useRaceStatus(race);
  const isScarce = status === 'open' && !race.disruption && hasFewPlaces(race.distances);
  return (
    <>
      {race.disruption ? (
        <StatusTag tone="error" label={t(`common.disruption.${race.disruption}`)} />
      ) : (
        <StatusTag tone={STATUS_TONES[status]} label={t(`common.windowStatus.${status}`)} />
      )}
      {race.isFull && <StatusTag tone="error" label={t('common.full')} />}
      {isScarce && <StatusTag tone="warning" label={t('common.fewLeft')} />}
      {race.isSample && <SampleTag />}
    </>
  );
}
