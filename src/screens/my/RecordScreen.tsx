import type { RaceRecord } from '@domain/schemas/member';
import {
  AppText,
  Column,
  FigureStrip,
  IconLine,
  Panel,
  PillButton,
  QueryView,
  ScreenFrame,
  TitledSection,
} from '@/components/common';
import { SplitTable } from '@/components/my/SplitTable';
import { DetailSkeleton } from '@/components/skeleton/Skeletons';
import { useRecord } from '@/hooks/useMyPages';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import type { ScreenProps } from '@/types/navigation';

function RecordDetail({ record }: { record: RaceRecord }) {
  const { t } = useTexts();
  const format = useFormats();
  const { finished, netTimeSec, grossTimeSec, distanceKm, rank, splits } = record;
  const finishSec = finished ? (netTimeSec ?? grossTimeSec) : null;
  const withoutTime = t(finished ? 'my.records.finished' : 'my.records.unfinished');
  const figures = [
    { label: record.distanceLabel ?? t('common.fact.distance'), value: format.km(distanceKm) },
    rank && { label: t('my.records.rank'), value: t('my.records.place', { rank }) },
    netTimeSec && grossTimeSec && { label: t('my.records.gross'), value: format.stopwatch(grossTimeSec) },
    finishSec && { label: t('my.records.pace'), value: format.pace(finishSec / distanceKm) },
  ].filter((figure) => !!figure);

  return (
    <>
      <Column gap="sm">
        <AppText role="heading" aria-level={2} variant="subtitle">
          {format.localised(record.raceName, record.raceNameEn)}
        </AppText>
        <IconLine icon="calendar-outline">
          {format.joined(format.date(record.raceDate), format.prefecture(record.prefectureCode))}
        </IconLine>
      </Column>
      <Column>
        <Panel ink accessible gap="xs">
          {!!finishSec && (
            <AppText variant="smallBold" color="onInkSecond">
              {t(netTimeSec ? 'my.records.net' : 'my.records.gross')}
            </AppText>
          )}
          <AppText variant={finishSec ? 'hero' : 'title'} color={finished ? 'brand' : 'onInk'}>
            {finishSec ? format.stopwatch(finishSec) : withoutTime}
          </AppText>
        </Panel>
        <FigureStrip figures={figures} />
      </Column>
      {!!splits?.length && (
        <TitledSection title={t('my.records.splits')}>
          <SplitTable splits={splits} />
        </TitledSection>
      )}
      <PillButton
        kind="secondary"
        label={t('my.openRace')}
        onPress={() => openScreen('Race', { id: record.raceId })}
      />
    </>
  );
}

export function RecordScreen({ route }: ScreenProps<'Record'>) {
  return (
    <ScreenFrame>
      <QueryView query={useRecord(route.params.id)} skeleton={<DetailSkeleton />}>
        {(record) => <RecordDetail record={record} />}
      </QueryView>
    </ScreenFrame>
  );
}
